import { spawn } from "node:child_process";
import { once } from "node:events";
import { join } from "node:path";
import { expect, test } from "vitest";
import { openDatabase } from "../../db/database";
import { POSTGRES_URL } from "../databases";
import { scratchFolder } from "./command";

// This is the lock that a process holds for a moment as it switches a new file to WAL.
const HOLD_WRITE_LOCK = `
	const file = new (require("better-sqlite3"))(process.argv[1]);
	file.exec("begin immediate");
	console.log("locked");
	setTimeout(() => file.close(), 500);
`;

test.skipIf(POSTGRES_URL)("a new SQLite file opens while another process sets it up", async () => {
	const path = join(scratchFolder(), "new.sqlite");
	const other = spawn(process.execPath, ["--input-type=commonjs", "-e", HOLD_WRITE_LOCK, path]);
	await once(other.stdout, "data");
	const db = await openDatabase(path);
	expect(await db.sql.selectFrom("communities").selectAll().execute()).toEqual([]);
	await db.close();
});
