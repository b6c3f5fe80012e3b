import { searchKey } from "@guest-pass/rules";

const LONGEST_HEADING = 100;
const NUMBER = "(no|nr|num|number|id)?";
const UNIT = "(unit|apt|apartment|flat|suite|condo|unidad|departamento|depto)";
const ADDRESS = "(unit|property|street|home)?address";

function patternsOf<Field extends string>(
	spellings: Record<Field, string[]>,
): Record<Field, RegExp[]> {
	const entries = Object.entries<string[]>(spellings).map(([field, list]) => [
		field,
		list.map((spelling) => new RegExp(`^(${spelling})$`)),
	]);
	return Object.fromEntries(entries);
}

// Each field's headings, in small letters with nothing between the words. The surest come first.
const HOME_HEADINGS = patternsOf({
	unit: [`${UNIT}{1,2}${NUMBER}`, `(unit)?(lot|house|home|villa|lote|casa)(unit)?${NUMBER}`],
	houseNumber: ["(house|street|address|civic)(no|nr|num|number)|n(o|um|umber|umero)"],
	street: [`${ADDRESS}(line)?1?(street)?|direccion|domicilio`, "(home)?street(name)?|calle"],
	secondLine: [`${ADDRESS}(line)?2|(home)?street2`],
	building: [`(building|bldg|block|tower|edificio|torre|bloque)(name)?${NUMBER}`],
});
const PERSON_HEADINGS = patternsOf({
	email: [
		"e?mails?(address(es)?|addr|id|value)?|correo(electronico)?",
		"(home|personal)email(address)?",
	],
	// "Owner" alone holds a name only where nothing surer does.
	name: ["(full|display)name|nombre(completo|yapellidos?)", "names?|nombres?", ""],
	firstName: ["(first|given|fore|f)(names?)?"],
	lastName: ["(last|sur|l)(name)?|familyname|apellidos?"],
});

const WHO = {
	owner: /^((home)?owners?|propietario)$/,
	tenant: /^(tenants?|renters?|inquilino)$/,
	resident: /^(residents?|occupants?|members?|residente)$/,
	landlord: /^landlords?$/,
};
const SECOND = /^(second(ary)?|2nd|co|joint|spouses?|partners?)$/;
const FILLER = /^(primary|main|contact|your|what|is|s|tu|su|del?)$/;

export type HomeField = keyof typeof HOME_HEADINGS;
export type PersonField = keyof typeof PERSON_HEADINGS;

export interface Heading {
	field: HomeField | PersonField;
	/** Lower is surer. */
	rank: number;
	/** Whose it is, where the heading says. */
	who: string | undefined;
	/** 2 for a home's second resident. */
	place: number;
}

function match(headings: Record<string, RegExp[]>, key: string): Omit<Heading, "who" | "place">[] {
	return Object.entries(headings).flatMap(([field, spellings]) => {
		const rank = spellings.findIndex((spelling) => spelling.test(key));
		return rank < 0 ? [] : { field: field as Heading["field"], rank };
	});
}

function wordsOf(cell: string): string[] {
	const spaced = cell
		.replace(/\(.{0,30}\)/g, "")
		.replace(/(\p{Ll})(\p{Lu})/gu, "$1 $2")
		.replace(/\d+(nd)?/g, " $& ");
	// A heading may run its words together, as in "coownername".
	const joined =
		/^(primary|main|contact|co(?=owner))?((?:home)?owners?|residents?|tenants?|occupants?|members?)?(.*)$/;
	return spaced
		.split(/[^\p{L}\p{M}\d]+/u)
		.map(searchKey)
		.flatMap((word) => (word === "residente" ? word : (joined.exec(word)?.slice(1) ?? [])))
		.filter(Boolean);
}

/** What a heading could mean. "House number" can mean two things, and most mean nothing. */
export function readHeading(cell: string): Heading[] {
	if (cell.length > LONGEST_HEADING) return [];
	const words = wordsOf(cell).filter((word) => !FILLER.test(word));
	const whoIs = (word: string): string | undefined =>
		Object.entries(WHO).find(([, pattern]) => pattern.test(word))?.[0];
	const who = words.map(whoIs).find(Boolean);
	const rest = words.filter((word) => !whoIs(word));
	const isSecond = rest.some((word) => SECOND.test(word));
	const place = Number(rest.find((word) => /^[1-9]$/.test(word)) ?? (isSecond ? 2 : 1));
	const personKey = rest.filter((word) => !SECOND.test(word) && !/^[1-9]$/.test(word)).join("");

	const person = personKey || who || isSecond ? match(PERSON_HEADINGS, personKey) : [];
	return [...match(HOME_HEADINGS, rest.join("")), ...person].map((found) => ({
		...found,
		who,
		place,
	}));
}

/** Which of the three things that a roster needs this row has no heading for. */
export function missingHeadings(cells: string[]): string[] {
	const fields = cells.flatMap(readHeading).map(({ field }) => field);
	const needs = { name: ["name", "firstName"], email: ["email"], unit: ["unit", "street"] };
	return Object.entries(needs).flatMap(([need, any]) =>
		fields.some((field) => any.includes(field)) ? [] : need,
	);
}
