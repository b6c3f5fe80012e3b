import { isUpcoming, type ProblemCode } from "@guest-pass/rules";
import { useCallback, useEffect, useEffectEvent, useMemo, useState } from "react";
import type { Pass } from "@/api/replies";
import { loadPassPage, usePassStore } from "@/stores/passes/passes";
import { earlierPasses } from "@/stores/passes/schedule";
import { currentDate, useToday } from "@/stores/session/day";
import { useConnected } from "@/stores/sync/sync-loop";
import { useAction } from "./useAction";

const FIRST_PAGE = "?order=visit";

interface EarlierPasses {
	passes: Pass[];
	complete: boolean;
	busy: boolean;
	failure: ProblemCode | null;
	loadMore(): void;
}

/** Reads on past pages that hold nothing but upcoming passes, and gives the query for the next. */
async function loadEarlierPage(query: string): Promise<string | null> {
	const { passes, next } = await loadPassPage(query);
	const today = currentDate();
	return next && passes.every((pass) => isUpcoming(pass, today)) ? loadEarlierPage(next) : next;
}

/** Pages through the passes that have left Home. It carries on by itself after reconnecting. */
export function useEarlierPasses(): EarlierPasses {
	const { passes, listedIds } = usePassStore();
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
		passes: useMemo(() => earlierPasses(passes, listedIds, today), [passes, listedIds, today]),
		complete: next === null,
		busy,
		failure: problem?.code ?? null,
		loadMore,
	};
}
