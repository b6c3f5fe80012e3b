import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LanguageChoice } from "@/components/account/LanguageChoice";
import { Profile } from "@/components/account/Profile";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Toggle } from "@/components/ui/Toggle";
import { useTheme } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { useDeletionRequest } from "@/stores/session/account";
import { usePreferences } from "@/stores/session/preferences";
import { signOut } from "@/stores/session/sign-in";

export default function Settings(): ReactNode {
	const { t } = useWording();
	const { theme } = useTheme();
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
