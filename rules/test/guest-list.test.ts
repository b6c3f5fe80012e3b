import * as fc from "fast-check";
import { describe, expect, test } from "vitest";
import { guestsInOneLine, readGuestList } from "../guest-list";
import { readPhoneNumber } from "../phone-numbers";

const ABE = ["Abe Cole", "+14155550134"];
const BEA = ["Bea Diaz", "+14155550135"];
const alone = (...names: string[]) => names.map((name) => [name, null]);
const pairs = (guests: ReturnType<typeof readGuestList>) =>
	guests.map(({ guestName, guestMobile }) => [
		guestName,
		guestMobile ? (readPhoneNumber(guestMobile, "US") ?? guestMobile) : null,
	]);

describe("a pasted list", () => {
	test.each([
		["Abe Cole\nBea Diaz\n\nCal Eng", alone("Abe Cole", "Bea Diaz", "Cal Eng")],
		["1. Abe Cole - (415) 555-0134\n• Bea Diaz, 415.555.0135", [ABE, BEA]],
		["Name\tPhone\nAbe Cole\t4155550134\nDiaz, Bea\t", [ABE, ["Diaz, Bea", null]]],
		["Abe Cole (415-555-0134)\r\n415 555 0135: Bea Diaz\r\n", [ABE, BEA]],
		["1) +1 415 555 0134 Abe Cole\n2) Bea Diaz cell: 415-555-0135", [ABE, BEA]],
		["1\tAbe\tCole\t4155550134\n2\tBea\tDiaz\t4155550135", [ABE, BEA]],
		[
			"#\tFirst name\tLast name\tRSVP\tMobile\n1\tAbe\tCole\tYes\t4155550134\n2\tBea\tDiaz\tNo\t4155550135",
			[ABE, BEA],
		],
		['Nombre,Teléfono\n"Cole, Abe",4155550134', [["Cole, Abe", ABE[1]]]],
		["Saturday's guests:\n- [x] Abe Cole\n☐ Bea Diaz", alone("Abe Cole", "Bea Diaz")],
		["Abe Cole <abe@example.com>\u2028Bea Diaz", alone("Abe Cole", "Bea Diaz")],
		["1 Abe Cole\n2 Bea Diaz", alone("Abe Cole", "Bea Diaz")],
		[
			'24 Hour Locksmith\nPlumbing 24/7\n7-Eleven\nJo Smith-Lee "JJ"',
			alone("24 Hour Locksmith", "Plumbing 24/7", "7-Eleven", 'Jo Smith-Lee "JJ"'),
		],
		[
			"Abe Cole 555-013\n4155550135",
			[
				["Abe Cole", "555-013"],
				["", BEA[1]],
			],
		],
	])("%j", (pasted, guests) => {
		expect(pairs(readGuestList(pasted))).toEqual(guests);
	});

	test("gives the same guests however its lines are marked and separated", () => {
		const guest = fc.tuple(
			fc.constantFrom("Abe Cole", "Ana Sofía Díaz", "Cy O’Dea", "山田 太郎", "Lee St. John"),
			fc.constantFrom(null, "(415) 555-0134", "+1 415 555 0134", "415.555.0134"),
			fc.constantFrom("", "- ", "• ", "12. ", "3) ", "* "),
			fc.constantFrom(" ", "\t", ", ", " - ", ": ", " – "),
		);
		fc.assert(
			fc.property(fc.array(guest), fc.constantFrom("\n", "\r\n", "\n\n"), (guests, newline) => {
				const lines = guests.map(
					([name, mobile, mark, gap]) => mark + name + (mobile ? gap + mobile : ""),
				);
				expect(pairs(readGuestList(lines.join(newline)))).toEqual(
					guests.map(([name, mobile]) => [name, mobile && ABE[1]]),
				);
			}),
			{ seed: 16 },
		);
	});
});

test.each([
	["Abe Cole, Bea Diaz, Cal Eng", alone("Abe Cole", "Bea Diaz", "Cal Eng")],
	["Abe, Bea and Cal", alone("Abe", "Bea", "Cal")],
	["Abe Cole, 415 555 0134; Bea Diaz 415 555 0135", [ABE, BEA]],
	["Diaz, Bea", []],
	["Harbor Roofing, Inc.", []],
	["Smith & Sons", []],
	["Abe Cole, 415 555 0134", []],
])("the guests in the one line %j", (line, guests) => {
	expect(pairs(guestsInOneLine(line))).toEqual(guests);
});
