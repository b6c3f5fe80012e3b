import { cleanName } from "./names";
import { searchKey } from "./search";

/** One line of a list, as it was written. The rules of a pass judge it afterwards. */
export interface ListedGuest {
	guestName: string;
	guestMobile: string;
}

/** Longer than any name with a number. Such a line is left whole, to be refused for its length. */
const LONGEST_LINE = 500;
const FEWEST_PHONE_DIGITS = 5;

const LINE_BREAK = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const BULLET = /^(?:[-*>•·‣⁃–—▪●○◦□☐☑✓✔✅]\ufe0f? ?|\[[ xX]?\] ?)+/u;
const NUMBERING = /^(?:#?\(?\d{1,3}(?:[.):]+ ?(?=\D)|[.)] | ?[-–—] (?=\D))|#\d{1,3} )/;
const BARE_NUMBER = /^\d{1,3}(?:\.?$| )/;
const PHONE = /(?:tel:)?\(?\+?\(?\p{Nd}[\p{Nd} ()./\-\u2010-\u2015]*\p{Nd}/gu;
const PHONE_LABEL = /[ ,(](?:cell?|mobile|m[oó]vil|phone|tel)[.:]? ?$/iu;
const EMAIL = /<?[^\s<>,;]+@[^\s<>,;]+\.[^\s<>,;]+>?/g;
const EMPTY_BRACKETS = /[([<] ?[)\]>]/g;
const SEPARATORS_AT_ENDS = /^[ ,;:|"\-–—]+|[ ,;:|"\-–—]+$/g;

const NAME_HEADING =
	/^(?:(?:first|last|full|guest'?s?) ?)?names?$|^(?:surname|guests?|first|last|nombres?(?: completo)?|apellidos?|invitados?)$/;
const PHONE_HEADING =
	/^(?:(?:cell|mobile|phone|telephone|tel|number|no\.?|movil|celular|telefono|numero|de|#) ?)+$/;

export function hasLineBreak(text: string): boolean {
	return LINE_BREAK.test(text);
}

function findPhone(text: string): string | undefined {
	return text
		.match(PHONE)
		?.find((run) => (run.match(/\p{Nd}/gu)?.length ?? 0) >= FEWEST_PHONE_DIGITS);
}

/** Quotes around a whole cell are a spreadsheet's. Those around a nickname stay. */
function trimName(text: string): string {
	const bare = cleanName(text.replace(EMAIL, "").replace(EMPTY_BRACKETS, ""));
	const trimmed = bare.replace(SEPARATORS_AT_ENDS, "");
	return trimmed.split('"').length % 2 === 0 ? bare : trimmed;
}

function readLine(line: string): ListedGuest {
	const text = cleanName(line).replace(BULLET, "").replace(NUMBERING, "");
	const phone = findPhone(text);
	if (!phone) return { guestName: trimName(text), guestMobile: "" };

	const at = text.indexOf(phone);
	// The number's opening bracket is part of it only if it also closes within it.
	const guestMobile = phone.startsWith("(") && !phone.includes(")") ? phone.slice(1) : phone;
	const before = text.slice(0, at + phone.length - guestMobile.length).replace(PHONE_LABEL, "");
	return { guestName: trimName(`${before} ${text.slice(at + phone.length)}`), guestMobile };
}

/** The columns that hold names and numbers, if this line is a row of headings. */
function readHeadings(line: string): { names: number[]; phones: number[] } | null {
	const headings = line
		.split(line.includes("\t") ? "\t" : /[,;]/)
		.map((cell) => searchKey(cell).replace(/^"|[":]$/g, ""));
	const where = (pattern: RegExp): number[] =>
		headings.flatMap((heading, column) => (pattern.test(heading) ? [column] : []));
	const columns = { names: where(NAME_HEADING), phones: where(PHONE_HEADING) };
	return columns.names.length > 0 && !findPhone(line) ? columns : null;
}

/** "24 Hour Locksmith" keeps its number, unless the lines count up from one. */
function withoutCounting(lines: string[]): string[] {
	const tidy = (line: string): string => line.trimStart().replace(/^(\d+\.?)\t/, "$1 ");
	const counts = lines.every(
		(line, index) => BARE_NUMBER.test(tidy(line)) && parseInt(line, 10) === index + 1,
	);
	return counts && lines.length > 1 ? lines.map((line) => line.replace(/^\s*\d+\.?/, "")) : lines;
}

/** Reads a pasted list: plain, numbered or bulleted lines, or cells from a spreadsheet. */
export function readGuestList(pasted: string): ListedGuest[] {
	const all = pasted.split(LINE_BREAK).filter((line) => line.trim() !== "");
	const first = all.length > 1 && all[0]!.length <= LONGEST_LINE ? all[0]! : "";
	const columns = readHeadings(first);
	const hasTitle = columns !== null || first.trimEnd().endsWith(":");

	function readRow(line: string): ListedGuest {
		if (line.length > LONGEST_LINE) return { guestName: line, guestMobile: "" };
		if (!columns || !first.includes("\t")) return readLine(line);
		const cells = line.split("\t");
		const pick = (wanted: number[]): string[] => wanted.map((column) => cells[column] ?? "");
		const named = readLine(pick(columns.names).join(" "));
		const guestMobile = pick(columns.phones).map(findPhone).find(Boolean);
		return { ...named, guestMobile: guestMobile ?? readLine(line).guestMobile };
	}

	return withoutCounting(hasTitle ? all.slice(1) : all)
		.map(readRow)
		.filter(({ guestName, guestMobile }) => guestName || guestMobile);
}

/**
 * The guests in one line such as "Abe Cole, Bea Diaz and Cal Eng", or none where it reads better as
 * one name, like "Diaz, Bea". Either reading can be wrong, so the resident is asked.
 */
export function guestsInOneLine(line: string): ListedGuest[] {
	if (!/[,;]/.test(line)) return [];
	const guests: ListedGuest[] = [];
	const lines = line.replace(/[,;]| (?:and|y|&) (?=[^,;]{1,80}$)/g, "\n");
	for (const part of readGuestList(lines)) {
		const previous = guests.at(-1);
		if (!part.guestName && previous?.guestMobile === "") previous.guestMobile = part.guestMobile;
		else guests.push(part);
	}
	const fullNames = guests.every(({ guestName }) => guestName.includes(" "));
	return guests.length > 2 || (guests.length === 2 && fullNames) ? guests : [];
}
