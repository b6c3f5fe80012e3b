import { isUpcoming, type ProblemCode } from "@guest-pass/rules";
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import type { Pass } from "@/api/replies";
import { loadPassPage, useFetchedParties, usePassStore } from "@/stores/passes/passes";
import { earlierVisits, type Visit } from "@/stores/passes/schedule";
import { currentDate, useToday } from "@/stores/session/day";
import { useConnected } from "@/stores/sync/sync-loop";
import { useAction } from "./useAction";

const FIRST_PAGE = "?order=visit";

interface EarlierPasses {
	visits: Visit[];
	complete: boolean;
	busy: boolean;
	failure: ProblemCode | null;
	loadMore(): void;
}

/** Reads on past pages that hold nothing but upcoming passes or one party, and gives the query for the next. */
async function loadEarlierPage(query: string): Promise<string | null> {
	const { passes, next } = await loadPassPage(query);
	const today = currentDate();
	const addsNoRow = (pass: Pass): boolean =>
		isUpcoming(pass, today) || (pass.partyId !== null && pass.partyId === passes[0]!.partyId);
	return next && passes.every(addsNoRow) ? loadEarlierPage(next) : next;
}

/** Pages through the passes that have left Home. It carries on by itself after reconnecting. */
export function useEarlierPasses(): EarlierPasses {
	const { passes, listedIds } = usePassStore();
	const parties = useFetchedParties();
	const today = useToday();
	const connected = useConnected();
	const { busy, problem, run } = useAction();
	const [next, setNext] = useState<string | null>(FIRST_PAGE);

	const loadMore = useCallback(() => {
		if (next !== null) run(() => loadEarlierPage(next).then(setNext));
	}, [next, run]);
	const catchUp = useEffectEvent(() => {
		if (next === FIRST_PAGE || problem) loadMore();
	});
	useEffect(() => {
		if (connected) catchUp();
	}, [connected]);

	return {
		visits: useMemo(
			() => earlierVisits(passes, listedIds, Object.keys(parties), today),
			[passes, listedIds, parties, today],
		),
		complete: next === null,
		busy,
		failure: problem?.code ?? null,
		loadMore,
	};
}
