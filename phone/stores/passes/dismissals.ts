import { useMemo } from "react";
import * as z from "zod";
import * as api from "@/api/passes";
import { unlessNotFound } from "@/api/missing";
import type { Pass } from "@/api/replies";
import { retriedAction } from "@/stores/actions/retried";
import { retiredStore } from "@/stores/persistence/saved-store";
import { useAccount } from "@/stores/session/account";
import { currentDate } from "@/stores/session/day";
import { currentNews } from "./notices";
import { refreshParty, refreshPass, usePassStore } from "./passes";

const seenSchema = z.object({ id: z.string(), version: z.int() });

/** A 0.1.0 server dismisses a pass's latest notice, whichever version the request names. */
async function wouldHideLaterNews({ id, version }: api.SeenPass): Promise<boolean> {
	if (useAccount.getState().me?.revisions) return false;
	await refreshPass(id);
	return usePassStore
		.getState()
		.passes.some((pass) => pass.id === id && pass.noticeVersion > version);
}

// Each of these fetches what it changed before it ends, so that nothing shows again in between.
const noticeDismissal = retriedAction({
	kind: "dismiss-notice",
	input: z.object({ partyId: z.string().nullable(), seen: z.tuple([seenSchema], seenSchema) }),
	subject: ({ seen: [first] }) => `${first.id} ${first.version}`,
	async perform({ partyId, seen }) {
		if (await wouldHideLaterNews(seen[0])) return;
		await unlessNotFound(
			partyId ? api.dismissPartyNotices(partyId, seen) : api.dismissNotice(seen[0]),
		);
		await (partyId ? refreshParty(partyId) : refreshPass(seen[0].id));
	},
	describeFailure: (_input, t) => t("notice.notDismissed"),
});

const renewalDismissal = retriedAction({
	kind: "dismiss-renewal",
	input: z.string(),
	subject: (id) => id,
	async perform(id) {
		await unlessNotFound(api.dismissRenewal(id));
		await refreshPass(id);
	},
	describeFailure: (_id, t) => t("notice.notDismissed"),
});

/** Takes effect at once, also offline. It names the versions on screen, so later news still shows. */
export function dismissNotice([first, ...others]: [Pass, ...Pass[]]): Promise<boolean> {
	const seen = ({ id, version }: Pass): api.SeenPass => ({ id, version });
	return noticeDismissal.start({
		partyId: first.partyId,
		seen: [seen(first), ...others.map(seen)],
	});
}

export const dismissRenewal = renewalDismissal.start;

/** For each pass whose dismissal the server has yet to confirm, the version that was seen. */
export function useSeenVersions(): Map<string, number> {
	const dismissals = noticeDismissal.useUnfinished();
	return useMemo(
		() => new Map(dismissals.flatMap(({ seen }) => seen.map(({ id, version }) => [id, version]))),
		[dismissals],
	);
}

export const useDismissedRenewals = renewalDismissal.useUnfinished;

// Release 0.1.0 saved a mark for each dismissal. One for news that it only guessed matches no pass.
retiredStore({
	name: "dismissals",
	schema: z.object({ marks: z.array(z.string()) }),
	async adopt({ marks }) {
		const today = currentDate();
		const marked = usePassStore
			.getState()
			.passes.filter((pass) =>
				marks.includes(`${pass.id} ${currentNews(pass, today)} ${pass.entryCount}`),
			);
		return (await Promise.all(marked.map((pass) => dismissNotice([pass])))).every(Boolean);
	},
});
