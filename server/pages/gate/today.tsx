import { formatCode } from "@guest-pass/rules";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { listExpected } from "../../gate/look-up";
import { searchQuery } from "../../http/api";
import { Search } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import { formatMoment, PassFacts } from "../parts/pass";
import { Shell } from "../parts/shell";
import type { Site } from "../staff/site";

export function todayPage(site: Site, context: Context): void {
	site.page("/gate/today", async ({ caller, query }) => {
		const { q } = parseFields(searchQuery, query);
		const passes = await listExpected(context, caller, q);
		const today = todayIn(caller.community, context.clock());
		// A printout is for outages, so only the whole list offers one.
		const action = q ? (
			<a class="button" href="/gate/today">
				Show all
			</a>
		) : (
			<button id="print" class="button" type="button" hidden>
				Print
			</button>
		);
		return (
			<Shell title="Today's passes" section="Today's passes" actions={action}>
				<Search label="Guest, host or unit" />
				<Facts
					of={[
						caller.community.name,
						q ? `${passes.length} matching “${q}”` : `${passes.length} ready`,
						`As of ${formatMoment(context.clock(), caller)}`,
					]}
				/>
				<List items={passes} empty="No guests are expected today.">
					{(pass) => (
						<Row
							title={pass.guestName}
							href={`/gate/passes/${pass.id}`}
							aside={<span class="lead">{formatCode(pass.code ?? "")}</span>}
						>
							<PassFacts pass={pass} today={today} />
						</Row>
					)}
				</List>
			</Shell>
		);
	});
}
