import { sweep } from "../core/sweep";
import { expirePasses } from "../passes/expiry";
import { settingsOfExistingDatabase } from "./existing-database";
import { withContext } from "./with-context";

export function expire(): Promise<void> {
	return withContext(settingsOfExistingDatabase(), async (context) => {
		const count = await expirePasses(context);
		await sweep(context);
		console.log(`Expired ${count} ${count === 1 ? "pass" : "passes"}.`);
	});
}
