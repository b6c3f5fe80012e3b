import type { Pass } from "@/api/replies";
import { creation, renew, renewalOf } from "@/stores/draft/creation";
import { showSent, useKeyedAction } from "./navigation";

export function useRenew(pass: Pass): { renew(): Promise<void>; busy: boolean } {
	const run = useKeyedAction();
	return {
		renew: () => run((showsItself) => renew(pass, showsItself), showSent),
		busy: creation.useSending(renewalOf(pass)),
	};
}
