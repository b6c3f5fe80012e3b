import { cleanName, problemMessage } from "@guest-pass/rules";
import type { VNode } from "preact";
import * as z from "zod";
import { type Context, todayIn } from "../../core/context";
import { parseFields, Problem } from "../../core/problem";
import { addressText } from "../../http/api";
import { decideParty, type PartyDecision } from "../../parties/office";
import { type Decision, decide, denialSchema } from "../../passes/decisions";
import { readStaffPass, type StaffPass } from "../../passes/staff-view";
import { Document } from "../parts/document";
import type { PageContext } from "../parts/page-context";
import { Shell } from "../parts/shell";
import type { Action, Site } from "../staff/site";
import { PartyRow, RequestRow, wordUrgency } from "./request-rows";
import { listRequests, readRequested, wordOutcome } from "./requests";
import { versionOf } from "./version";

const CHANGED = "Changed since. See the end of the list.";
const DECIDED = {
	approved: "Approved the pass",
	denied: "Denied the pass",
	cancelled: "Cancelled the pass",
	change_approved: "Approved the change",
	change_denied: "Denied the change",
} as const;

const outcomesQuery = z.object({ requests: addressText.max(8000).default("") });

function titleFor(requests: StaffPass[][], today: string): string {
	if (requests.length === 0) return "Approvals";
	const urgent = requests.filter(([soonest]) => wordUrgency(soonest!, today)).length;
	return `(${requests.length}) Approvals${urgent > 0 ? `, ${urgent} by tomorrow` : ""}`;
}

function reasonIn({ typed }: PageContext): { reason: string } {
	return parseFields(denialSchema, { reason: typed.reason });
}

/** Words a decision that came too late as one that was not saved, with what happened first. */
function unlessTooLate(
	action: Action,
	explain: (ctx: PageContext, refusal: string) => Promise<string>,
): Action {
	return (ctx) =>
		action(ctx).catch(async (error: unknown) => {
			if (!(error instanceof Problem) || error.status !== 409) throw error;
			throw new Problem(409, error.code, {
				detail: await explain(ctx, problemMessage(error.code, "en")),
			});
		});
}

export function approvalPages(site: Site, context: Context): void {
	function today({ caller }: PageContext): string {
		return todayIn(caller.community, context.clock());
	}

	function readPass({ caller }: PageContext, id: string): Promise<StaffPass> {
		return readStaffPass(context, context.db.sql, caller.account, cleanName(id));
	}

	async function wordDecided(ctx: PageContext): Promise<string | undefined> {
		if (!ctx.query.decided) return undefined;
		const { guestName, decision } = await readPass(ctx, ctx.query.decided);
		return decision ? `${DECIDED[decision]} for ${guestName}.` : undefined;
	}

	async function view(ctx: PageContext): Promise<VNode> {
		const requests = await listRequests(context, ctx.caller);
		const date = today(ctx);
		return (
			<Shell
				title={titleFor(requests, date)}
				heading="Approvals"
				section="Approvals"
				notice={await wordDecided(ctx)}
			>
				<ul id="approvals" class="rows">
					{requests.map((passes) =>
						passes[0]!.partyId ? (
							<PartyRow passes={passes} today={date} />
						) : (
							<RequestRow pass={passes[0]!} today={date} />
						),
					)}
				</ul>
				<p class="empty">Nothing is waiting. New requests appear here by themselves.</p>
			</Shell>
		);
	}

	async function explainPass(ctx: PageContext, refusal: string): Promise<string> {
		const pass = await readPass(ctx, ctx.id);
		const outcome = wordOutcome(pass, ctx.typed.request ?? "", today(ctx));
		return `Your decision on ${pass.guestName} wasn't saved. ${outcome ?? refusal}`;
	}

	function offerPassDecision(path: string, decision: (ctx: PageContext) => Decision): void {
		const action: Action = async (ctx) => {
			await decide(context, ctx.caller, ctx.id, { ...decision(ctx), version: versionOf(ctx) });
			return `/office?decided=${ctx.id}`;
		};
		site.form(`/office/passes/:id/${path}`, view, unlessTooLate(action, explainPass));
	}

	function offerPartyDecision(path: string, decision: (ctx: PageContext) => PartyDecision): void {
		const action: Action = async (ctx) => {
			await decideParty(context, ctx.caller, ctx.id, { ...decision(ctx), version: versionOf(ctx) });
			return "/office?done=saved";
		};
		const explain = async (_: PageContext, refusal: string): Promise<string> =>
			`Your decision on the party wasn't saved. ${refusal}`;
		site.form(`/office/parties/:id/${path}`, view, unlessTooLate(action, explain));
	}

	site.page("/office", view);
	site.page("/office/", view);
	offerPassDecision("approve", () => ({ action: "approve" }));
	offerPassDecision("deny", (ctx) => ({ action: "deny", ...reasonIn(ctx) }));
	offerPassDecision("change/approve", () => ({ action: "approveChange" }));
	offerPassDecision("change/deny", (ctx) => ({ action: "denyChange", ...reasonIn(ctx) }));
	offerPartyDecision("approve", () => ({ action: "approve" }));
	offerPartyDecision("deny", (ctx) => ({ action: "deny", ...reasonIn(ctx) }));

	// The script asks this about the rows on show that have left the list.
	site.page("/office/outcomes", async (ctx) => {
		const keys = parseFields(outcomesQuery, ctx.query).requests.split(",");
		const passes = await readRequested(context, ctx.caller, keys);
		return (
			<Document title="Outcomes">
				<ol id="outcomes">
					{passes.map((pass, index) => (
						<li>
							{pass ? (wordOutcome(pass, keys[index]!, today(ctx)) ?? CHANGED) : "No longer waits."}
						</li>
					))}
				</ol>
			</Document>
		);
	});
}
