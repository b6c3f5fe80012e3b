import { cleanName, normalize } from "./names";

/** A to Z and 2 to 9, without the letters that look like 0 and 1. */
export const CODE_ALPHABET = "ABCDEFGHJKLMNPQRSTUVWXYZ23456789";
export const CODE_LENGTH = 8;

// Scanners can be set to name the kind of barcode first, as in "]Q1" (ISO/IEC 15424).
const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;

/** Reads a code as a guard types it: in any letter case, with spaces or hyphens. */
export function readCode(typed: string): string {
	return normalize(cleanName(typed), "NFKC")
		.replace(SYMBOLOGY_PREFIX, "")
		.replace(/[ \-\u2010-\u2015]/g, "")
		.toUpperCase();
}

/** "K7M2 Q9XA", which is easier to read out. */
export function formatCode(code: string): string {
	return `${code.slice(0, 4)} ${code.slice(4)}`;
}
