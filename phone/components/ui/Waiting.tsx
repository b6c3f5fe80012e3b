import type { ProblemCode } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { View } from "@/device/elements";
import { useWording } from "@/hooks/useWording";
import { refreshNow, useLive } from "@/stores/live";
import { usePresence } from "@/stores/presence";
import { ProblemAlert } from "./Alert";
import { Button } from "./Button";
import { Words } from "./Words";

interface Props {
	failure: ProblemCode | null;
	onRetry(): void;
}

/** Stands in for something that has not arrived: still loading, or failed with a way to retry. */
export function Waiting({ failure, onRetry }: Props): ReactNode {
	const { t } = useWording();
	if (!failure) {
		return (
			<Words size="title" tone="dim">
				{t("common.loading")}
			</Words>
		);
	}
	return (
		<View>
			<ProblemAlert code={failure} />
			<Button look="link" label={t("common.retry")} onPress={onRetry} />
		</View>
	);
}

/** For what the app fetches by itself after signing in. */
export function WaitingForSync(): ReactNode {
	const online = usePresence((presence) => presence.online);
	const unreachable = useLive((live) => live.unreachable);
	return <Waiting failure={online && !unreachable ? null : "unavailable"} onRetry={refreshNow} />;
}
