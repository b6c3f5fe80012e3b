import { expect, test } from "vitest";
import { guessColumns, unreadEmailColumns } from "../../residents/roster/columns";
import { unreadable } from "../../residents/roster/limits";
import { readRoster } from "../../residents/roster/read";
import { readTable } from "../../residents/roster/table";
import { workbook } from "./roster-workbook";

const ANA = { displayName: "Ana Peña", email: "ana@example.com", unit: "007" };
const SHEET = [["Name", "Email", "Unit"], Object.values(ANA)];

async function read(file: string | Buffer) {
	const table = await readTable(Buffer.from(file));
	const { columns, doubt } = guessColumns(table);
	if (doubt) throw unreadable(doubt);
	return { ...(await readRoster(table, columns)), unread: unreadEmailColumns(table, columns) };
}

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
	"a form's replies":
		"Timestamp,Email Address,What's your name?,Unit number\n1/5/2027,ana@example.com,Ana Peña,007",
	"plural headings": "Names,Emails,Unit\nAna Peña,ana@example.com,007",
	"headings in one word": "ownername,owner_email,UnitNumber\nAna Peña,ana@example.com,007",
	"an address book":
		"First Name,Last Name,Display Name,Primary Email,Secondary Email,Home Address,Home Address 2\n,,Ana Peña,ana@example.com,,007,",
	"a tenant's email beside the owner's name":
		"Unit,Owner Name,Tenant,Tenant Email\n007,Lou Lord,Ana Peña,ana@example.com",
	"Excel's Unicode text": Buffer.from(
		"\ufeffName\tEmail\tUnit\r\nAna Peña\tana@example.com\t007",
		"utf16le",
	),
	"a stray byte in a column that is not read": Buffer.concat([
		Buffer.from("name,email,unit,notes\nAna Peña,ana@example.com,007,Owner"),
		Buffer.from([0x92, 0x73]),
	]),
	"a workbook": workbook({ Residents: SHEET }),
	"a workbook with a cover sheet and a title": workbook({
		Cover: [["Write to office@example.com"]],
		Residents: [["March"], [], ...SHEET],
	}),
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

test.each([
	["a home phone", "Address,Home,Cell", ["12 Elm St,415-555-0134,415-555-0135"], ["12 Elm St"]],
	[
		"a local home phone",
		"Address,Home",
		["12 Elm St,555-0134", "9 Ash Ct,415-555-0101 x12"],
		["12 Elm St", "9 Ash Ct"],
	],
	["owners' own addresses", "Unit,Owner Address", ["102,PO Box 7", "102,9 Far Rd"], ["102", "102"]],
	[
		"a number and a street",
		"House Number,Street",
		["12,Elm St", "12,Oak St"],
		["12 Elm St", "12 Oak St"],
	],
	[
		"units that repeat across streets",
		"Address,Unit",
		["12 Elm St,1", "14 Oak St,1", "9 Ash Ct,"],
		["12 Elm St, 1", "14 Oak St, 1", "9 Ash Ct"],
	],
	["lots that tell homes apart", "Address,Lot", ["12 Elm St,1", "14 Oak St,2"], ["1", "2"]],
	["an address on two lines", "Address 1,Address 2", ["12 Elm St,Apt 1"], ["12 Elm St, Apt 1"]],
	[
		"a whole address",
		"Property Address",
		['"88 Heron Landing Drive, Delray Beach, FL 33444"'],
		["88 Heron Landing Drive, Delray Beach, FL 33444"],
	],
])("finds the home beside %s", async (_, headings, homes, units) => {
	const lines = homes.map((home, n) => `Al ${n},al${n}@example.com,${home}`);
	const { rows, errors } = await read([`Name,Email,${headings}`, ...lines].join("\n"));
	expect([rows.map(({ person }) => person.unit), errors]).toEqual([units, []]);
});

test.each(["Owner Name 2,Owner Email 2", "Co-owner,Co-owner email", "Spouse Name,Spouse Email"])(
	"reads a home's second resident from %s",
	async (headings) => {
		const { rows, errors } = await read(
			[
				`Unit,Owner Name,Owner Email,${headings}`,
				"1,Al,al@example.com,Bo,bo@example.com",
				"2,Cy,cy@example.com,,",
				"3,Di,di@example.com,Ed,",
			].join("\n"),
		);
		expect(rows.map(({ person }) => `${person.displayName} ${person.unit}`)).toEqual([
			"Al 1",
			"Bo 1",
			"Cy 2",
			"Di 3",
		]);
		expect(errors).toEqual([{ row: 4, message: "Resident 2: The email is missing." }]);
	},
);

test("points out a column of emails that it does not read", async () => {
	const roster = await read("Name,Email,Unit,Backup\nAna Peña,ana@example.com,007,al@example.com");
	expect(roster).toMatchObject({ rows: [{ person: ANA }], unread: ["Backup"] });
});

test("a workbook's numbers are units, and its dates and phone numbers are not", async () => {
	const units = [12, { serialDate: 46_478 }, 4_155_550_134];
	const people = units.map((unit, n) => ["Al", `al${n}@example.com`, unit]);
	expect(await read(workbook({ Residents: [SHEET[0], ...people] }))).toMatchObject({
		rows: [{ person: { unit: "12" } }],
		errors: [
			{ row: 3, message: expect.stringContaining("turned into a date") },
			{ row: 4, message: expect.stringContaining("phone number") },
		],
	});
});

test("rows that give one email to two people are both held back, in either order", async () => {
	const lines = ["Al Roy,roy@example.com,1", "Bo Roy,ROY@example.com,1"];
	for (const order of [lines, lines.toReversed()]) {
		const message = expect.stringContaining("Rows 2 and 3 give the email roy@example.com");
		expect(await read(["name,email,unit", ...order].join("\n"))).toMatchObject({
			rows: [],
			errors: [
				{ row: 2, message },
				{ row: 3, message },
			],
		});
	}
});

test("names each bad row as a spreadsheet numbers it, with its cause", async () => {
	const { rows, errors } = await read(
		[
			"Residents",
			"email,name,unit,notes",
			'ana@example.com,Ana Peña,007,"two\nlines"',
			"",
			"lee at example.com,Lee Park,3",
			"ANA@example.com,Ana Peña,007",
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
	"UTF-16 without its mark": [Buffer.from(HEADER, "utf16le"), 422, "CSV UTF-8"],
	"a broken workbook": [Buffer.from("PK\x03\x04\x14\x00", "latin1"), 422, "as a workbook"],
	"two sheets of people": [workbook({ North: SHEET, South: SHEET }), 422, "“North” and “South”"],
	"a workbook that unzips to too much": [workbook({ Big: " ".repeat(41 * 2 ** 20) }), 413, "5 MB"],
	"a workbook with too much in its cells": [
		workbook({ Big: [...SHEET, ["x".repeat(6 * 2 ** 20)]] }),
		413,
		"5 MB",
	],
	"a cell in a sheet's far corner": [
		workbook({ Far: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
		413,
		"500 columns",
	],
	"an email that could be the owner's or the tenant's": [
		"Unit,Owner,Tenant,Email\n1,Lou Lord,Al Roy,al@example.com",
		422,
		"whose name and email",
	],
	"an owner's name with a tenant's email": [
		"Unit,Owner Name,Tenant Email\n1,Lou Lord,al@example.com",
		422,
		"whose name and email",
	],
	"anyone's name with a tenant's email": [
		"Unit,Name,Tenant Email\n1,Lou Lord,al@example.com",
		422,
		"whose name and email",
	],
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
