import { backUp } from "../db/backup";
import { openEngine } from "../db/database";
import { settingsOfExistingDatabase } from "./existing-database";
import { explainFileError } from "./file-errors";
import { rowsIn, showProgress } from "./progress";

export async function backup(file: string): Promise<void> {
	const engine = await openEngine(settingsOfExistingDatabase().database);
	// Stopping in good order removes the unfinished file.
	const stopping = new AbortController();
	for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => stopping.abort());

	const onProgress = showProgress("Backing up");
	const count = await backUp(engine, file, {
		nowMs: Date.now(),
		onProgress,
		signal: stopping.signal,
	})
		.catch((error) => {
			if (stopping.signal.aborted) throw new Error("Stopped. No backup was written.");
			throw explainFileError(error, `write ${file}`);
		})
		.finally(engine.close);
	console.log(`Backed up ${rowsIn(count)} to ${file}.`);
}
