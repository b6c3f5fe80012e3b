import type { VNode } from "preact";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { type Entry, entryFilters, listEntries } from "../../gate/entries";
import { exportEntries } from "../../gate/entries-csv";
import { type Api, pageQuery } from "../../http/api";
import { Field, Search } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import { type PageContext, usePageContext } from "../parts/page-context";
import { formatMoment, hostFacts, nameOrErased } from "../parts/pass";
import { Shell } from "../parts/shell";
import { pageContextOf, refuse, siteFor } from "../staff/site";

const LOG = "/office/log";
const logQuery = pageQuery.extend(entryFilters.shape);

function EntryRow({ guestName, host, createdAt, admittedBy }: Entry): VNode {
	const { caller } = usePageContext();
	return (
		<Row title={nameOrErased(guestName)}>
			<Facts of={[formatMoment(createdAt, caller), `Admitted by ${admittedBy}`]} />
			<Facts of={hostFacts(host)} />
		</Row>
	);
}

function Log({ download, children }: { download?: VNode | false; children: VNode }): VNode {
	const { query } = usePageContext();
	return (
		<Shell title="Gate log" section="Gate log" actions={download}>
			<Search label="Guest, host, unit or code">
				<Field name="unit" label="Exact unit" value={query.unit} />
				<Field name="from" label="From" type="date" value={query.from} />
				<Field name="to" label="To" type="date" value={query.to} />
			</Search>
			{children}
		</Shell>
	);
}

export function logPages(scope: Api, context: Context): void {
	async function view(ctx: PageContext): Promise<VNode> {
		try {
			const request = parseFields(logQuery, ctx.query);
			const page = await listEntries(context, ctx.caller, request);
			const { q = "", unit = "", from = "", to = "" } = request;
			const download = page.items.length > 0 && (
				<a class="button" href={`${LOG}.csv?${new URLSearchParams({ q, unit, from, to })}`}>
					Download CSV
				</a>
			);
			return (
				<Log download={download}>
					<List {...page} empty="Each guest whom the gate admits will appear here.">
						{(entry) => <EntryRow {...entry} />}
					</List>
				</Log>
			);
		} catch (error) {
			const { errors, detail } = refuse(ctx, error).problem!;
			return (
				<Log>
					<p class="error">{errors?.[0]?.message ?? detail}</p>
				</Log>
			);
		}
	}

	siteFor(scope, "office").page(LOG, view);
	scope.get(`${LOG}.csv`, { config: { access: "office" } }, async (request, reply) => {
		const { caller, query } = pageContextOf(request, reply);
		const csv = await exportEntries(context, caller, parseFields(entryFilters, query));
		const name = `gate-log-${todayIn(caller.community, context.clock())}.csv`;
		return reply
			.type("text/csv; charset=utf-8")
			.header("content-disposition", `attachment; filename="${name}"`)
			.header("cache-control", "no-store")
			.send(csv);
	});
}
