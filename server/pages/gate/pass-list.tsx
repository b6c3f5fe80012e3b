import { formatCode } from "@guest-pass/rules";
import type { VNode } from "preact";
import type { CheckedPass } from "../../gate/verdict";
import { Chip } from "../parts/chip";
import { Facts, Row } from "../parts/list";
import { usePageContext } from "../parts/page-context";
import { formatMoment, nameOrErased, PassFacts } from "../parts/pass";
import { type CheckTime, explain, lookOf } from "./verdict";

const MOST_MATCHES = 100;

interface ListProps extends CheckTime {
	passes: CheckedPass[];
}

function PassRows({ passes, today }: ListProps): VNode {
	const { caller } = usePageContext();
	return (
		<ul class="rows">
			{passes.map((pass) => {
				const { tone, words } = lookOf(pass, today);
				const { guestName, host, code } = pass;
				const explanation = explain(pass, caller, today);
				return (
					<Row
						title={nameOrErased(guestName)}
						href={`/gate/passes/${pass.id}`}
						aside={
							code ? (
								<span class="lead">{formatCode(code)}</span>
							) : (
								<Chip tone={tone} label={words} />
							)
						}
						data={{ guest: guestName, host: host.displayName, unit: host.unit, code }}
					>
						<PassFacts pass={pass} today={today} />
						{explanation && <p>{explanation}</p>}
					</Row>
				);
			})}
		</ul>
	);
}

/** The passes that are valid today. The script keeps a copy of this to search during an outage. */
export function TodaysPasses(list: ListProps): VNode {
	const { caller } = usePageContext();
	return (
		<section class="today">
			<div class="heading">
				<h2>Today's passes</h2>
				<button class="button print" type="button">
					Print
				</button>
			</div>
			<Facts
				of={[
					caller.community.name,
					`${list.passes.length} ready`,
					`As of ${formatMoment(list.nowMs, caller)}`,
				]}
			/>
			<PassRows {...list} />
			<p class="empty">No guests are expected today.</p>
		</section>
	);
}

export function Matches({ typed, passes, ...time }: ListProps & { typed: string }): VNode {
	const { caller } = usePageContext();
	return (
		<section>
			<h2>
				{passes.length} matching “<bdi>{typed}</bdi>”
			</h2>
			<Facts
				of={[
					passes.length > MOST_MATCHES && `The first ${MOST_MATCHES}`,
					`As of ${formatMoment(time.nowMs, caller)}`,
				]}
			/>
			<PassRows passes={passes.slice(0, MOST_MATCHES)} {...time} />
		</section>
	);
}
