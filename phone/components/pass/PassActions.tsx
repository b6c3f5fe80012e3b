import { isOpen, type Pass, type PassStatus } from "@guest-pass/rules";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { AppText } from "@/components/ui/AppText";
import { openForm, type Outcome } from "@/hooks/navigation";
import { useCallSecurity } from "@/hooks/useCallSecurity";
import { useSharing } from "@/hooks/useSharing";
import { useWording } from "@/i18n/wording";
import { startAlongside, startFromPass } from "@/stores/draft/draft";
import { useAppState } from "@/stores/session/app-state";

interface Props {
	pass: Pass;
	status: PassStatus;
	outcome: Outcome | undefined;
}

export function PassActions({ pass, status, outcome }: Props): ReactNode {
	const { t } = useWording();
	const online = useAppState((presence) => presence.online);
	const sharing = useSharing(pass);
	const security = useCallSecurity();

	const invite = (prepare: (pass: Pass) => void) => (): void => {
		prepare(pass);
		openForm();
	};

	return (
		<View>
			<Alert tone="text" message={sharing.notice ?? security.notice} />
			{outcome === "edited" && <Button label={t("pass.backToEdits")} onPress={openForm} />}
			{status === "ready" && (
				<Button label={t("pass.share")} busy={sharing.busy} onPress={sharing.share} />
			)}
			{status === "pending" && <Button label={t("security.call")} onPress={security.call} />}
			{outcome === "sent" && (
				<Button label={t("pass.inviteAnother")} onPress={invite(startAlongside)} />
			)}
			{outcome !== "edited" && (
				<Button label={t("pass.inviteAgain")} onPress={invite(startFromPass)} />
			)}
			{isOpen(status) && (
				<Button
					label={t("pass.cancel")}
					disabled={!online}
					onPress={() => router.navigate({ pathname: "/cancel/[id]", params: { id: pass.id } })}
				/>
			)}
			{isOpen(status) && !online && <AppText tone="dim">{t("pass.cancelOffline")}</AppText>}
		</View>
	);
}
