import {
	type Heading,
	type HomeField,
	missingHeadings,
	type PersonField,
	readHeading,
} from "./headings";
import { hasText, holdsEmail, type Table } from "./table";

/** A column's position, from 0, for each field that is read. */
export type PersonColumns = Partial<Record<PersonField, number>>;
export type HomeColumns = Partial<Record<Exclude<HomeField, "secondLine">, number>>;

export interface Columns {
	home: HomeColumns;
	/** A row can hold several residents of one home. */
	people: PersonColumns[];
}

export interface Guess {
	/** As far as they are certain. */
	columns: Columns;
	/** Why the office must choose, if it must. */
	doubt: string | null;
}

type Candidate = Heading & { column: number };

export function looksLikePhone(cell: string, fewestDigits = 10): boolean {
	const number = /^\+?([\d\s().-]+)((x|ext\.?) ?\d+)?$/i.exec(cell)?.[1] ?? "";
	return number.replace(/\D/g, "").length >= fewestDigits;
}

/** Whether a cell shows that its column does not hold what its heading suggests. */
function isMisfit({ field, rank, who }: Heading, cell: string): boolean {
	// "Home" can head local phone numbers, and an owner's address need not be here.
	if (field === "unit") return looksLikePhone(cell, rank === 0 ? 10 : 7);
	if (field === "street") return who === "owner" || who === "landlord";
	return field === "name" && /^(y|n|yes|no|si|sí|true|false|x|\d+|\S+@\S+)$/i.test(cell.trim());
}

function candidatesIn({ headings, rows }: Table): Candidate[] {
	const all = headings.flatMap((heading, column) =>
		readHeading(heading).map((meaning) => ({ ...meaning, column })),
	);
	if (rows.length === 0) return all;
	return all.flatMap((candidate) => {
		const { field, column, rank } = candidate;
		const values = rows.map(({ cells }) => cells[column]?.slice(0, 200) ?? "").filter(hasText);
		// An empty column of emails stays as a last resort, so that those named beside it are reported.
		if (field === "email" && values.length === 0) return { ...candidate, rank: rank + 10 };
		return 2 * values.filter((cell) => isMisfit(candidate, cell)).length < values.length
			? candidate
			: [];
	});
}

class Guesser {
	doubt: string | null = null;

	constructor(private readonly table: Table) {}

	quote({ column }: Candidate): string {
		return `“${this.table.headings[column]}”`;
	}

	surest(candidates: Candidate[], field: Heading["field"]): number | undefined {
		const [best, next] = candidates
			.filter((one) => one.field === field)
			.sort((one, other) => one.rank - other.rank);
		if (!best || best.rank !== next?.rank) return best?.column;
		this.doubt ??= `The columns ${this.quote(best)} and ${this.quote(next)} could hold the same thing.`;
		return undefined;
	}

	/** Whether the units alone tell the homes apart, so that the street adds nothing. */
	unitsSuffice({ building, unit, houseNumber, street }: HomeColumns): boolean {
		const streets = new Map<string, string>();
		return this.table.rows.every(({ cells }) => {
			const text = (...columns: (number | undefined)[]): string =>
				columns
					.map((column) => cells[column ?? -1]?.trim().toLowerCase() ?? "")
					.join(" ")
					.trim();
			const [home, address] = [text(building, unit), text(houseNumber, street)];
			if (!address) return true;
			if (!text(unit) || (streets.get(home) ?? address) !== address) return false;
			return streets.set(home, address);
		});
	}

	home(candidates: Candidate[], homesHaveStreets: boolean): HomeColumns {
		const street = this.surest(candidates, "street");
		const houseNumber = street === undefined ? undefined : this.surest(candidates, "houseNumber");
		const others = candidates.filter(({ column }) => column !== houseNumber);
		const [unit, building] = [this.surest(others, "unit"), this.surest(others, "building")];
		const whole = { unit, building, houseNumber, street };
		if (unit === undefined) return { ...whole, unit: this.surest(others, "secondLine") };
		return !homesHaveStreets && this.unitsSuffice(whole) ? { unit, building } : whole;
	}

	/** A name goes with an email only where the headings leave no doubt that they are one person's. */
	person(candidates: Candidate[], isFirst: boolean): PersonColumns | null {
		const emails = candidates.filter(({ field }) => field === "email");
		const names = candidates.filter(({ field }) => field === "name" || field === "firstName");
		if (!names[0] || !emails[0]) return isFirst ? {} : null;

		const named = [...new Set(names.map(({ who }) => who))];
		const paired = named.filter((who) => emails.some((email) => email.who === who));
		const [who] = paired.length > 0 ? paired : named;
		const own = emails.filter((email) =>
			paired.length > 0 ? email.who === who : !email.who || (!who && email.who !== "tenant"),
		);
		if ((paired.length || named.length) > 1 || own.length === 0 || who === "landlord") {
			const involved = [...names, ...emails].slice(0, 6).map((candidate) => this.quote(candidate));
			this.doubt ??= `The columns ${involved.join(", ")} don't show whose name and email to use.`;
			return {};
		}
		const theirs = candidates.filter(
			(one) => one.who === who || (one.field === "lastName" && !one.who),
		);
		return {
			name: this.surest(theirs, "name"),
			firstName: this.surest(theirs, "firstName"),
			lastName: this.surest(theirs, "lastName"),
			email: this.surest(own, "email"),
		};
	}
}

/** What a choice of columns lacks before any row can be read with it. */
export function missingColumns({ home, people }: Columns): string[] {
	const isSet = (...columns: (number | undefined)[]): boolean =>
		columns.some((column) => column !== undefined);
	return Object.entries({
		name: people.length > 0 && people.every(({ name, firstName }) => isSet(name, firstName)),
		email: people.length > 0 && people.every(({ email }) => isSet(email)),
		unit: isSet(home.unit, home.street),
	}).flatMap(([need, met]) => (met ? [] : need));
}

function wordMissing({ headings }: Table, columns: Columns): string | null {
	const unheaded = missingHeadings(headings);
	if (unheaded.length > 0) {
		const cause = headings.some((heading) => heading.includes("\ufffd"))
			? "Some headings can't be read, since the file isn't saved as “CSV UTF-8”."
			: "A roster needs a row with the headings Name, Email and Unit above the residents.";
		return `No column is headed ${unheaded.join(" or ")}. ${cause}`;
	}
	const missing = missingColumns(columns);
	return missing.length > 0
		? `It isn't clear which columns hold the ${missing.join(" and ")}.`
		: null;
}

/** With `homesHaveStreets`, a part of a roster is read as the whole of it was. */
export function guessColumns(table: Table, homesHaveStreets = false): Guess {
	const guesser = new Guesser(table);
	const candidates = candidatesIn(table);
	const places = [...new Set([1, ...candidates.map(({ place }) => place)])].sort();
	const people = places.flatMap(
		(place) =>
			guesser.person(
				candidates.filter((one) => one.place === place),
				place === 1,
			) ?? [],
	);
	const columns = { home: guesser.home(candidates, homesHaveStreets), people };
	return { columns, doubt: guesser.doubt ?? wordMissing(table, columns) };
}

/** "Owner Email 2", or "Column C" where it has no heading. */
export function columnName({ headings }: Pick<Table, "headings">, column: number): string {
	const letter = (index: number): string => String.fromCharCode(65 + (index % 26));
	return (
		headings[column] ||
		`Column ${column < 26 ? "" : letter(Math.floor(column / 26) - 1)}${letter(column)}`
	);
}

/** Names the columns that hold emails and are not read, so that no one is left out unawares. */
export function unreadEmailColumns(table: Table, { people }: Columns): string[] {
	return table.headings.flatMap((_, column) =>
		people.every(({ email }) => email !== column) &&
		table.rows.some(({ cells }) => holdsEmail(cells[column]))
			? columnName(table, column)
			: [],
	);
}
