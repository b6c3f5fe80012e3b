import type { VNode } from "preact";
import { type Caller, type Context, todayIn } from "../../core/context";
import { parseFields, Problem } from "../../core/problem";
import { admit, markUsed } from "../../gate/admit";
import { listExpected } from "../../gate/expected";
import { lookUpCodeOrName } from "../../gate/look-up";
import { type CheckedPass, checkPass } from "../../gate/verdict";
import { addressText, searchQuery } from "../../http/api";
import { readStaffPass } from "../../passes/staff-view";
import type { PageContext } from "../parts/page-context";
import { refuse, type Site, type View } from "../staff/site";
import { Desk } from "./desk";
import { Done, GATE_ACTIONS, type GateAction, Refused } from "./outcomes";
import { Panel } from "./panel";
import { Matches, TodaysPasses } from "./pass-list";
import { type CheckTime, NothingFound, VerdictPanel } from "./verdict";

function Prompt(): VNode {
	return (
		<Panel words="Scan or type a code">
			<p class="lead dim">A guest, a host or a unit finds a pass too.</p>
		</Panel>
	);
}

export function gatePages(site: Site, context: Context): void {
	function checkTime({ community }: Caller): CheckTime {
		const nowMs = context.clock();
		return { nowMs, today: todayIn(community, nowMs) };
	}

	async function todaysPasses({ caller }: PageContext): Promise<VNode> {
		return <TodaysPasses {...checkTime(caller)} passes={await listExpected(context, caller)} />;
	}

	/** Answers what was typed, or else shows the page at rest. */
	function lookUpOr(atRest: View): View {
		return async (ctx) => {
			const { caller, query } = ctx;
			try {
				const { q: typed } = parseFields(searchQuery, { q: query.code ?? query.q });
				if (!typed) return atRest(ctx);
				const found = await lookUpCodeOrName(context, caller, typed);
				const time = checkTime(caller);
				if (!Array.isArray(found)) return <Desk panel={<VerdictPanel pass={found} {...time} />} />;
				if (found.length === 0) return <Desk panel={<NothingFound typed={typed} {...time} />} />;
				return <Desk list={<Matches typed={typed} passes={found} {...time} />} />;
			} catch (error) {
				// A failure of the server is left to the error page, which the script takes for an outage.
				if (!(error instanceof Problem)) throw error;
				const { errors, detail } = refuse(ctx, error).problem!;
				const panel = (
					<Panel tone="pending" words="Not checked">
						<p class="lead">{errors?.[0]?.message ?? detail}</p>
					</Panel>
				);
				return <Desk panel={panel} />;
			}
		};
	}

	async function readPass({ caller, id }: PageContext): Promise<CheckTime & { pass: CheckedPass }> {
		const pass = await readStaffPass(context, context.db.sql, caller.account, id);
		const time = checkTime(caller);
		return { ...time, pass: checkPass(pass, time.today) };
	}

	function offer(action: GateAction, act: (ctx: PageContext) => Promise<unknown>): void {
		site.form(
			`/gate/passes/:id/${action}`,
			async (ctx) => <Desk panel={<Refused action={action} {...await readPass(ctx)} />} />,
			async (ctx) => {
				await act(ctx);
				return `/gate/passes/${ctx.id}?done=${action}`;
			},
		);
	}

	const check = lookUpOr(async (ctx) => (
		<Desk panel={<Prompt />} savedList={await todaysPasses(ctx)} />
	));
	site.page("/gate", check);
	site.page("/gate/", check);
	site.page(
		"/gate/today",
		lookUpOr(async (ctx) => <Desk list={await todaysPasses(ctx)} />),
	);
	site.page("/gate/passes/:id", async (ctx) => {
		const read = await readPass(ctx);
		const { done } = ctx.query;
		const isDone = (done === "admit" || done === "use") && read.pass[GATE_ACTIONS[done].doneAt];
		return <Desk panel={isDone ? <Done action={done} {...read} /> : <VerdictPanel {...read} />} />;
	});
	offer("admit", ({ caller, id, typed }) => {
		const key = parseFields(addressText.max(255).optional(), typed.key);
		return admit(context, caller, id, key, key?.split(".")[1]);
	});
	offer("use", ({ caller, id }) =>
		markUsed(context, caller, id).catch((error: unknown) => {
			// A retry after a lost reply finds its own work done.
			if (!(error instanceof Problem) || error.code !== "used") throw error;
		}),
	);
}
