import { cleanName } from "@guest-pass/rules";
import type { VNode } from "preact";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { decide, denialSchema, listAwaitingApproval } from "../../passes/office";
import { readStaffPass, type StaffPass } from "../../passes/staff-view";
import { Disclosure, Field, Form } from "../parts/form";
import { Row } from "../parts/list";
import { PassFacts } from "../parts/pass";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";

function Request({ pass, today }: { pass: StaffPass; today: string }): VNode {
	const deny = `/office/passes/${pass.id}/deny`;
	const decisions = (
		<>
			<Form action={`/office/passes/${pass.id}/approve`} submit="Approve" about={pass.guestName} />
			<Disclosure summary="Deny" action={deny}>
				<Form action={deny} submit="Deny pass" about={pass.guestName} look="button">
					<Field name="reason" label="Reason" hint="The resident will see this." />
				</Form>
			</Disclosure>
		</>
	);
	return (
		<Row id={`pass-${pass.id}`} title={pass.guestName} aside={decisions}>
			<PassFacts pass={pass} today={today} />
		</Row>
	);
}

export function approvalPages(site: Site, context: Context): void {
	async function wordDecision({ caller, query }: PageContext): Promise<string | undefined> {
		if (!query.decided) return undefined;
		const id = cleanName(query.decided);
		const { guestName, status } = await readStaffPass(context, context.db.sql, caller.account, id);
		if (status === "ready") return `Approved the pass for ${guestName}.`;
		return status === "denied" ? `Denied the pass for ${guestName}.` : undefined;
	}

	async function view(ctx: PageContext): Promise<VNode> {
		const passes = await listAwaitingApproval(context, ctx.caller);
		const today = todayIn(ctx.caller.community, context.clock());
		return (
			<Shell title="Approvals" section="Approvals" notice={await wordDecision(ctx)}>
				<ul id="approvals" class="rows">
					{passes.map((pass) => (
						<Request pass={pass} today={today} />
					))}
				</ul>
				<p class="empty">Nothing is waiting. New requests appear here by themselves.</p>
			</Shell>
		);
	}

	site.page("/office", view);
	site.page("/office/", view);
	site.form("/office/passes/:id/approve", view, async ({ caller, id }) => {
		await decide(context, caller, id, { action: "approve" });
		return `/office?decided=${id}`;
	});
	site.form("/office/passes/:id/deny", view, async ({ caller, id, typed }) => {
		await decide(context, caller, id, { action: "deny", ...parseFields(denialSchema, typed) });
		return `/office?decided=${id}`;
	});
}
