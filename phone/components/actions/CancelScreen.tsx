import { type ReactNode, useEffect } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { goHome, useIsInFront, useKeyedAction } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import type { KeyedAction } from "@/stores/actions/keyed";
import type { Target } from "@/stores/passes/keyed-actions";

interface Props {
	action: KeyedAction<Target>;
	id: string;
	name: string | null;
	/** Nothing is left to cancel, or to keep. */
	ended: boolean;
	words: Record<"title" | "question" | "consequence" | "confirmLabel" | "keepLabel", string>;
}

/** Asks before cancelling a pass or a party. */
export function CancelScreen({ action, id, name, ended, words }: Props): ReactNode {
	const { t } = useWording();
	const run = useKeyedAction();
	const isInFront = useIsInFront();
	const busy = action.useSending(id);
	// The reply may be lost, so the screen follows the pass and not the request.
	useEffect(() => {
		if (ended && !busy && isInFront()) goHome();
	}, [ended, busy, isInFront]);

	return (
		<Confirmation
			{...words}
			offlineReason={t("pass.cancelOffline")}
			busy={busy}
			onConfirm={() => run((showsItself) => action.start({ id, name }, showsItself))}
		/>
	);
}
