import type { VNode } from "preact";
import { countUnreached, resendFailedInvitations } from "../../accounts/invitations";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import { residentQuery, searchResidents } from "../../residents/search";
import { AccountChip, InvitationMail } from "../parts/account";
import { Form, Search } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import type { PageContext } from "../parts/page-context";
import { Shell } from "../parts/shell";
import type { Site } from "../staff/site";
import { pathOf } from "./resident";
import { invitationPages, INVITE } from "./resident-invitation";

const RESIDENTS = "/office/residents";
const RESEND = "/office/resend-invitations";

function Unreached({ count, listed }: { count: number; listed: boolean }): VNode {
	return (
		<section class="notice" aria-label="Invitations not mailed">
			<p class="error">
				{count === 1 ? "1 invitation" : `${count} invitations`} could not be mailed.
			</p>
			<div class="actions">
				<Form action={RESEND} submit="Resend all that failed" look="link" />
				<a class="link" href={listed ? RESIDENTS : `${RESIDENTS}?unreached=true`}>
					{listed ? "Show everyone" : "Show whose"}
				</a>
			</div>
		</section>
	);
}

export function residentListPages(site: Site, context: Context): void {
	async function view({ caller, query }: PageContext): Promise<VNode> {
		const search = parseFields(residentQuery, query);
		const page = await searchResidents(context, caller, search);
		const unreached = context.channels.mail ? await countUnreached(context, caller) : 0;
		const actions = (
			<>
				<a class="primary" href={INVITE}>
					Invite a resident
				</a>
				<a class="button" href="/office/roster">
					Import a roster
				</a>
			</>
		);
		const empty = search.unreached
			? "No invitation has failed."
			: "No residents yet. Invite one, or import a roster.";
		return (
			<Shell title="Residents" section="Residents" actions={actions}>
				{unreached > 0 && <Unreached count={unreached} listed={search.unreached} />}
				<Search label="Name, unit or email" />
				<List {...page} empty={empty}>
					{({ id, displayName, unit, email, status, invitationMail }) => (
						<Row title={displayName} href={pathOf(id)} aside={<AccountChip status={status} />}>
							<Facts of={[`Unit ${unit}`]} />
							<Facts of={[email]} />
							<InvitationMail status={invitationMail} />
						</Row>
					)}
				</List>
			</Shell>
		);
	}

	site.page(RESIDENTS, view);
	site.form(RESEND, view, async ({ caller }) => {
		const resent = await resendFailedInvitations(context, caller);
		return resent > 0 ? `${RESIDENTS}?done=resent` : RESIDENTS;
	});
	invitationPages(site, context);
}
