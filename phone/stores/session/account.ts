import { type Locale, type MeChanges, meChangesSchema, passTypeSchema } from "@guest-pass/rules";
import isEqual from "fast-deep-equal";
import * as z from "zod";
import * as api from "@/api/accounts";
import { retriedAction } from "@/stores/actions/retried";
import { latestOnly } from "@/stores/persistence/latest-only";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { usePreferences } from "./preferences";

const schema = z.object({
	me: api.accountSchema.nullable(),
	passTypes: z.array(passTypeSchema),
	/** The server's clock less the phone's. */
	clockOffsetMs: z.number(),
});

/** The resident, their community and what it allows. */
export const useAccount = erasedOnSignOut(
	savedStore({ name: "account", schema, initial: { me: null, passTypes: [], clockOffsetMs: 0 } }),
);

export function serverNow(): number {
	return Date.now() + useAccount.getState().clockOffsetMs;
}

/** Keeps the known copy of what has not changed, so that no screen is drawn again for it. */
function unlessSame<Value>(fresh: Value, known: Value | undefined): Value {
	return known && isEqual(fresh, known) ? known : fresh;
}

export const refreshAccount = latestOnly(
	async () => {
		const [clocked, passTypes] = await Promise.all([
			api.fetchMe().then((me) => ({ me, clockOffsetMs: Date.parse(me.now) - Date.now() })),
			api.fetchPassTypes(),
		]);
		return { ...clocked, passTypes };
	},
	({ me, passTypes, clockOffsetMs }) => {
		useAccount.setState((known) => ({
			me: { ...me, community: unlessSame(me.community, known.me?.community) },
			passTypes: unlessSame(passTypes, known.passTypes),
			clockOffsetMs,
		}));
		adoptLocale(me.resident);
	},
);

const settingChange = retriedAction<MeChanges>({
	kind: "change-setting",
	input: meChangesSchema,
	subject: (changes) => Object.keys(changes).sort().join(),
	async perform(changes) {
		await api.changeMe(changes);
		await refreshAccount();
	},
	describeFailure: (_changes, t) => t("settings.notSaved"),
});

/** The account's language, which texts and mail follow, changes only by this. */
export function chooseLocale(locale: Locale): void {
	usePreferences.setState({ locale, localeUnsent: false });
	void settingChange.start({ locale, localeChosen: true });
}

function adoptLocale({ locale, localeChosen }: api.Account["resident"]): void {
	if (settingChange.unfinished().some((unsent) => unsent.locale)) return;
	const saved = usePreferences.getState();
	if (localeChosen && locale) usePreferences.setState({ locale, localeUnsent: false });
	else if (!localeChosen && saved.locale && saved.localeUnsent) chooseLocale(saved.locale);
}

export type MailSwitch = "mailUpdates" | "mailArrivals";

/** A switch reads as the resident last set it, also while that is on its way to the server. */
export function useMailSwitch(name: MailSwitch): [boolean, (on: boolean) => void] {
	const stored = useAccount(({ me }) => me?.resident[name] ?? false);
	const unsent = settingChange.useUnfinished().find((changes) => name in changes);
	return [unsent?.[name] ?? stored, (on) => void settingChange.start({ [name]: on })];
}

function keepDeletionRequest(deletionRequest: api.Account["deletionRequest"]): void {
	useAccount.setState(({ me }) => ({ me: me && { ...me, deletionRequest } }));
}

export async function requestDeletion(): Promise<void> {
	keepDeletionRequest(await api.requestDeletion());
}

export async function withdrawDeletionRequest(): Promise<void> {
	await api.withdrawDeletionRequest();
	keepDeletionRequest(null);
}
