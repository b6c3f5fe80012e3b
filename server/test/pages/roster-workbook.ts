import { strToU8, zipSync } from "fflate";

const MAIN = "http://schemas.openxmlformats.org/spreadsheetml/2006/main";
const RELATIONS = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

type Cell = string | number | { serialDate: number };

function cellXml(cell: Cell, at: string) {
	if (typeof cell === "string") return `<c r="${at}" t="inlineStr"><is><t>${cell}</t></is></c>`;
	return typeof cell === "number"
		? `<c r="${at}"><v>${cell}</v></c>`
		: `<c r="${at}" s="1"><v>${cell.serialDate}</v></c>`;
}

function rowsXml(rows: Cell[][]) {
	const cells = (row: Cell[], n: number) =>
		row.map((cell, column) => cellXml(cell, "ABCDEFGH".charAt(column) + n));
	return rows
		.map((row, index) => `<row r="${index + 1}">${cells(row, index + 1).join("")}</row>`)
		.join("");
}

/** An .xlsx file. Each sheet is its rows, or the XML of those. */
export function workbook(sheets: Record<string, Cell[][] | string>) {
	const names = Object.keys(sheets);
	const each = (xml: (name: string, n: number) => string) =>
		names.map((name, index) => xml(name, index + 1)).join("");
	const parts: Record<string, string> = {
		"xl/workbook.xml": `<workbook xmlns="${MAIN}" xmlns:r="${RELATIONS}"><sheets>${each((name, n) => `<sheet name="${name}" sheetId="${n}" r:id="r${n}"/>`)}</sheets></workbook>`,
		"xl/_rels/workbook.xml.rels": `<Relationships>${each((_, n) => `<Relationship Id="r${n}" Type="${RELATIONS}/worksheet" Target="worksheets/${n}.xml"/>`)}<Relationship Id="s" Type="${RELATIONS}/styles" Target="styles.xml"/></Relationships>`,
		"xl/styles.xml": `<styleSheet xmlns="${MAIN}"><cellXfs><xf numFmtId="0"/><xf numFmtId="16"/></cellXfs></styleSheet>`,
	};
	Object.values(sheets).forEach((rows, index) => {
		const data = typeof rows === "string" ? rows : rowsXml(rows);
		parts[`xl/worksheets/${index + 1}.xml`] =
			`<worksheet xmlns="${MAIN}"><sheetData>${data}</sheetData></worksheet>`;
	});
	const files = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
	return Buffer.from(zipSync(Object.fromEntries(files), { level: 1 }));
}
