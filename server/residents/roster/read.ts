import { setImmediate as nextTurn } from "node:timers/promises";
import { checkFields, cleanName, fieldMessage, nameKey } from "@guest-pass/rules";
import type { Person } from "../../accounts/accounts";
import { personSchema } from "../residents";
import { type Columns, type HomeColumns, looksLikePhone, type PersonColumns } from "./columns";
import { unreadable } from "./limits";
import { hasText, type Table, type TableRow } from "./table";

const ROWS_A_TURN = 100;
const LONGEST_CELL = 1000;

export interface RowError {
	row: number;
	message: string;
}

export interface RosterRow {
	row: number;
	person: Person;
}

export interface Roster {
	rows: RosterRow[];
	errors: RowError[];
}

type Cell = (column: number | undefined) => string;

function cellReader({ row, cells }: TableRow): Cell {
	return (column) => {
		// Whatever is cut off here is too long for any field.
		const text = cleanName(cells[column ?? -1]?.trim().slice(0, LONGEST_CELL) ?? "");
		if (text.includes("\ufffd")) {
			throw unreadable(
				`Row ${row} has letters that can't be read (“${text.slice(0, 60)}”), since the file isn't UTF-8. Save it as .xlsx or as “CSV UTF-8”.`,
			);
		}
		// Quotation marks outlast the parser when a space follows them, and in ="007", which keeps zeros.
		return text.replace(/^=?"([^"]*)"$/, "$1");
	};
}

/** A fault that shifts a row's cells or swallows other rows, so that none of it can be trusted. */
function shapeFault(
	{ cells }: TableRow,
	{ headings }: Table,
	{ home, people }: Columns,
): string | null {
	if (cells.slice(headings.length).some(hasText)) {
		return "It has more cells than the header. Put quotation marks around any text with a comma or semicolon in it.";
	}
	// A stray quotation mark makes one cell of the lines that follow, and those lines hold an email.
	// So might a column of notes, so there the mark itself must show.
	const read = [home, ...people.map((person) => ({ ...person, email: undefined }))].flatMap(
		Object.values,
	);
	const runsOn = cells.some((cell, column) => {
		const lineBreak = cell.trim().search(/[\r\n]/);
		return (
			lineBreak >= 0 &&
			cell.trim().includes("@", lineBreak) &&
			(cell.startsWith('"') || read.includes(column))
		);
	});
	return runsOn
		? "A quotation mark opens here and runs on into the rows below. Remove or close it."
		: null;
}

/** "B-204", since each building has its own 204. A unit that names its building already stays. */
function inBuilding(building: string, unit: string): string {
	if (!building || !unit) return unit;
	const parts = (text: string): string =>
		` ${nameKey(text)
			.match(/\d+|\p{L}+/gu)
			?.join(" ")} `;
	const isNamed = parts(unit) !== parts(building) && parts(unit).startsWith(parts(building));
	return isNamed ? unit : `${building}-${unit}`;
}

/** "204", "12 Elm St" or "12 Elm St, 204". */
function readUnit(cell: Cell, { unit, building, houseNumber, street }: HomeColumns): string {
	const address = `${cell(houseNumber)} ${cell(street)}`.trim();
	return [address, inBuilding(cell(building), cell(unit))].filter(Boolean).join(", ");
}

function readName(cell: Cell, { name, firstName, lastName }: PersonColumns): string {
	const [whole, first, last] = [cell(name), cell(firstName), cell(lastName)];
	if (first && (last || !whole)) return `${first} ${last}`;
	// Beside a column of last names, one headed "Name" may hold the whole name or only the first.
	const hasLast = ` ${nameKey(whole).replace(",", "")} `.includes(` ${nameKey(last)} `);
	return hasLast ? whole : `${whole} ${last}`;
}

function readPerson(cell: Cell, home: HomeColumns, columns: PersonColumns): Person | string {
	const typed = {
		displayName: readName(cell, columns),
		// Addresses pasted from a mail program come as mailto: links or as Name <address>.
		email: cell(columns.email).replace(/^mailto:|^[^<@]*<([^<>]*)>$/i, "$1"),
		unit: readUnit(cell, home),
	};
	const unit = cell(home.unit);
	if (looksLikePhone(unit)) return `The unit “${unit}” looks like a phone number.`;
	if (/^\d{4}-\d\d-\d\d$/.test(unit)) {
		return `The unit has been turned into a date, ${unit}. Format its column as text, and type it again.`;
	}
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

/** Each resident of a row, or what is wrong with them. */
function readRow(row: TableRow, table: Table, columns: Columns): (Person | string)[] {
	const fault = shapeFault(row, table, columns);
	if (fault) return [fault];
	const cell = cellReader(row);
	const filled = columns.people.filter((person) => Object.values(person).some(cell));
	return (filled.length > 0 ? filled : columns.people.slice(0, 1)).map((person) => {
		const read = readPerson(cell, columns.home, person);
		const place = columns.people.indexOf(person) + 1;
		return typeof read === "string" && place > 1 ? `Resident ${place}: ${read}` : read;
	});
}

/** An email is one account, so rows that give it different names or units are all held back. */
function settleRepeats(listed: RosterRow[]): Roster {
	const [first, ...repeats] = listed as [RosterRow, ...RosterRow[]];
	const { email, displayName, unit } = first.person;
	const rival = repeats.find(
		({ person }) => person.displayName !== displayName || person.unit !== unit,
	);
	if (!rival) {
		const message = `The email ${email} is already in row ${first.row}.`;
		return { rows: [first], errors: repeats.map(({ row }) => ({ row, message })) };
	}
	const where =
		first.row === rival.row ? "This row gives" : `Rows ${first.row} and ${rival.row} give`;
	const message = `${where} the email ${email} to different names or units. Each resident needs their own.`;
	return { rows: [], errors: listed.map(({ row }) => ({ row, message })) };
}

export async function readRoster(table: Table, columns: Columns): Promise<Roster> {
	const errors: RowError[] = [];
	const byEmail = new Map<string, RosterRow[]>();
	for (const [index, tableRow] of table.rows.entries()) {
		if (index % ROWS_A_TURN === 0) await nextTurn();
		const { row } = tableRow;
		for (const person of readRow(tableRow, table, columns)) {
			if (typeof person === "string") errors.push({ row, message: person });
			else if (byEmail.has(person.email)) byEmail.get(person.email)?.push({ row, person });
			else byEmail.set(person.email, [{ row, person }]);
		}
	}
	const settled = [...byEmail.values()].map(settleRepeats);
	return {
		rows: settled.flatMap(({ rows }) => rows),
		errors: errors
			.concat(settled.flatMap((one) => one.errors))
			.sort((one, other) => one.row - other.row),
	};
}
