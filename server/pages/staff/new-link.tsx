import type { VNode } from "preact";
import { findLink, linkTo } from "../../accounts/password-links";
import type { Context } from "../../core/context";
import type { Realm } from "../../db/tables";
import { readInvitationMails } from "../../messages/links";
import { InvitationMail } from "../parts/account";
import type { PageContext } from "../parts/page-context";
import { newLinkCookie } from "./cookie";

/**
 * Gives the address at which a page shows this link. The form's own answer does not show it,
 * since reloading that would send the form again.
 */
export function showNewLinkAt(
	context: Context,
	{ reply }: PageContext,
	path: string,
	{ id, link }: { id: string; link: string },
): string {
	newLinkCookie.write(context, reply, new URL(link).searchParams.get("token"));
	return `${path}?link=${id}`;
}

/** The link that `showNewLinkAt` was given, for as long as it works. */
export async function viewNewLink(
	context: Context,
	{ request, id, query, caller }: PageContext,
	realm: Realm,
): Promise<VNode | null> {
	const { db, clock, channels } = context;
	const token = query.link && newLinkCookie.read(context, request);
	if (!token) return null;
	const link = await findLink(db.sql, realm, token, clock());
	if (
		!link?.usable ||
		link.accountId !== (id || query.link) ||
		link.communityId !== caller.community.id
	)
		return null;

	const isInvitation = link.status === "invited";
	const mail = (await readInvitationMails(db.sql, [link.accountId])).get(link.accountId);
	return (
		<section class="notice hand-over" aria-label="New link">
			{channels.mail && isInvitation && <InvitationMail status={mail?.status ?? null} />}
			<p>
				{!channels.mail && "This server sends no mail. "}
				{channels.mail && !isInvitation && "A reset link is being mailed. "}
				You can pass this link on to {link.email} yourself.
			</p>
			<div class="field">
				<label for="link">Set-password link, good for {isInvitation ? "7 days" : "one hour"}</label>
				<input id="link" value={linkTo(context, realm, token)} readOnly />
			</div>
			<button id="copy" class="button" type="button" hidden>
				Copy link
			</button>
		</section>
	);
}
