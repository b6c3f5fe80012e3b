// A worker thread, and so JavaScript: Node loads it as it is when the server runs from source.
// Erased text survives in the unused parts of SQLite's pages, even with secure_delete, and in its
// log. Rebuilding the file and emptying the log removes both. Meanwhile reads go on and writes wait.
import { workerData as path } from "node:worker_threads";
import BetterSqlite from "better-sqlite3";

const file = new BetterSqlite(path, { fileMustExist: true });

/** @returns {unknown} */
function countErasures() {
	return file.pragma("user_version", { simple: true });
}

/** @returns {boolean} False if a backup is still reading from the log. */
function emptyLog() {
	return file.pragma("wal_checkpoint(TRUNCATE)", { simple: true }) === 0;
}

try {
	file.pragma("synchronous = FULL");
	const erasures = countErasures();
	if (emptyLog()) {
		file.exec("vacuum");
		const finish = file.transaction(() => {
			if (countErasures() === erasures) file.pragma("user_version = 0");
		});
		if (emptyLog()) finish.immediate();
	}
} finally {
	file.close();
}
