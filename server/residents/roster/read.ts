import { checkFields, cleanName, fieldMessage, nameKey } from "@guest-pass/rules";
import type { Person } from "../../accounts/accounts";
import { personSchema } from "../residents";
import { type Columns, readHeader } from "./columns";
import { type CsvRecord, decode, MOST_ROWS, readRecords, tooLarge, unreadable } from "./records";

const DELIMITERS = [",", ";", "\t", "|"];
const HEADER_WITHIN = { rows: 50, characters: 32_768 };
const MOST_ROWS_WITH_EMPTY = 5 * MOST_ROWS;

export interface RowError {
	row: number;
	message: string;
}

export interface RosterRow {
	row: number;
	person: Person;
}

export interface Roster {
	/** The headings of the columns that were read. */
	headings: string[];
	rows: RosterRow[];
	errors: RowError[];
}

interface Header extends CsvRecord {
	delimiter: string;
	columns: Columns;
}

async function readTop(text: string, delimiter: string): Promise<CsvRecord[]> {
	const top: CsvRecord[] = [];
	try {
		for await (const record of readRecords(text.slice(0, HEADER_WITHIN.characters), delimiter)) {
			if (top.push(record) === HEADER_WITHIN.rows) break;
		}
	} catch {
		// The cut, or a wrong delimiter, can leave a quotation open. A real fault shows later.
	}
	return top;
}

/** The header is the first row that names all the fields, and that also settles the delimiter. */
async function findHeader(text: string): Promise<Header> {
	let fewestMissing = ["name", "email", "unit"];
	for (const delimiter of DELIMITERS) {
		for (const record of await readTop(text, delimiter)) {
			const columns = readHeader(record.cells);
			if (!Array.isArray(columns)) return { ...record, delimiter, columns };
			if (columns.length < fewestMissing.length) fewestMissing = columns;
		}
	}
	throw unreadable(
		`No column is headed ${fewestMissing.join(" or ")}. Put a row with the headings Name, Email and Unit above the residents.`,
	);
}

function hasText(cell: string): boolean {
	return cell !== "" && cleanName(cell) !== "";
}

// A stray quotation mark makes one cell of the lines that follow, and those lines hold an email.
// So might a column of notes, so there the mark itself must show.
function holdsLaterRows(cell: string, position: number, { columns }: Header): boolean {
	const lineBreak = cell.trim().search(/[\r\n]/);
	if (lineBreak < 0 || !cell.trim().includes("@", lineBreak)) return false;
	return (
		cell.startsWith('"') ||
		[
			columns.fullName,
			columns.firstName,
			columns.lastName,
			columns.unit,
			columns.building,
		].includes(position)
	);
}

/** "B-204", since each building has its own 204. A unit that names its building already stays. */
function wholeUnit(building: string, unit: string): string {
	if (!building || !unit) return unit;
	const parts = (text: string): string =>
		` ${nameKey(text)
			.match(/\d+|\p{L}+/gu)
			?.join(" ")} `;
	const isNamed = parts(unit) !== parts(building) && parts(unit).startsWith(parts(building));
	return isNamed ? unit : `${building}-${unit}`;
}

function readPerson(cells: string[], header: Header): Person | string {
	if (cells.slice(header.cells.length).some(hasText)) {
		return `It has more cells than the header. Put quotation marks around any text with “${header.delimiter}” in it.`;
	}
	const cell = (field: keyof Columns): string =>
		// Quotation marks outlast the parser when a space follows them, and in ="007", which keeps zeros.
		cleanName(cells[header.columns[field] ?? -1] ?? "").replace(/^=?"([^"]*)"$/, "$1");
	if (cells.some((text, position) => holdsLaterRows(text, position, header))) {
		return "A quotation mark opens here and runs on into the rows below. Remove or close it.";
	}

	// Beside a column of last names, one headed "Name" may hold the whole name or only the first.
	const isWhole = ` ${nameKey(cell("fullName")).replace(",", "")} `.includes(
		` ${nameKey(cell("lastName"))} `,
	);
	const typed = {
		displayName: [cell("fullName"), cell("firstName"), isWhole ? "" : cell("lastName")].join(" "),
		// Addresses pasted from a mail program come as mailto: links or as Name <address>.
		email: cell("email").replace(/^mailto:|^[^<@]*<([^<>]*)>$/i, "$1"),
		unit: wholeUnit(cell("building"), cell("unit")),
	};
	const checked = checkFields(personSchema, typed);
	if (checked.ok) return checked.value;
	return checked.errors
		.map((error) => {
			const field = error.field === "displayName" ? "name" : error.field;
			if (error.code === "required" || (field === "email" && !typed.email)) {
				return `The ${field} is missing.`;
			}
			return field === "email"
				? `The email “${typed.email.slice(0, 80)}” isn't one valid address.`
				: `The ${field} doesn't fit. ${fieldMessage(error, "en")}`;
		})
		.join(" ");
}

/** Reads a whole file before anything is saved, so a file that is refused changes nothing. */
export async function readRoster(file: Uint8Array): Promise<Roster> {
	const text = decode(file);
	if (!text) throw unreadable("Choose a CSV file that has residents in it.");
	const header = await findHeader(text);
	const used = Object.values(header.columns).filter((position) => position !== undefined);
	const headings = used.map((position) => cleanName(header.cells[position]!));
	const roster: Roster = { headings, rows: [], errors: [] };
	const firstRows = new Map<string, number>();

	for await (const { row, cells } of readRecords(text, header.delimiter)) {
		if (row > MOST_ROWS_WITH_EMPTY) throw tooLarge();
		// Reports repeat their header on each page.
		const isHeader = used.every((position) => cells[position] === header.cells[position]);
		if (row <= header.row || isHeader || !cells.some(hasText)) continue;
		if (roster.rows.length + roster.errors.length === MOST_ROWS) throw tooLarge();

		const person = readPerson(cells, header);
		if (typeof person === "string") {
			roster.errors.push({ row, message: person });
		} else if (firstRows.has(person.email)) {
			const message = `The email ${person.email} is already in row ${firstRows.get(person.email)}.`;
			roster.errors.push({ row, message });
		} else {
			firstRows.set(person.email, row);
			roster.rows.push({ row, person });
		}
	}
	return roster;
}
