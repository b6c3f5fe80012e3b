import { router } from "expo-router";
import type { ReactNode } from "react";
import { Alert, ProblemAlert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/useAction";
import { useWording } from "@/i18n/wording";
import { useAccount, withdrawDeletionRequest } from "@/stores/session/account";

function OpenRequest(): ReactNode {
	const { t } = useWording();
	const { busy, problem, run } = useAction();
	return (
		<>
			<Button
				label={t("deletion.withdraw")}
				busy={busy}
				onPress={() => run(withdrawDeletionRequest)}
			/>
			<Alert tone="dim" message={t("deletion.requested")} />
			<ProblemAlert code={problem?.code} />
		</>
	);
}

/** The way to ask for deletion, or the request that is open and the way to withdraw it. */
export function DeletionRequest(): ReactNode {
	const { t } = useWording();
	if (useAccount(({ me }) => me?.deletionRequest)) return <OpenRequest />;
	return (
		<Button label={t("deletion.title")} onPress={() => router.navigate("/request-deletion")} />
	);
}
