import type { ProblemCode } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useWording } from "@/i18n/wording";
import { refreshNow, useSyncStatus } from "@/stores/sync/sync-loop";
import { useAppState } from "@/stores/session/app-state";
import { ProblemAlert } from "./Alert";
import { Button } from "./Button";
import { AppText } from "./AppText";

interface Props {
	failure: ProblemCode | null;
	onRetry(): void;
}

export function Loading(): ReactNode {
	return (
		<AppText size="title" tone="dim">
			{useWording().t("common.loading")}
		</AppText>
	);
}

/** Stands in for something that has not arrived: still loading, or failed with a way to retry. */
export function Waiting({ failure, onRetry }: Props): ReactNode {
	const { t } = useWording();
	if (!failure) return <Loading />;
	return (
		<View>
			<ProblemAlert code={failure} />
			<Button look="link" label={t("common.retry")} onPress={onRetry} />
		</View>
	);
}

/** For what the app fetches by itself after signing in. */
export function WaitingForSync(): ReactNode {
	const online = useAppState((app) => app.online);
	const failure = useSyncStatus((sync) => sync.failure);
	return <Waiting failure={online ? failure : "unavailable"} onRetry={refreshNow} />;
}
