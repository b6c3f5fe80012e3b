import { existsSync } from "node:fs";
import { readSettings, type Settings } from "../app/settings";

/** For commands that would only mislead if a wrong folder gave them a new, empty database. */
export function settingsOfExistingDatabase(): Settings {
	const settings = readSettings(process.env);
	const { database, dataDir } = settings;
	if (database.startsWith(dataDir) && !existsSync(database)) {
		throw new Error(`There is no database in ${dataDir}. Check DATA_DIR or DATABASE_URL.`);
	}
	return settings;
}
