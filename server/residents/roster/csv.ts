import { pipeline } from "node:stream";
import { setImmediate as nextTurn } from "node:timers/promises";
import { unreadable } from "./limits";

const PIECE_BYTES = 1024;

/** UTF-8, or what a byte order mark names. A byte that fits neither becomes U+FFFD. */
export async function decode(file: Uint8Array): Promise<string> {
	const { legacyHookDecode } = await import("@exodus/bytes/encoding-lite.js");
	const text = legacyHookDecode(file, "utf-8");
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

/** Each row's cells, empty rows included. */
export async function* readCsv(text: string, delimiter: string): AsyncGenerator<string[]> {
	const { parse, CsvError } = await import("csv-parse");
	const parser = parse({
		delimiter,
		record_delimiter: ["\r\n", "\n", "\r"],
		relax_column_count: true,
		relax_quotes: true,
		ltrim: true,
	});
	try {
		// The loop meets any error, so the callback has nothing left to do.
		yield* pipeline(inPieces(text), parser, () => {});
	} catch (error) {
		if (!(error instanceof CsvError)) throw error;
		throw unreadable(`Row ${parser.info.records + 1} opens a quotation mark and never closes it.`);
	}
}
