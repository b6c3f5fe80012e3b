import fc from "fast-check";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import {
	checkFields,
	cleanName,
	cleanNote,
	emailField,
	isDoubtfulMobile,
	matchGuest,
	nameKey,
	readCode,
	readMobile,
	readPhoneNumber,
	searchKey,
} from "..";

describe("names", () => {
	test.each([
		["  Dana   Ruiz ", "Dana Ruiz"],
		["Dana\tRuiz\r\n", "Dana Ruiz"],
		["Dana\u00a0Ruiz", "Dana Ruiz"],
		["Jose\u0301 Pen\u0303a", "José Peña"],
		["\u202aDana\u202c \u200eRuiz\u0000", "Dana Ruiz"],
		["Dana \u200b Ruiz", "Dana Ruiz"],
		["李明", "李明"],
		["<b>Al</b> & Sons", "<b>Al</b> & Sons"],
		["علی\u200cرضا", "علی\u200cرضا"],
		["👩\u200d🔧 Jo", "👩\u200d🔧 Jo"],
		["Jo\ud83d", "Jo"],
	])("%j is stored as %j", (typed, stored) => expect(cleanName(typed)).toBe(stored));

	test("cleaning twice changes nothing more", () => {
		const settles = (typed) => cleanName(cleanName(typed)) === cleanName(typed);
		fc.assert(fc.property(fc.string({ unit: "binary" }), settles), { seed: 1 });
	});

	test.each([
		["Pat O’Neil", "pat o'neil"],
		["İpek Kaya", "ipek kaya"],
		["IŞIK", "ışık"],
		["Strauß", "STRAUSS"],
		["ΟΔΥΣΣΕΑΣ", "οδυσσεας"],
		["Иван", "иВАН"],
	])("%s is the same name as %s", (one, other) => expect(nameKey(one)).toBe(nameKey(other)));

	test("accents tell names apart, but not searches", () => {
		expect(nameKey("Peña")).not.toBe(nameKey("Pena"));
		expect(searchKey("José Peña Søren Łukasz")).toBe("jose pena soren lukasz");
	});

	test("a long run of accents is never normalised, and keeps its length for the limit to refuse", () => {
		const normalize = vi.spyOn(String.prototype, "normalize");
		onTestFinished(() => normalize.mockRestore());
		const runs = ["\u0301\u0316", "\u0301\u200b\u0316", "\uff9e\u0301"].map(
			(marks) => `a${marks.repeat(500)}`,
		);
		for (const read of [cleanName, cleanNote, nameKey, searchKey, readCode]) runs.forEach(read);
		expect(normalize.mock.contexts.filter((text) => /\p{M}{31}/u.test(String(text)))).toEqual([]);
		expect(cleanName(runs[0])).toHaveLength(1001);
	});

	test("a note keeps its lines", () => {
		expect(cleanNote(" Blue van\r\nSide gate\u0000 ")).toBe("Blue van\nSide gate");
	});
});

describe("phone numbers", () => {
	test.each([
		["+15551234567", "US", "+15551234567"],
		["(415) 555-0132", "US", "+14155550132"],
		["1.415.555.0132", "US", "+14155550132"],
		["\u202d(415) 555\u20110132\u202c", "US", "+14155550132"],
		["＋１ ４１５ ５５５ ０１３２", "US", "+14155550132"],
		["٤١٥٥٥٥٠١٣٢", "US", "+14155550132"],
		["+44 7700 900123", "US", "+447700900123"],
		["(+44) (0)7700 900123", "US", "+447700900123"],
		["011 44 7700 900123", "US", "+447700900123"],
		["07700 900123", "GB", "+447700900123"],
		["555-01", "US", null],
		["555-0132", "US", null],
		["310-1234", "CA", null],
		["415 555 0132 x12", "US", null],
		["415 555 0132 #12", "US", null],
		["415 555 0132,12", "US", null],
		["1-800-FLOWERS", "US", null],
		["+", "US", null],
	])("%j in %s is %s", (typed, country, stored) =>
		expect(readPhoneNumber(typed, country)).toBe(stored),
	);
});

describe("mobiles", () => {
	test.each([
		["1 415 555 013", "US", null],
		["000-000-0000", "US", null],
		["07400 12345", "GB", null],
		["07400 1234567", "GB", null],
		["07400 123456", "GB", "+447400123456"],
		["tel:+1-415-555-0134", "US", "+14155550134"],
		["\u2060415 555 0134", "US", "+14155550134"],
		["+52 1 55 5555 0134", "US", "+525555550134"],
		["1 55 5555 0134", "MX", "+525555550134"],
		["+15551234567", "US", "+15551234567"],
	])("%j in %s is %s", (typed, country, stored) => expect(readMobile(typed, country)).toBe(stored));

	test("a number in no known mobile range is doubted, and not refused", () => {
		const numbers = ["+15551234567", "+442079460000", "+14155550134", "+447400123456"];
		expect(numbers.map((number) => readMobile(number, "US"))).toEqual(numbers);
		expect(numbers.map(isDoubtfulMobile)).toEqual([true, true, false, false]);
	});
});

test("an email ignores letter case and outer spaces, and is one address", () => {
	expect(checkFields(emailField, " ANA@Example.com\u00a0")).toEqual({
		ok: true,
		value: "ana@example.com",
	});
	for (const typed of [
		"",
		"ana",
		"ana at example.com",
		"a@b.com,c@d.com",
		"a@b.com\nBcc: c@d.com",
		"Ana <a@b.com>",
	]) {
		expect(checkFields(emailField, typed)).toMatchObject({ errors: [{ code: "email_invalid" }] });
	}
});

test("a code ignores letter case, spaces and hyphens", () => {
	expect(readCode(" k7m2-q9 xa\r\n")).toBe("K7M2Q9XA");
	expect(readCode("]Q1K7M2Q9XA")).toBe("K7M2Q9XA");
});

describe("matching a saved guest", () => {
	const withMobile = { name: "Maria Garcia", mobile: "+14155550101" };
	const withOther = { name: "Maria Garcia", mobile: "+14155550102" };
	const without = { name: "maria garcia", mobile: null };

	test("the same mobile wins, under any name", () => {
		expect(matchGuest([without, withMobile], { ...withMobile, name: "Mom" })).toBe(withMobile);
	});

	test("of two on one mobile, the one with the same name wins", () => {
		const partner = { ...withMobile, name: "John Garcia" };
		expect(matchGuest([partner, withMobile], withMobile)).toBe(withMobile);
	});

	test("a namesake with another mobile is someone else", () => {
		expect(matchGuest([withMobile], withOther)).toBeUndefined();
	});

	test("among namesakes, the one without a mobile comes first, then the one invited last", () => {
		expect(matchGuest([withMobile, without], withOther)).toBe(without);
		expect(matchGuest([withMobile, without], without)).toBe(without);
		expect(matchGuest([withOther, withMobile], without)).toBe(withOther);
	});
});
