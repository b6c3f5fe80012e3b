import type { VNode } from "preact";
import { withInvitationMails } from "../../accounts/invitations";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import type { AccountRow } from "../../db/tables";
import { listOpenPassesOf } from "../../passes/office";
import { eraseDeactivatedResident } from "../../residents/erasure";
import {
	type ChangedResident,
	changeResident,
	deactivateResident,
	personSchema,
	reactivateResident,
	readResident,
	resendInvitation,
} from "../../residents/residents";
import { AccountChip, InvitationMail } from "../parts/account";
import { Field, Form } from "../parts/form";
import { List } from "../parts/list";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import { readEdits } from "../staff/edits";
import { showNewLinkAt, viewNewLink } from "../staff/new-link";
import type { Site } from "../staff/site";
import { PassRow } from "./passes";
import { viewErasure } from "./resident-erasure";

const EMAIL_HINTS = {
	invited: "A new email gets a new invitation, and the old link stops working.",
	active:
		"A new email signs them out and gets a link to set a password. For a new occupant, deactivate this account and invite them.",
	deactivated: undefined,
};

export function PersonFields({ resident }: { resident?: AccountRow }): VNode {
	return (
		<>
			<Field name="displayName" label="Name" value={resident?.displayName} />
			<Field
				name="email"
				label="Email"
				type="email"
				value={resident?.email}
				hint={resident && EMAIL_HINTS[resident.status]}
			/>
			<Field name="unit" label="Unit" value={resident?.unit} />
		</>
	);
}

export function pathOf(id: string): string {
	return `/office/residents/${id}`;
}

function AccountActions({ id, status }: AccountRow): VNode {
	if (status === "deactivated") {
		return <Form action={`${pathOf(id)}/reactivate`} submit="Reactivate" look="button" />;
	}
	const resend = status === "invited" ? "Resend or copy invitation" : "Send or copy a reset link";
	return (
		<>
			<Form action={`${pathOf(id)}/invitation`} submit={resend} look="button" />
			<a class="button" href={`${pathOf(id)}/deactivate`}>
				Deactivate
			</a>
		</>
	);
}

function ErasedAccount(): VNode {
	return (
		<Shell title="Closed account" section="Residents">
			<p>Nothing that names this resident or their guests is kept.</p>
		</Shell>
	);
}

export function residentPages(site: Site, context: Context): void {
	async function viewOpenPasses({ caller, id }: PageContext, back: string): Promise<VNode> {
		const today = todayIn(caller.community, context.clock());
		return (
			<>
				<h2>Open passes</h2>
				<List items={await listOpenPassesOf(context, caller, id)} empty="None.">
					{(pass) => <PassRow pass={pass} today={today} back={back} />}
				</List>
			</>
		);
	}

	async function view(ctx: PageContext): Promise<VNode> {
		const resident = await readResident(context, ctx.caller, ctx.id);
		if (resident.closedAt) return <ErasedAccount />;
		const { id, displayName, status } = resident;
		const newLink = await viewNewLink(context, ctx, "resident");
		const [mailed] = await withInvitationMails(context.db.sql, [resident]);
		return (
			<Shell title={displayName} section="Residents" actions={<AccountChip status={status} />}>
				{newLink ?? <InvitationMail status={mailed?.invitationMail ?? null} />}
				<Form action={pathOf(id)} submit="Save" editing>
					<PersonFields resident={resident} />
				</Form>
				<h2>Account</h2>
				<div class="actions">
					<AccountActions {...resident} />
					{status === "deactivated" &&
						(await viewErasure(context, resident, `${pathOf(id)}/erase`))}
				</div>
				{await viewOpenPasses(ctx, pathOf(id))}
			</Shell>
		);
	}

	async function viewDeactivation(ctx: PageContext): Promise<VNode> {
		const { id, displayName, closedAt } = await readResident(context, ctx.caller, ctx.id);
		if (closedAt) return <ErasedAccount />;
		const action = `${pathOf(id)}/deactivate`;
		return (
			<Shell title={`Deactivate ${displayName}?`} section="Residents">
				<p>They are signed out at once. Their open passes still work unless you cancel them.</p>
				<div class="actions">
					<Form action={action} submit="Yes, deactivate" />
					<a class="link" href={pathOf(id)}>
						Keep the account
					</a>
				</div>
				{await viewOpenPasses(ctx, action)}
			</Shell>
		);
	}

	function afterChange(ctx: PageContext, { id, link }: ChangedResident, done: string): string {
		return link
			? `${showNewLinkAt(context, ctx, pathOf(id), { id, link })}&done=${done}`
			: `${pathOf(id)}?done=${done}`;
	}

	const one = pathOf(":id");
	site.page(one, view);
	site.form(one, view, async (ctx) => {
		const { id, displayName, email, unit } = await readResident(context, ctx.caller, ctx.id);
		const changes = parseFields(
			personSchema.partial(),
			readEdits(ctx.typed, { displayName, email, unit }),
		);
		return afterChange(ctx, await changeResident(context, ctx.caller, id, changes), "saved");
	});
	site.form(`${one}/invitation`, view, async (ctx) =>
		showNewLinkAt(
			context,
			ctx,
			pathOf(ctx.id),
			await resendInvitation(context, ctx.caller, ctx.id),
		),
	);
	site.page(`${one}/deactivate`, viewDeactivation);
	site.form(`${one}/deactivate`, viewDeactivation, async ({ caller, id }) => {
		await deactivateResident(context, caller, id);
		return `${pathOf(id)}?done=deactivated`;
	});
	site.form(`${one}/reactivate`, view, async (ctx) =>
		afterChange(ctx, await reactivateResident(context, ctx.caller, ctx.id), "reactivated"),
	);
	site.form(`${one}/erase`, view, async ({ caller, id }) => {
		await eraseDeactivatedResident(context, caller, id);
		return `${pathOf(id)}?done=erased`;
	});
}
