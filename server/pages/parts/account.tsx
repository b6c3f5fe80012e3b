import type { AccountStatus } from "@guest-pass/rules";
import type { VNode } from "preact";
import type { Context } from "../../core/context";
import { Chip } from "./chip";

const LOOKS = {
	invited: { tone: "pending", label: "Invited" },
	active: { tone: "ready", label: "Active" },
	deactivated: { tone: "dim", label: "Deactivated" },
} as const;

export function AccountChip({ status }: { status: AccountStatus }): VNode {
	return <Chip {...LOOKS[status]} />;
}

interface HandOverProps {
	account: { email: string; status: AccountStatus; link: string };
	context: Context;
}

/** A new set-password link. It is stored only as a hash, so this is the one chance to copy it. */
export function HandOver({ account, context }: HandOverProps): VNode {
	return (
		<section class="notice hand-over" aria-label="New link">
			<p>
				{context.channels.mail
					? `A link is on its way to ${account.email}. You can also pass this one on yourself.`
					: `This server sends no mail, so pass this link on to ${account.email} yourself.`}
			</p>
			<div class="field">
				<label for="link">
					Set-password link, good for {account.status === "invited" ? "7 days" : "one hour"}
				</label>
				<input id="link" value={account.link} readOnly />
			</div>
			<button id="copy" class="button" type="button" hidden>
				Copy link
			</button>
		</section>
	);
}
