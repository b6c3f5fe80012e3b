import { pipeline, type Readable } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { stringify } from "csv-stringify";
import { formatIn } from "../core/clock";
import type { Caller, Context } from "../core/context";
import { type EntryFilters, listEntries } from "./entries";

const HEADINGS = ["Date", "Time", "Guest", "Host", "Unit", "Admitted by"];
const ENTRIES_AT_ONCE = 100;
// Where lists are parted by semicolons, a spreadsheet starts a new cell at one inside a name.
const FORMULA_WITHIN = /;(?=[\s"]*[=+\-@])/g;

/** The entries that match, as a file that is written while it is read, on the community's clocks. */
export async function exportEntries(
	context: Context,
	caller: Caller,
	filters: EntryFilters,
): Promise<Readable> {
	const { timezone } = caller.community;
	const request = { ...filters, limit: ENTRIES_AT_ONCE };
	// Read before the reply begins, so that a refusal can still be shown as one.
	let page = await listEntries(context, caller, request);

	async function* records(): AsyncGenerator<string[]> {
		yield HEADINGS;
		for (;;) {
			for (const { createdAt, guestName, host, admittedBy } of page.items) {
				const moment = formatIn(timezone, createdAt, "yyyy-MM-dd HH:mm:ss").split(" ");
				yield [...moment, guestName, host.displayName, host.unit, admittedBy];
			}
			if (!page.next) return;
			await nextTurn();
			page = await listEntries(context, caller, { ...request, after: page.next });
		}
	}

	const csv = stringify({
		bom: true,
		record_delimiter: "windows",
		escape_formulas: true,
		cast: { string: (text) => text.replace(FORMULA_WITHIN, ";'") },
	});
	// A failure reaches the reader through the stream, and breaks the download off.
	return pipeline(records(), csv, () => {});
}
