import type { Resident } from "@guest-pass/rules";
import type { VNode } from "preact";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { listOpenPassesOf } from "../../passes/office";
import {
	changeResident,
	deactivateResident,
	personSchema,
	reactivateResident,
	readResident,
	resendInvitation,
} from "../../residents/residents";
import { AccountChip, HandOver } from "../parts/account";
import { Field, Form } from "../parts/form";
import { List } from "../parts/list";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";
import { PassRow } from "./passes";

export function PersonFields({ resident }: { resident?: Resident }): VNode {
	return (
		<>
			<Field name="displayName" label="Name" value={resident?.displayName} />
			<Field name="email" label="Email" type="email" value={resident?.email} />
			<Field name="unit" label="Unit" value={resident?.unit} />
		</>
	);
}

function pathOf(id: string): string {
	return `/office/residents/${id}`;
}

function AccountActions({ id, status }: Resident): VNode {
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

	async function view(ctx: PageContext, link?: string): Promise<VNode> {
		const resident = await readResident(context, ctx.caller, ctx.id);
		const chip = <AccountChip status={resident.status} />;
		return (
			<Shell title={resident.displayName || "Closed account"} section="Residents" actions={chip}>
				{link && <HandOver account={{ ...resident, link }} context={context} />}
				<Form action={pathOf(resident.id)} submit="Save">
					<PersonFields resident={resident} />
				</Form>
				<h2>Account</h2>
				<div class="actions">
					<AccountActions {...resident} />
				</div>
				{await viewOpenPasses(ctx, pathOf(resident.id))}
			</Shell>
		);
	}

	async function viewDeactivation(ctx: PageContext): Promise<VNode> {
		const { id, displayName } = await readResident(context, ctx.caller, ctx.id);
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

	const one = pathOf(":id");
	site.page(one, view);
	site.form(one, view, async ({ caller, id, typed }) => {
		await changeResident(context, caller, id, parseFields(personSchema, typed));
		return `${pathOf(id)}?done=saved`;
	});
	site.form(`${one}/invitation`, view, async (ctx) =>
		view(ctx, (await resendInvitation(context, ctx.caller, ctx.id)).link),
	);
	site.page(`${one}/deactivate`, viewDeactivation);
	site.form(`${one}/deactivate`, viewDeactivation, async ({ caller, id }) => {
		await deactivateResident(context, caller, id);
		return `${pathOf(id)}?done=deactivated`;
	});
	site.form(`${one}/reactivate`, view, async ({ caller, id }) => {
		await reactivateResident(context, caller, id);
		return `${pathOf(id)}?done=reactivated`;
	});
}
