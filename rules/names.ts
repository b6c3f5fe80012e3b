// Controls other than white space, direction marks, and the zero-width marks that pasting brings.
// Joiners stay, since Persian, Indic scripts and emoji need them.
const INVISIBLE =
	/[\u0000-\u0008\u000e-\u001f\u007f-\u0084\u0086-\u009f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2064\u2066-\u2069\ufeff]/g;
const HALF_CHARACTERS = /[\ud800-\udfff]/gu;
const APOSTROPHES = /[`\u00b4\u02b9\u02bb\u02bc\u2018\u2019\u201b\u2032\uff07]/g;
// Unicode's Stream-Safe Text Format allows 30 in a row. The last two become marks when decomposed.
const TOO_MANY_MARKS = /[\p{M}\uff9e\uff9f]{31}/u;

/**
 * Normalising takes quadratic time on a run of combining marks. Text with a run longer than any
 * language needs is left as it is, for its field's length limit to refuse.
 */
export function normalize(text: string, form: "NFC" | "NFKC" | "NFKD"): string {
	return TOO_MANY_MARKS.test(text) ? text : text.normalize(form);
}

function visibleText(typed: string): string {
	return normalize(typed.replace(HALF_CHARACTERS, "").replace(INVISIBLE, ""), "NFC");
}

/** One line of text, as it is stored. */
export function cleanName(typed: string): string {
	return visibleText(typed)
		.replace(/[\s\u0085]+/g, " ")
		.trim();
}

/** Like a name, but line breaks stay. */
export function cleanNote(typed: string): string {
	return visibleText(typed)
		.replace(/\r\n?|[\v\f\u0085\u2028\u2029]/g, "\n")
		.trim();
}

export function countCodePoints(text: string): number {
	return Array.from(text).length;
}

/** Equal for names that differ only in letter case or in the kind of apostrophe. */
export function nameKey(name: string): string {
	// The trip through upper case folds ß and the dotless ı. İ leaves a stray dot, and Σ two forms.
	const folded = cleanName(name)
		.toLowerCase()
		.toUpperCase()
		.toLowerCase()
		.replace(/i\u0307/g, "i")
		.replace(/ς/g, "σ")
		.replace(APOSTROPHES, "'");
	return normalize(folded, "NFC");
}
