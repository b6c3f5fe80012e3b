import { useEffect, useState } from "react";

/** Whether something is going on, and has been for `ms`. */
export function useHasLasted(goingOn: boolean, ms: number): boolean {
	const [lasted, setLasted] = useState(false);
	if (lasted && !goingOn) setLasted(false);
	useEffect(() => {
		if (!goingOn) return;
		const timer = setTimeout(() => setLasted(true), ms);
		return () => clearTimeout(timer);
	}, [goingOn, ms]);
	return lasted;
}
