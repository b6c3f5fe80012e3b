import { useCallback, useRef, useState } from "react";
import { type Problem, toProblem } from "@/api/problem";

interface Action {
	busy: boolean;
	problem: Problem | null;
	/** Does nothing while earlier work is under way, so a double tap counts once. */
	run(work: () => Promise<unknown>): void;
}

/** The progress and failure of a request that belongs to one screen. */
export function useAction(): Action {
	const [state, setState] = useState<Omit<Action, "run">>({ busy: false, problem: null });
	const running = useRef(false);

	const run = useCallback<Action["run"]>((work) => {
		if (running.current) return;
		running.current = true;
		setState({ busy: true, problem: null });
		void work()
			.then(() => null, toProblem)
			.then((problem) => {
				running.current = false;
				setState({ busy: false, problem });
			});
	}, []);

	return { ...state, run };
}
