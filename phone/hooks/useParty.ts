import type { ProblemCode } from "@guest-pass/rules";
import { useCallback, useEffect, useState } from "react";
import type { Pass } from "@/api/replies";
import { usePartyPasses } from "@/stores/passes/parties";
import { refreshParty } from "@/stores/passes/passes";
import { useConnected } from "@/stores/sync/sync-loop";
import { useAction } from "./useAction";

interface Party {
	passes: Pass[];
	/** The server has said what the party holds. */
	answered: boolean;
	failure: ProblemCode | null;
	load(): void;
}

/** Home's list lacks a party's ended passes, so they are fetched on opening and on reconnecting. */
export function useParty(id: string): Party {
	const passes = usePartyPasses(id);
	const connected = useConnected();
	const { problem, run } = useAction();
	const [answered, setAnswered] = useState(false);
	const load = useCallback(
		() => run(() => refreshParty(id).then(() => setAnswered(true))),
		[id, run],
	);
	useEffect(() => {
		if (connected) load();
	}, [connected, load]);

	return { passes, answered, failure: connected ? (problem?.code ?? null) : "unavailable", load };
}
