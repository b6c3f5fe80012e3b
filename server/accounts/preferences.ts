import type { Account, Caller, Context } from "../core/context";
import { lockAccount, updateAccount } from "./accounts";

type Preferences = Partial<
	Pick<Account, "locale" | "localeChosen" | "mailUpdates" | "mailArrivals" | "mailRequests">
>;

/**
 * Apps before version 0.2 send the device's language unasked. So a `locale` that does not come with
 * `localeChosen` never replaces one that did.
 */
export function changePreferences(
	{ db }: Context,
	caller: Caller,
	{ locale, localeChosen, ...switches }: Preferences,
): Promise<Account> {
	return db.transact(async (tx) => {
		const account = await lockAccount(tx, caller.account.id);
		const takesLocale = locale && (localeChosen || !account.localeChosen);
		const changes = { ...switches, ...(takesLocale && { locale, localeChosen: !!localeChosen }) };
		return Object.keys(changes).length > 0 ? updateAccount(tx, account, changes) : account;
	});
}
