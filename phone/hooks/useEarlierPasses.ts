import { isUpcoming, type Pass, type ProblemCode } from "@guest-pass/rules";
import { useCallback, useEffect, useMemo, useState } from "react";
import { useToday } from "@/stores/session/day";
import { loadPassPage, usePassStore } from "@/stores/passes/passes";
import { useAction } from "./useAction";

interface EarlierPasses {
	passes: Pass[];
	complete: boolean;
	busy: boolean;
	failure: ProblemCode | null;
	loadMore(): void;
}

/** Pages through the passes that are not upcoming, newest first. */
export function useEarlierPasses(): EarlierPasses {
	const [loaded, setLoaded] = useState({ ids: [] as string[], next: "" as string | null });
	const { busy, problem, run } = useAction();
	const book = usePassStore().passes;
	const today = useToday();

	const passes = useMemo(() => {
		const byId = new Map(book.map((pass) => [pass.id, pass]));
		return loaded.ids
			.flatMap((id) => byId.get(id) ?? [])
			.filter((pass) => !isUpcoming(pass, today));
	}, [book, loaded, today]);

	const loadMore = useCallback(() => {
		const { ids, next } = loaded;
		if (next === null) return;
		run(async () => {
			const page = await loadPassPage(next);
			setLoaded({ ids: [...new Set([...ids, ...page.ids])], next: page.next });
		});
	}, [loaded, run]);

	// A page can hold nothing but upcoming passes.
	const starved = passes.length === 0 && !busy && !problem;
	useEffect(() => {
		if (starved) loadMore();
	}, [starved, loadMore]);

	return { passes, complete: loaded.next === null, busy, failure: problem?.code ?? null, loadMore };
}
