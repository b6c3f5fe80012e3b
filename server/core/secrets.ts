import { hash, randomBytes } from "node:crypto";
import { CODE_ALPHABET, CODE_LENGTH } from "@guest-pass/rules";
import { customAlphabet } from "nanoid";

export const drawCode: () => string = customAlphabet(CODE_ALPHABET, CODE_LENGTH);

/** 130 bits, in letters and digits only, so that no messaging app cuts a link short. */
export const drawLinkToken: () => string = customAlphabet(
	"0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz",
	22,
);

export function drawToken(): string {
	return randomBytes(32).toString("hex");
}

export function digest(text: string): string {
	return hash("sha256", text, "base64url");
}
