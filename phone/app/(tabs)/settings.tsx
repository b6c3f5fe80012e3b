import { router } from "expo-router";
import type { ReactNode } from "react";
import { LanguageChoice } from "@/components/account/LanguageChoice";
import { Profile } from "@/components/account/Profile";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Toggle } from "@/components/ui/Toggle";
import { View } from "@/device/elements";
import { useLook } from "@/hooks/look";
import { useWording } from "@/hooks/useWording";
import { useDeletionRequest } from "@/stores/account";
import { usePreferences } from "@/stores/preferences";
import { signOut } from "@/stores/sign-in";

export default function Settings(): ReactNode {
	const { t } = useWording();
	const { theme } = useLook();
	const { made } = useDeletionRequest();

	return (
		<Screen title={t("tabs.settings")} tab>
			<Profile />
			<LanguageChoice />
			<Toggle
				label={t("settings.lightTheme")}
				on={theme === "light"}
				onChange={(light) => usePreferences.setState({ theme: light ? "light" : "dark" })}
			/>
			<View>
				<Button label={t("settings.signOut")} onPress={() => signOut()} />
				<Button label={t("deletion.title")} onPress={() => router.navigate("/request-deletion")} />
				<Alert tone="dim" message={made ? t("deletion.requested") : null} />
			</View>
		</Screen>
	);
}
