// A worker thread, and so JavaScript: Node loads it as it is when the server runs from source.
import { parentPort, workerData as path } from "node:worker_threads";
import BetterSqlite from "better-sqlite3";

const file = new BetterSqlite(path, { fileMustExist: true });
// Checkpoints are synced. Its own commits only move rows, so losing the last ones loses nothing.
file.pragma("synchronous = NORMAL");
file.pragma("secure_delete = ON");
file.pragma("wal_autocheckpoint = 0");
// Otherwise foreign keys would follow a replaced table to its new name.
file.pragma("foreign_keys = OFF");
file.pragma("legacy_alter_table = ON");

/**
 * @param {string} text
 * @returns {unknown}
 */
function run(text) {
	const statement = file.prepare(text);
	return statement.reader ? statement.get() : statement.run();
}

const runTogether = file.transaction((/** @type {string[]} */ texts) => texts.map(run)).immediate;

parentPort?.on("message", (/** @type {import("./sqlite-background").Job | null} */ job) => {
	if (!job) {
		file.close();
		return parentPort?.close();
	}
	const { statements, lockWaitMs } = job;
	try {
		file.pragma(`busy_timeout = ${lockWaitMs}`);
		const result = statements.length === 1 ? run(statements[0]) : runTogether(statements);
		parentPort?.postMessage({ result });
	} catch (error) {
		// The library's errors lose their message on the way between threads.
		parentPort?.postMessage({ failure: String(error) });
	}
});
