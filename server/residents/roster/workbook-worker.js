// Reads an .xlsx file on a thread of its own. Plain JavaScript, so that Node runs it as it stands.
import { parentPort, workerData } from "node:worker_threads";
import { unzipSync } from "fflate";
import readWorkbook from "read-excel-file/universal";

const { file, mostBytes, mostXmlBytes, mostRows, mostColumns } = workerData;

/** @returns {number} What the archive's index says, past which nothing is inflated. */
function unzippedBytes() {
	let bytes = 0;
	unzipSync(file, { filter: ({ originalSize }) => ((bytes += originalSize), false) });
	return bytes;
}

/** @type {(cell: unknown) => string} */
const textOf = (cell) =>
	cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell ?? "");

/** @returns {Promise<{ name: string, rows: string[][] }[] | null>} Null if it is past a limit. */
async function readSheets() {
	if (unzippedBytes() > mostXmlBytes) return null;
	const sheets = await readWorkbook(new Blob([file]));
	const isTooLong = sheets.some(({ data }) => data.length > mostRows);
	if (isTooLong || sheets.some(({ data }) => (data[0]?.length ?? 0) > mostColumns)) return null;
	const texts = sheets.map(({ sheet, data }) => ({
		name: sheet,
		rows: data.map((cells) => cells.map(textOf)),
	}));
	// As much as the same cells would take in a CSV file.
	const cells = texts.flatMap(({ rows }) => rows.flat());
	const bytes = cells.reduce((sum, cell) => sum + Buffer.byteLength(cell) + 1, 0);
	return bytes > mostBytes ? null : texts;
}

parentPort?.postMessage(await readSheets());
