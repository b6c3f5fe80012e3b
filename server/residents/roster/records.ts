import { isUtf8 } from "node:buffer";
import { pipeline } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { Problem } from "../../core/problem";

export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_ROWS = 20_000;
const PIECE_BYTES = 1024;

export interface CsvRecord {
	/** As a spreadsheet counts: from 1, empty rows included. */
	row: number;
	cells: string[];
}

export function unreadable(detail: string): Problem {
	return new Problem(422, "roster_unreadable", { detail });
}

export function tooLarge(): Problem {
	const detail =
		"A roster can have at most 20,000 rows and 5 MB. Split the file and import each part.";
	return new Problem(413, "too_large", { detail });
}

export function decode(file: Uint8Array): string {
	if (file.length > MOST_BYTES) throw tooLarge();
	if (!isUtf8(file) || file.includes(0)) {
		throw unreadable(
			"This file isn't UTF-8 text. In Excel, choose Save As and then “CSV UTF-8”. In Google Sheets or Numbers, download or export it as CSV.",
		);
	}
	const text = new TextDecoder().decode(file);
	// Spreadsheets can end a file with a million rows of bare delimiters.
	let end = text.length;
	while (end > 0 && ",;\t\r\n ".includes(text[end - 1]!)) end--;
	// They also read a first line such as "sep=;" without counting it as a row.
	return text.slice(0, end).replace(/^sep=.\r?\n/i, "");
}

// Parsing takes turns with other requests, so that the gate never waits for a long roster.
async function* inPieces(text: string): AsyncGenerator<Buffer> {
	const bytes = Buffer.from(text);
	for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
		yield bytes.subarray(start, start + PIECE_BYTES);
		await nextTurn();
	}
}

export async function* readRecords(text: string, delimiter: string): AsyncGenerator<CsvRecord> {
	const { parse, CsvError } = await import("csv-parse");
	const parser = parse({
		delimiter,
		record_delimiter: ["\r\n", "\n", "\r"],
		relax_column_count: true,
		relax_quotes: true,
		ltrim: true,
	});
	let row = 0;
	try {
		// The loop meets any error, so the callback has nothing left to do.
		for await (const cells of pipeline(inPieces(text), parser, () => {})) {
			yield { row: ++row, cells };
		}
	} catch (error) {
		if (!(error instanceof CsvError)) throw error;
		throw unreadable(`Row ${parser.info.records + 1} opens a quotation mark and never closes it.`);
	}
}
