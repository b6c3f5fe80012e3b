import { chmodSync, copyFileSync, mkdtempSync, readFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

// Release 0.1.0 wrote these files as one resident used it. They are never made again.
const fileOf = (name: string) => fileURLToPath(new URL(`0.1.0/${name}`, import.meta.url));
const readJson = (name: string) => JSON.parse(readFileSync(fileOf(name), "utf8"));

export const BACKUP = fileOf("guest-pass.backup");

/** The time, who can sign in, the keyed requests that were made, and what the API answered. */
export const facts = readJson("facts.json");

/**
 * What the phone had saved, by key. The replies to a Send for Gil Amari and a Send again for Theo
 * Okafor were lost, and the denial of Elm Tree Care was dismissed without the server hearing of it.
 */
export const phoneStorage: Record<string, string> = Object.fromEntries(
	Object.entries(readJson("phone.json")).map(([key, value]) => [key, JSON.stringify(value)]),
);

/** Gives the path of a copy of the SQLite file, in a new folder for the caller to remove. */
export function copyDatabase() {
	const copy = join(mkdtempSync(join(tmpdir(), "guest-pass-")), "guest-pass.sqlite");
	copyFileSync(fileOf("guest-pass.sqlite"), copy);
	chmodSync(copy, 0o600);
	return copy;
}
