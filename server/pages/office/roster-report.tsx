import type { VNode } from "preact";
import type { RosterReport } from "../../residents/roster/import";
import type { RowError } from "../../residents/roster/read";
import { Facts, Row } from "../parts/list";

const MOST_CHANGES_SHOWN = 100;

export function counted(count: number, noun: string): string {
	return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

export function Counts({ added, updated, unchanged, errors, questions }: RosterReport): VNode {
	const skipped = errors.length + questions.length;
	return (
		<dl class="tally">
			{Object.entries({ New: added, Changed: updated, Unchanged: unchanged, Skipped: skipped }).map(
				([name, count]) => (
					<div>
						<dt>{name}</dt>
						<dd>{count.toLocaleString("en")}</dd>
					</div>
				),
			)}
		</dl>
	);
}

export function Skipped({ rows }: { rows: RowError[] }): VNode | null {
	if (rows.length === 0) return null;
	return (
		<>
			<h2>Skipped rows</h2>
			<p class="dim">Correct these in your file and import it again. No one is invited twice.</p>
			<ul class="error">
				{rows.map(({ row, message }) => (
					<li>{`Row ${row}: ${message}`}</li>
				))}
			</ul>
		</>
	);
}

export function Changes({ changes }: RosterReport): VNode | null {
	if (changes.length === 0) return null;
	return (
		<>
			<h2>
				{changes.length > MOST_CHANGES_SHOWN && `The first ${MOST_CHANGES_SHOWN} of `}
				{counted(changes.length, "change")}
			</h2>
			<ul class="rows">
				{changes.slice(0, MOST_CHANGES_SHOWN).map(({ person, before }) => (
					<Row title={person.displayName}>
						<Facts of={[`Unit ${person.unit}`, person.email]} />
						<Facts of={before ? [`Was ${before.displayName}`, `Unit ${before.unit}`] : ["New"]} />
					</Row>
				))}
			</ul>
		</>
	);
}
