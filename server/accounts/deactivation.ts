import type { Transaction } from "../db/database";
import type { AccountRow } from "../db/tables";
import { updateAccount } from "./accounts";
import { voidLinks } from "./password-links";
import { voidSignIns } from "./tokens";

/** Shuts a locked account out at once. Its sign-ins and links stay void if it is reactivated. */
export async function deactivate(tx: Transaction, account: AccountRow): Promise<AccountRow> {
	await voidLinks(tx, account.id);
	return updateAccount(tx, await voidSignIns(tx, account), { status: "deactivated" });
}
