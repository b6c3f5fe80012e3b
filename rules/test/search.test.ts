import fc from "fast-check";
import { expect, test } from "vitest";
import { matchesWords, nameKey, searchKey, searchWords, unitKey } from "..";

const finds = (typed, stored) => matchesWords(searchWords(typed), searchKey(stored));

test.each([
	["Dana Ruiz", ["Ruiz Dana", "Ruiz, Dana", "Dana M Ruiz", "Dana M. Ruiz", "d", "", "danaruiz"]],
	["Ana Sofía Díaz Vega", ["Ana Diaz"]],
	["María García-López", ["garcia maria", "garcia lopez", "Lopez-Garcia"]],
	["Jo Smith Lee", ["Smith-Lee"]],
	["Cy O’Dea", ["ODea", "O Dea", "o'dea"]],
	["Lee St. John", ["st john", "St.John"]],
	["أحمد علي", ["احمد", "علی"]],
	["فاطمة عبد الله", ["فاطمه", "عبدالله"]],
	["山田 太郎", ["山田太郎", "太郎"]],
	["山田太郎", ["山田\u3000太郎"]],
	["Okafor, Theo B-204", ["Theo Okafor", "B204", "Unit B 204", "#B-204", "apt. b204"]],
	["Theo B 204", ["B204", "Ｂ２０４"]],
])("%s is found by %j", (stored, searches) => {
	expect(searches.filter((typed) => !finds(typed, stored))).toEqual([]);
});

test.each([
	["Dana Ruiz", ["Dana Diaz", "x", "%", "Dana 7", "Unit"]],
	["Ivan Adams", ["ana"]],
	["Theo A-204", ["B-204"]],
	["山田 太郎", ["山田 花"]],
])("%s is not found by %j", (stored, searches) => {
	expect(searches.filter((typed) => finds(typed, stored))).toEqual([]);
});

test("any part of a name finds it, also through a key that the first release stored", () => {
	const letters = fc.constantFrom(..."abnuitÉñßøİ '’-.,#12أىة山が한");
	const anyName = fc.string({ unit: letters, maxLength: 14 });
	fc.assert(
		fc.property(anyName, fc.nat(13), fc.nat(13), (name, from, length) => {
			expect(finds(name.slice(from, from + length), name)).toBe(true);
			const releasedKey = nameKey(name)
				.normalize("NFD")
				.replace(/[\u0300-\u036f]/g, "")
				.normalize("NFC");
			expect(searchKey(releasedKey)).toBe(searchKey(name));
		}),
		{ seed: 4, numRuns: 2000 },
	);
});

test("a unit is the same however it is written, and no part of another", () => {
	expect(new Set(["B-204", "b204", "Unit B 204", "#B 204", "Apt. B-204"].map(unitKey)).size).toBe(
		1,
	);
	expect(unitKey("Unit 12")).toBe(unitKey("12"));
	expect(unitKey("112")).not.toBe(unitKey("12"));
});
