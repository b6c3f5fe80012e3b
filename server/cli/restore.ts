import { readSettings } from "../app/settings";
import { checkBackup, loadBackup } from "../db/backup-restore";
import { openEngine } from "../db/database";
import { explainFileError } from "./file-errors";
import { rowsIn, showProgress } from "./progress";

export async function restore(file: string): Promise<void> {
	const { database } = readSettings(process.env);
	const header = await checkBackup(file, showProgress("Checking")).catch((error) =>
		Promise.reject(explainFileError(error, `read ${file}`)),
	);
	const engine = await openEngine(database);
	await loadBackup(engine, file, header, showProgress("Restoring")).finally(engine.close);
	console.log(`Restored ${rowsIn(header.rowCount)}, as they stood at ${header.createdAt}.`);
}
