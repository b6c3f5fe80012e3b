import { searchKey } from "@guest-pass/rules";
import { unreadable } from "./records";

const WHOSE = "(primary|main|contact)?((resident|owner|homeowner|tenant|occupant|member)s?)?";
const NUMBER = "(no|nr|num|number|id)?";

// Each field's headings, in small letters with nothing between the words. The surest come first.
const HEADINGS = {
	email: [
		`${WHOSE}e?mail(address|addr|id)?1?`,
		"(home|personal)email(address)?",
		"correo(electronico)?",
	],
	fullName: [`${WHOSE}(full|display)name|nombrecompleto`, `${WHOSE}names?|nombres?`],
	firstName: [`${WHOSE}(first|given|fore|f)(names?)?`],
	lastName: [`${WHOSE}((last|sur|l)(name)?|familyname)|apellidos?`],
	unit: [
		`${WHOSE}(unit|apt|apartment|flat|suite|condo|unidad|departamento|depto){1,2}${NUMBER}`,
		`(unit)?(lot|house|home|villa|lote|casa)(unit)?${NUMBER}`,
		"(unit|property|street|home)?address(line)?1?|direccion",
	],
	building: [`(building|bldg|block|tower|edificio|torre|bloque)(name)?${NUMBER}`],
};
// "Owner" holds a name only where nothing surer does; beside one, it may hold yes or no.
const PERSON = ["(resident|owner|homeowner|tenant|occupant|residente|propietario)s?"];

/** The position of each field's column, where the file has one. */
export type Columns = Record<keyof typeof HEADINGS, number | undefined>;

function headingKey(cell: string): string {
	return searchKey(cell)
		.replace(/\(.{0,30}\)/g, "")
		.replace(/[^\p{L}\d]/gu, "");
}

function matching(keys: string[], spellings: string[]): number[] {
	for (const spelling of spellings) {
		const pattern = new RegExp(`^(${spelling})$`);
		const found = keys.flatMap((key, index) => (pattern.test(key) ? index : []));
		if (found.length > 0) return found;
	}
	return [];
}

/** Reads a row as the header. Gives its columns, or else names the fields that it lacks. */
export function readHeader(cells: string[]): Columns | string[] {
	const keys = cells.map(headingKey);
	const firstName = matching(keys, HEADINGS.firstName);
	const lastName = matching(keys, HEADINGS.lastName);
	const inTwoColumns = firstName.length > 0 && lastName.length > 0;
	const found = {
		fullName: inTwoColumns ? [] : matching(keys, [...HEADINGS.fullName, ...PERSON]),
		firstName: inTwoColumns ? firstName : [],
		lastName,
		email: matching(keys, HEADINGS.email),
		unit: matching(keys, HEADINGS.unit),
		building: matching(keys, HEADINGS.building),
	};
	const needed = {
		name: [...found.fullName, ...found.firstName],
		email: found.email,
		unit: found.unit,
	};
	const missing = Object.entries(needed).flatMap(([name, at]) => (at.length > 0 ? [] : name));
	if (missing.length > 0) return missing;

	const rivals = Object.values(found).find((positions) => positions.length > 1);
	if (rivals) {
		const [one, other] = rivals.map((position) => cells[position]?.trim());
		throw unreadable(
			`The columns “${one}” and “${other}” could hold the same thing. Rename or remove the one that isn't meant.`,
		);
	}
	return Object.fromEntries(Object.entries(found).map(([field, [at]]) => [field, at])) as Columns;
}
