import { formatCode, isUpcoming, PASS_STATUSES, statusOn, translator } from "@guest-pass/rules";
import type { VNode } from "preact";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { decide } from "../../passes/decisions";
import { searchPasses } from "../../passes/office";
import { passSearchQuery } from "../../passes/office-routes";
import { readStaffPass, type StaffPass } from "../../passes/staff-view";
import { PassChip } from "../parts/chip";
import { Field, Form, Search } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import { formatMoment, nameOrErased, PassFacts } from "../parts/pass";
import { Shell } from "../parts/shell";
import { usePageContext, type PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";
import { reasonOf, wordDecision } from "./requests";
import { versionOf } from "./version";

const PASSES = "/office/passes";
const STATUS_CHOICES = {
	"": "Any",
	...Object.fromEntries(
		PASS_STATUSES.map((status) => [status, translator("en")(`status.${status}`)]),
	),
};

interface PassRowProps {
	pass: StaffPass;
	today: string;
	/** Where to return after cancelling. */
	back: string;
}

export function PassRow({ pass, today, back }: PassRowProps): VNode {
	const { caller } = usePageContext();
	const aside = (
		<>
			<PassChip status={statusOn(pass, today)} />
			{isUpcoming(pass, today) && (
				<a
					class="link"
					href={`${PASSES}/${pass.id}/cancel?${new URLSearchParams({ back })}`}
					aria-label={`Cancel pass: ${pass.guestName}`}
				>
					Cancel pass
				</a>
			)}
		</>
	);
	return (
		<Row title={nameOrErased(pass.guestName)} aside={aside}>
			<PassFacts pass={pass} today={today} />
			<Facts
				of={[
					pass.code && `Code ${formatCode(pass.code)}`,
					wordDecision(pass),
					reasonOf(pass),
					pass.pendingChange && "A change is awaiting approval",
					pass.lastEntryAt && `Last admitted ${formatMoment(pass.lastEntryAt, caller)}`,
				]}
			/>
		</Row>
	);
}

function wayBack({ query, typed }: PageContext): string {
	const back = typed.back ?? query.back ?? "";
	return /^\/office\/residents\/[\w/-]+$/.test(back) ? back : PASSES;
}

export function passPages(site: Site, context: Context): void {
	site.page(PASSES, async ({ caller, query }) => {
		const page = await searchPasses(context, caller, parseFields(passSearchQuery, query));
		const today = todayIn(caller.community, context.clock());
		return (
			<Shell title="Passes" section="Passes">
				<Search label="Guest, host, unit or code">
					<Field name="status" label="Status" choices={STATUS_CHOICES} value={query.status} />
				</Search>
				<List {...page} empty="The passes that residents send will appear here.">
					{(pass) => <PassRow pass={pass} today={today} back={PASSES} />}
				</List>
			</Shell>
		);
	});

	async function viewCancel(ctx: PageContext): Promise<VNode> {
		const { account, community } = ctx.caller;
		const pass = await readStaffPass(context, context.db.sql, account, ctx.id);
		const back = wayBack(ctx);
		const today = todayIn(community, context.clock());
		if (!isUpcoming(pass, today)) {
			return (
				<Shell title="This pass has already ended" section="Passes">
					<ul class="rows">
						<PassRow pass={pass} today={today} back={back} />
					</ul>
					<a class="link" href={back}>
						Go back
					</a>
				</Shell>
			);
		}
		return (
			<Shell title={`Cancel the pass for ${nameOrErased(pass.guestName)}?`} section="Passes">
				<div>
					<PassFacts pass={pass} today={today} />
				</div>
				<p>The gate will refuse it, and the resident will see that the office cancelled it.</p>
				<div class="actions">
					<Form
						action={`${PASSES}/${pass.id}/cancel`}
						submit="Yes, cancel pass"
						hidden={{ back, version: String(pass.version) }}
					/>
					<a class="link" href={back}>
						Keep the pass
					</a>
				</div>
			</Shell>
		);
	}

	site.page(`${PASSES}/:id/cancel`, viewCancel);
	site.form(`${PASSES}/:id/cancel`, viewCancel, async (ctx) => {
		await decide(context, ctx.caller, ctx.id, { action: "cancel", version: versionOf(ctx) });
		return `${wayBack(ctx)}?done=cancelled`;
	});
}
