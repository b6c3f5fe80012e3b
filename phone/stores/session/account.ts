import { meSchema, passTypeSchema } from "@guest-pass/rules";
import * as z from "zod";
import { create } from "zustand";
import * as api from "@/api/accounts";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { latestOnly } from "@/stores/persistence/latest-only";
import { currentLocale } from "./preferences";

const schema = z.object({
	me: meSchema.nullable(),
	passTypes: z.array(passTypeSchema),
	/** The server's clock less the phone's. */
	clockOffsetMs: z.number(),
});

/** The resident, their community and what it allows. */
export const useAccount = erasedOnSignOut(
	savedStore({ name: "account", schema, initial: { me: null, passTypes: [], clockOffsetMs: 0 } }),
);

export const useDeletionRequest = erasedOnSignOut(create(() => ({ made: false })));

export function serverNow(): number {
	return Date.now() + useAccount.getState().clockOffsetMs;
}

/** Keeps the known copy of what has not changed, so that no screen is drawn again for it. */
function unlessSame<Value>(fresh: Value, known: Value | undefined): Value {
	return known && JSON.stringify(fresh) === JSON.stringify(known) ? known : fresh;
}

export const refreshAccount = latestOnly(
	async () => {
		const [clocked, passTypes] = await Promise.all([
			api.fetchMe().then((me) => ({ me, clockOffsetMs: Date.parse(me.now) - Date.now() })),
			api.fetchPassTypes(),
		]);
		return { ...clocked, passTypes };
	},
	({ me, passTypes, clockOffsetMs }) =>
		useAccount.setState((known) => ({
			me: { ...me, community: unlessSame(me.community, known.me?.community) },
			passTypes: unlessSame(passTypes, known.passTypes),
			clockOffsetMs,
		})),
);

/** Also tells the server the language in use, since texts and mail follow it. */
export async function syncAccount(): Promise<void> {
	await refreshAccount();
	const locale = currentLocale();
	if (useAccount.getState().me?.resident.locale !== locale) await api.saveLocale(locale);
}

export async function requestDeletion(): Promise<void> {
	await api.requestDeletion();
	useDeletionRequest.setState({ made: true });
}
