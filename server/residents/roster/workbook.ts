import { once } from "node:events";
import { Worker } from "node:worker_threads";
import { MINUTE_MS } from "../../core/clock";
import { MOST_BYTES, MOST_COLUMNS, MOST_ROWS_WITH_EMPTY, tooLarge, unreadable } from "./limits";

const WORKER = new URL("workbook-worker.js", import.meta.url);
const LIMITS = {
	mostBytes: MOST_BYTES,
	// Markup takes several times the room of the cells that it holds.
	mostXmlBytes: 8 * MOST_BYTES,
	mostRows: MOST_ROWS_WITH_EMPTY,
	mostColumns: MOST_COLUMNS,
};
// One stray cell in the far corner of a sheet stands for billions of empty ones.
const MOST_MEMORY_MB = 256;

export interface Sheet {
	name: string;
	rows: string[][];
}

export function isZip(file: Uint8Array): boolean {
	return Buffer.from(file.subarray(0, 4)).toString("latin1") === "PK\x03\x04";
}

export async function readWorkbook(file: Uint8Array): Promise<Sheet[]> {
	const worker = new Worker(WORKER, {
		workerData: { file, ...LIMITS },
		resourceLimits: { maxOldGenerationSizeMb: MOST_MEMORY_MB },
	});
	const [sheets] = await once(worker, "message", { signal: AbortSignal.timeout(MINUTE_MS) })
		.catch(({ code }: NodeJS.ErrnoException) => {
			if (code === "ERR_WORKER_OUT_OF_MEMORY" || code === "ABORT_ERR") throw tooLarge();
			throw unreadable("This file can't be read as a workbook. Save it as .xlsx or as CSV.");
		})
		.finally(() => worker.terminate());
	if (!sheets) throw tooLarge();
	return sheets;
}
