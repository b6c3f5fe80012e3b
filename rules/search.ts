import { nameKey, normalize } from "./names";

// Latin accents, Arabic vowel and hamza marks, the Arabic stretching stroke, and joiners.
const MARKS = /[\u0300-\u036f\u064b-\u0655\u0670\u0640\u200c\u200d]/g;
const PUNCTUATION = /['.,#\-\u2010-\u2015\u060c\u3001\u30fb]/g;
/** Letters that people type for one another, where Unicode has no decomposition to say so. */
const PLAIN_LETTERS: Record<string, string> = {
	ø: "o",
	ł: "l",
	đ: "d",
	æ: "ae",
	œ: "oe",
	ٱ: "ا",
	ی: "ي",
	ى: "ي",
	ک: "ك",
	ة: "ه",
	ە: "ه",
	ہ: "ه",
};
const VARIANT_LETTERS = new RegExp(`[${Object.keys(PLAIN_LETTERS).join("")}]`, "g");

// A hyphen or full stop parts "Smith-Lee" and "St.John", and not "B-204".
const WORD_BREAK = /[ ,\u060c\u3001]+|(?<=\p{L}{2})[.\-\u2010-\u2015](?=\p{L}{2})/u;
const UNIT_LABEL = /(^| )(?:unit|apt|apartment|unidad|depto|apto)\.? (?=\S*\d|\S(?: |$))/;
const INITIAL = /^\p{Ll}$/u;
// A short Latin word would be found by chance across a space, as "ana" is in "Ivan Adams".
const MAY_SPAN_SPACES = /.{5}|\d\D|\D\d|[\u0e00-\u0eff\u3040-\u9fff\uac00-\ud7af]/;

/** Text as it is searched: without letter case, accents, punctuation or letter variants. */
export function searchKey(text: string): string {
	const plain = normalize(nameKey(text), "NFKD")
		.toLowerCase()
		.replace(MARKS, "")
		.replace(PUNCTUATION, "")
		.replace(VARIANT_LETTERS, (letter) => PLAIN_LETTERS[letter]!);
	return normalize(plain, "NFC");
}

function withoutUnitLabel(text: string): string {
	return nameKey(text).replace(UNIT_LABEL, "$1");
}

/** Equal for "B-204", "b204" and "Unit B 204". A search that equals a unit ranks that home first. */
export function unitKey(text: string): string {
	return searchKey(withoutUnitLabel(text)).replace(/ /g, "");
}

export interface SearchWord {
	text: string;
	/** To be looked for in the key with its spaces removed, as "delacruz" or "山田太郎" is. */
	spansSpaces: boolean;
}

/** The words that a search key must all include. With none, everything matches. */
export function searchWords(typed: string): SearchWord[] {
	const words = withoutUnitLabel(typed).split(WORD_BREAK).map(searchKey).filter(Boolean);
	// Beside a longer word, an initial either matches or is ignored, so it never narrows a search.
	const longer = words.filter((word) => !INITIAL.test(word));
	return [...new Set(longer.length > 0 ? longer : words)].map((text) => ({
		text,
		spansSpaces: MAY_SPAN_SPACES.test(text),
	}));
}

/** Whether each word is in one of the keys, which `searchKey` made. */
export function matchesWords(words: readonly SearchWord[], ...keys: string[]): boolean {
	return words.every(({ text, spansSpaces }) =>
		keys.some((key) => (spansSpaces ? key.replace(/ /g, "") : key).includes(text)),
	);
}
