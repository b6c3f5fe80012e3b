import { cleanName } from "@guest-pass/rules";
import { decode, readCsv } from "./csv";
import { missingHeadings } from "./headings";
import {
	MOST_BYTES,
	MOST_COLUMNS,
	MOST_ROWS,
	MOST_ROWS_WITH_EMPTY,
	MOST_TOP_ROWS,
	tooLarge,
	unreadable,
} from "./limits";
import { isZip, readWorkbook } from "./workbook";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN_CHARACTERS = 32_768;

export interface TableRow {
	/** As a spreadsheet counts: from 1, empty rows included. */
	row: number;
	cells: string[];
}

export interface Table {
	headings: string[];
	/** The rows under the header that hold anything. */
	rows: TableRow[];
}

export function hasText(cell: string | undefined): boolean {
	return !!cell && /[^\s\p{Cc}\p{Cf}]/u.test(cell);
}

export function holdsEmail(cell: string | undefined): boolean {
	return !!cell && /[^\s@]@[^\s@.]{1,63}\.\w/.test(cell);
}

interface Header extends TableRow {
	/** Higher is likelier to be the real header. */
	score: number;
}

/**
 * The first row that names the most of name, email and unit, and failing that the first of three
 * cells or more. A file that starts with its residents gets blank headings.
 */
function findHeader(top: string[][]): Header {
	let best: Header = { row: 0, cells: [], score: 0 };
	for (const [index, cells] of top.entries()) {
		if (cells.length > MOST_COLUMNS) throw tooLarge();
		const filled = cells.filter(hasText).length;
		if (filled < 2) continue;
		const isResident = cells.some(holdsEmail);
		const named = isResident ? 0 : 3 - missingHeadings(cells).length;
		const score = 2 * named + Number(filled > 2);
		if (score <= best.score) continue;
		best = isResident
			? { row: index, cells: cells.map(() => ""), score }
			: { row: index + 1, cells, score };
		if (named === 3) break;
	}
	return best;
}

async function tableOf(
	all: Iterable<string[]> | AsyncIterable<string[]>,
	header: Header,
): Promise<Table> {
	const rows: TableRow[] = [];
	let row = 0;
	for await (const cells of all) {
		if (++row > MOST_ROWS_WITH_EMPTY) throw tooLarge();
		// Reports repeat their header on each page.
		const isHeader = cells.every((cell, column) => cell === (header.cells[column] ?? ""));
		if (row <= header.row || isHeader || !cells.some(hasText)) continue;
		if (rows.push({ row, cells }) > MOST_ROWS) throw tooLarge();
	}
	return { headings: header.cells.map((cell) => cleanName(cell.slice(0, 200))), rows };
}

async function readTop(text: string, delimiter: string): Promise<string[][]> {
	const top: string[][] = [];
	try {
		for await (const cells of readCsv(text.slice(0, HEADER_WITHIN_CHARACTERS), delimiter)) {
			if (top.push(cells) === MOST_TOP_ROWS) break;
		}
	} catch {
		// The cut, or a wrong delimiter, can leave a quotation open. A real fault shows later.
	}
	return top;
}

async function tableOfText(file: Uint8Array): Promise<Table> {
	const text = await decode(file);
	// The delimiter is the one that gives the best header.
	const tries = [];
	for (const delimiter of DELIMITERS) {
		tries.push({ delimiter, header: findHeader(await readTop(text, delimiter)) });
	}
	const { delimiter, header } = tries.sort(
		(one, other) => other.header.score - one.header.score,
	)[0]!;
	if ((header.cells.join("") || text).includes("\0")) {
		throw unreadable(
			"This file is neither text nor an .xlsx workbook. Save it as .xlsx or as “CSV UTF-8”.",
		);
	}
	return tableOf(readCsv(text, delimiter), header);
}

async function tableOfWorkbook(file: Uint8Array): Promise<Table> {
	const sheets = await readWorkbook(file);
	const withEmails = sheets.flatMap(({ name, rows }) =>
		rows.some((cells) => cells.some(holdsEmail))
			? { name, rows, header: findHeader(rows.slice(0, MOST_TOP_ROWS)) }
			: [],
	);
	const rosters = withEmails.filter(({ header }) => header.score > 0);
	if (rosters.length > 1) {
		const names = rosters.slice(0, 2).map(({ name }) => `“${name}”`);
		throw unreadable(
			`The sheets ${names.join(" and ")} both list people. Save each as a file of its own, and import those that you mean.`,
		);
	}
	const rows = (rosters[0] ?? sheets[0])?.rows ?? [];
	return tableOf(rows, findHeader(rows.slice(0, MOST_TOP_ROWS)));
}

/** Reads a whole CSV file or workbook, so that one which is refused changes nothing. */
export async function readTable(file: Uint8Array): Promise<Table> {
	if (file.length > MOST_BYTES) throw tooLarge();
	const table = await (isZip(file) ? tableOfWorkbook(file) : tableOfText(file));
	if (table.headings.length > 0) return table;
	throw unreadable(
		"Choose a CSV file or a workbook that has residents in it, with their name, email and unit in columns.",
	);
}
