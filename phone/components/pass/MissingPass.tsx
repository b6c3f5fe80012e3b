import { type ReactNode, useCallback, useEffect, useState } from "react";
import { Screen } from "@/components/ui/Screen";
import { Waiting } from "@/components/ui/Waiting";
import { AppText } from "@/components/ui/AppText";
import { useAction } from "@/hooks/useAction";
import { useWording } from "@/i18n/wording";
import { refreshPass } from "@/stores/passes/passes";

/** Asks the server for a pass that the phone does not have, as after a reload in a browser. */
export function MissingPass({ id }: { id: string }): ReactNode {
	const { t } = useWording();
	const { problem, run } = useAction();
	const [answered, setAnswered] = useState(false);
	const load = useCallback(
		() => run(() => refreshPass(id).then(() => setAnswered(true))),
		[id, run],
	);
	useEffect(load, [load]);

	return (
		<Screen title={t("pass.title")} back>
			{answered ? (
				<AppText size="title" tone="dim">
					{t("pass.missing")}
				</AppText>
			) : (
				<Waiting failure={problem?.code ?? null} onRetry={load} />
			)}
		</Screen>
	);
}
