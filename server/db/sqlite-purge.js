// A worker thread, and so JavaScript: Node loads it as it is when the server runs from source.
// Erased text survives in the unused parts of SQLite's pages, even with secure_delete, and in its
// log. Rebuilding the file and emptying the log removes both. Meanwhile reads go on and writes wait.
import { statfsSync, statSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { workerData as path } from "node:worker_threads";
import BetterSqlite from "better-sqlite3";

const LOG_TRIES = 10;

const file = new BetterSqlite(path, { fileMustExist: true });

/** @returns {unknown} */
function countErasures() {
	return file.pragma("user_version", { simple: true });
}

/** @returns {Promise<boolean>} False if a backup is still reading what the log replaces. */
async function emptyLog() {
	// Truncating holds up writes for as long as it waits, so the copying is done before it.
	const brief = new BetterSqlite(path, { timeout: 20 });
	try {
		brief.pragma("synchronous = FULL");
		for (let tries = 0; tries < LOG_TRIES; tries++) {
			brief.pragma("wal_checkpoint(PASSIVE)");
			if (brief.pragma("wal_checkpoint(TRUNCATE)", { simple: true }) === 0) return true;
			await sleep(100);
		}
		return false;
	} finally {
		brief.close();
	}
}

// A rebuild that filled the disk would make passes fail, and would do so again at every try.
function requireRoom() {
	const { bavail, bsize } = statfsSync(path);
	const needed = 2 * statSync(path).size;
	if (bavail * bsize < needed) {
		throw new Error(`Rebuilding the database needs ${Math.ceil(needed / 1e6)} MB of free disk.`);
	}
}

try {
	file.pragma("synchronous = FULL");
	file.pragma("wal_autocheckpoint = 0");
	const erasures = countErasures();
	if (await emptyLog()) {
		requireRoom();
		file.exec("vacuum");
		const finish = file.transaction(() => {
			if (countErasures() === erasures) file.pragma("user_version = 0");
		});
		if (await emptyLog()) finish.immediate();
	}
} finally {
	file.close();
}
