import type { VNode } from "preact";
import {
	addMember,
	deactivateMember,
	type ListedMember,
	listMembers,
	newMemberSchema,
	sendMemberLink,
} from "../../accounts/members";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import { AccountChip, InvitationMail } from "../parts/account";
import { Disclosure, Field, Form } from "../parts/form";
import { Facts, Row } from "../parts/list";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import { showNewLinkAt, viewNewLink } from "../staff/new-link";
import type { Site } from "../staff/site";

const STAFF = "/office/staff";
const ROLES = { gate: "Gate", office: "Office and gate" };

function MemberRow({ id, displayName, email, role, status, invitationMail }: ListedMember): VNode {
	const action = `${STAFF}/${id}/deactivate`;
	const aside = (
		<>
			<AccountChip status={status} />
			{status !== "deactivated" && (
				<>
					<Form
						action={`${STAFF}/${id}/invitation`}
						submit="New link"
						about={displayName}
						look="link"
					/>
					<Disclosure summary="Deactivate" action={action}>
						<p>They are signed out at once. To let them back in, invite them again.</p>
						<Form action={action} submit="Yes, deactivate" about={displayName} />
					</Disclosure>
				</>
			)}
		</>
	);
	return (
		<Row title={displayName} aside={aside}>
			<Facts of={[ROLES[role], email]} />
			<InvitationMail status={invitationMail} />
		</Row>
	);
}

export function memberPages(site: Site, context: Context): void {
	async function view(ctx: PageContext): Promise<VNode> {
		const members = await listMembers(context, ctx.caller);
		return (
			<Shell title="Staff" section="Staff">
				{await viewNewLink(context, ctx, "staff")}
				<ul class="rows">
					{members.map((member) => (
						<MemberRow {...member} />
					))}
				</ul>
				<h2>Invite a member of staff</h2>
				<Form action={STAFF} submit="Send invitation">
					<Field name="displayName" label="Name" />
					<Field name="email" label="Email" type="email" />
					<Field name="role" label="Works at" choices={ROLES} />
				</Form>
			</Shell>
		);
	}

	site.page(STAFF, view);
	site.form(STAFF, view, async (ctx) =>
		showNewLinkAt(
			context,
			ctx,
			STAFF,
			await addMember(context, ctx.caller, parseFields(newMemberSchema, ctx.typed)),
		),
	);
	site.form(`${STAFF}/:id/invitation`, view, async (ctx) =>
		showNewLinkAt(context, ctx, STAFF, await sendMemberLink(context, ctx.caller, ctx.id)),
	);
	site.form(`${STAFF}/:id/deactivate`, view, async ({ caller, id }) => {
		await deactivateMember(context, caller, id);
		return `${STAFF}?done=deactivated`;
	});
}
