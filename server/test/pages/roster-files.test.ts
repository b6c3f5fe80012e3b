import { expect, test } from "vitest";
import { readRoster } from "../../residents/roster/read";

const ANA = { displayName: "Ana Peña", email: "ana@example.com", unit: "007" };
const read = (text: string | Buffer) => readRoster(Buffer.from(text));

const FILES = {
	"plain commas": "name,email,unit\nAna Peña,ana@example.com,007\n",
	"Excel's mark, line ends and empty rows":
		"\ufeffEmail,Name,Unit\r\nana@example.com,Ana Peña,007\r\n,,\r\n",
	"a title, semicolons and an extra column":
		"Residents, March;;;\n;;;\nUnit #;Full Name;E-mail Address;Balance\n007;Ana Peña; ANA@Example.com ;12,50",
	"tabs, with an empty first column":
		"\tResident\tApt. No.\tEmail\n\tAna Peña\t007\tana@example.com",
	"old Mac line ends": "name,email,unit\rAna Peña,ana@example.com,007\r",
	"first and last name": "Last Name,First Name,Primary Email,Lot\nPeña,Ana,ana@example.com,007",
	"a whole name beside a last name": "Name,Surname,Email,Unit\nAna Peña,Peña,ana@example.com,007",
	"Spanish headings": "Nombre;Apellidos;Correo electrónico;Casa\nAna;Peña;ana@example.com;007",
	"columns that look like the real ones":
		"Owner,Address,Pet name,Email 2,Owner Name,Email (required),Unit\nyes,1 Elm,Rex,b@example.com,Ana Peña,ana@example.com,007",
	"a separator line and a guarded number":
		'sep=;\nname;email;unit\nAna Peña;ana@example.com;="007"',
	"spaces around quoted cells": 'name, email, unit\n "Ana Peña" , "ana@example.com", 007',
	"an address from a mail program": "name,email,unit\nAna Peña,Ana Peña <ana@example.com>,007",
	"a mailto link": "name,email,unit\nAna Peña,mailto:ana@example.com,007",
	"a header on each page": "name,email,unit\nAna Peña,ana@example.com,007\nname,email,unit",
	"notes of several lines":
		'name,email,unit,notes\nAna Peña,ana@example.com,007,"Son:\nal@example.com"',
	"a whole sheet of empty rows": `name,email,unit\nAna Peña,ana@example.com,007${"\n,,".repeat(1_000_000)}`,
};

test.each(Object.keys(FILES) as (keyof typeof FILES)[])("reads %s", async (kind) => {
	expect(await read(FILES[kind])).toMatchObject({ rows: [{ person: ANA }], errors: [] });
});

test.each([
	["B", "204", "B-204"],
	["2", "204", "2-204"],
	["2", "2", "2-2"],
	["B", "b204", "b204"],
	["2", "2-204", "2-204"],
	["", "204", "204"],
])("building %j and unit %j are kept as %j", async (building, unit, whole) => {
	const { rows } = await read(`Name,Email,Bldg #,Apt\nAna,ana@example.com,${building},${unit}`);
	expect(rows).toMatchObject([{ person: { unit: whole } }]);
});

test("names each bad row as a spreadsheet numbers it, with its cause", async () => {
	const { rows, errors } = await read(
		[
			"Residents",
			"email,name,unit,notes",
			'ana@example.com,Ana Peña,007,"two\nlines"',
			"",
			"lee at example.com,Lee Park,3",
			"ANA@example.com,Ana Again,4",
			"mei@example.com,,",
			"theo@example.com,Okafor, Theo,12B,new",
			"a@example.com; b@example.com,Al and Bo,5",
			'bob@example.com,Robert "Bob" Ng,6',
		].join("\n"),
	);
	expect(rows.map(({ person }) => person.displayName)).toEqual(["Ana Peña", 'Robert "Bob" Ng']);
	expect(errors).toEqual([
		{ row: 5, message: "The email “lee at example.com” isn't one valid address." },
		{ row: 6, message: "The email ana@example.com is already in row 3." },
		{ row: 7, message: "The name is missing. The unit is missing." },
		{ row: 8, message: expect.stringContaining("more cells than the header") },
		{ row: 9, message: expect.stringContaining("isn't one valid address") },
	]);
});

test("a stray quotation mark never merges two residents into one", async () => {
	const merged = await read('email,unit,name\nal@example.com,1,"Al\nbo@example.com,2,Bo"');
	expect(merged).toMatchObject({
		rows: [],
		errors: [{ row: 2, message: expect.stringContaining("quotation mark") }],
	});
});

const HEADER = "name,email,unit\n";
const ROW = "Ana Peña,ana@example.com,007\n";
const REFUSALS: Record<string, [file: string | Buffer, status: number, words: string]> = {
	"a Windows code page": [Buffer.from(HEADER + ROW, "latin1"), 422, "CSV UTF-8"],
	"UTF-16": [Buffer.from(HEADER, "utf16le"), 422, "CSV UTF-8"],
	"a workbook": [Buffer.from("PK\x03\x04\x14\x00", "latin1"), 422, "CSV UTF-8"],
	"an empty file": ["", 422, "has residents in it"],
	"no header": [ROW, 422, "headings Name, Email and Unit"],
	"a missing column": ["name;unit\nAna;1", 422, "No column is headed email."],
	"two columns for one field": ["name,email,E-mail,unit\n", 422, "“email” and “E-mail”"],
	"an unclosed quotation": [`${HEADER}${ROW}"Lee,lee@example.com,3`, 422, "Row 3 opens"],
	"too many rows": [HEADER + ROW.repeat(20_001), 413, "20,000 rows"],
};

test.each(Object.keys(REFUSALS))("refuses %s, and says why", async (kind) => {
	const [file, status, words] = REFUSALS[kind]!;
	await expect(read(file)).rejects.toMatchObject({
		status,
		particulars: { detail: expect.stringContaining(words) },
	});
});
