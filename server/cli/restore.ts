import { readSettings } from "../app/settings";
import { checkBackup, loadBackup } from "../db/backup-restore";
import { openEngine } from "../db/database";
import { explainFileError } from "./file-errors";
import { rowsIn, showProgress } from "./progress";

export async function restore(file: string, keepSignIns = false): Promise<void> {
	const { database } = readSettings(process.env);
	const header = await checkBackup(file, showProgress("Checking")).catch((error) =>
		Promise.reject(explainFileError(error, `read ${file}`)),
	);
	const engine = await openEngine(database);
	const onProgress = showProgress("Restoring");
	await loadBackup(engine, file, header, { keepSignIns, onProgress }).finally(engine.close);
	console.log(`Restored ${rowsIn(header.rowCount)}, as they stood at ${header.createdAt}.`);
	if (!keepSignIns) console.log("Everyone must sign in again, and invitations must be sent again.");
}
