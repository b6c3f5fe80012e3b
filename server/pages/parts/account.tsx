import type { AccountStatus } from "@guest-pass/rules";
import type { VNode } from "preact";
import type { InvitationMailStatus } from "../../db/tables";
import { Chip } from "./chip";

const LOOKS = {
	invited: { tone: "pending", label: "Invited" },
	active: { tone: "ready", label: "Active" },
	deactivated: { tone: "dim", label: "Deactivated" },
} as const;

export function AccountChip({ status }: { status: AccountStatus }): VNode {
	return <Chip {...LOOKS[status]} />;
}

const INVITATION_MAILS: Record<InvitationMailStatus, { look: string; words: string }> = {
	queued: { look: "dim", words: "Invitation waiting to be mailed" },
	sent: { look: "dim", words: "Invitation mailed" },
	delayed: { look: "error", words: "Invitation not mailed yet: the mail server isn't taking it" },
	refused: { look: "error", words: "Invitation not mailed: the mail server refused this address" },
	failed: { look: "error", words: "Invitation not mailed, or no longer working: send it again" },
};

export function InvitationMail({ status }: { status: InvitationMailStatus | null }): VNode | null {
	return status && <p class={INVITATION_MAILS[status].look}>{INVITATION_MAILS[status].words}</p>;
}
