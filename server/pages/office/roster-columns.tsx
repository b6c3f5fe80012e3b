import type { VNode } from "preact";
import { columnName, type Columns } from "../../residents/roster/columns";
import { hasText, type Table } from "../../residents/roster/table";
import { Field } from "../parts/form";
import type { Typed } from "../parts/page-context";

const HOME_LABELS = {
	unit: "Unit",
	building: "Building",
	houseNumber: "House number",
	street: "Street or address",
};
const PERSON_LABELS = {
	name: "Name",
	firstName: "First name",
	lastName: "Last name",
	email: "Email",
};
const MOST_PEOPLE = 9;

/** The columns that a form chose, from its fields such as `unit` and `email2`. */
export function readColumns(typed: Typed): Columns {
	const read = (labels: object, place: number | ""): Record<string, number> =>
		Object.fromEntries(
			Object.keys(labels).flatMap((field) => {
				const column = typed[field + place];
				return column && /^\d{1,3}$/.test(column) ? [[field, Number(column)]] : [];
			}),
		);
	const people = Array.from({ length: MOST_PEOPLE }, (_, index) => read(PERSON_LABELS, index + 1));
	return {
		home: read(HOME_LABELS, ""),
		people: people.filter((person) => Object.keys(person).length > 0),
	};
}

/** "Name from First + Last · Email from E-mail · Unit from Lot". */
export function wordColumns(table: Table, { home, people }: Columns): string {
	const from = (what: string, ...columns: (number | undefined)[]): string =>
		`${what} from ${columns.flatMap((column) => (column === undefined ? [] : `“${columnName(table, column)}”`)).join(" + ")}`;
	return [
		...people.flatMap(({ name, firstName, lastName, email }) => [
			from("Name", name, firstName, lastName),
			from("Email", email),
		]),
		from("Unit", home.houseNumber, home.street, home.building, home.unit),
	].join(" · ");
}

export function ColumnFields({ table, columns }: { table: Table; columns: Columns }): VNode {
	const inUse = [columns.home, ...columns.people].flatMap(Object.values);
	const filled = table.headings.flatMap((_, column) => {
		const example = table.rows.find(({ cells }) => hasText(cells[column]))?.cells[column];
		if (!example && !inUse.includes(column)) return [];
		return [[column, `${columnName(table, column)}: ${example?.slice(0, 30) ?? "(empty)"}`]];
	});
	const choices = { ...Object.fromEntries(filled), "": "None" };
	const fields = (
		labels: object,
		chosen: Partial<Record<string, number>>,
		place: number | "",
	): VNode[] =>
		Object.entries(labels).map(([field, label]) => (
			<Field
				name={field + place}
				label={Number(place) > 1 ? `${label} of resident ${place}` : label}
				value={String(chosen[field] ?? "")}
				choices={choices}
			/>
		));
	const [first = {}, ...others] = columns.people;
	return (
		<>
			{fields(PERSON_LABELS, first, 1)}
			{fields(HOME_LABELS, columns.home, "")}
			{others.map((person, index) => fields(PERSON_LABELS, person, index + 2))}
			{others.length + 1 < MOST_PEOPLE && (
				<details>
					<summary class="button">Another resident in each row</summary>
					<div class="disclosed">{fields(PERSON_LABELS, {}, others.length + 2)}</div>
				</details>
			)}
		</>
	);
}

/** The same for the same choice of columns. */
export function columnsKey({ home, people }: Columns): string {
	const positions = (labels: object, chosen: Partial<Record<string, number>>): string =>
		Object.keys(labels)
			.map((field) => chosen[field])
			.join();
	return [
		positions(HOME_LABELS, home),
		...people.map((person) => positions(PERSON_LABELS, person)),
	].join(";");
}
