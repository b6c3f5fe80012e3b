import type { ReactNode } from "react";
import { View } from "react-native";
import { DeletionRequest } from "@/components/account/DeletionRequest";
import { LanguageChoice } from "@/components/account/LanguageChoice";
import { MailSwitches } from "@/components/account/MailSwitches";
import { PrivacyLink } from "@/components/account/PrivacyLink";
import { Profile } from "@/components/account/Profile";
import { SignOutButton } from "@/components/account/SignOutButton";
import { Screen } from "@/components/ui/Screen";
import { Toggle } from "@/components/ui/Toggle";
import { useWording } from "@/i18n/wording";
import { usePreferences } from "@/stores/session/preferences";
import { useTheme } from "@/theme/context";

export default function Settings(): ReactNode {
	const { t } = useWording();
	const { theme } = useTheme();

	return (
		<Screen title={t("tabs.settings")} tab>
			<Profile />
			<LanguageChoice />
			<Toggle
				label={t("settings.lightTheme")}
				on={theme === "light"}
				onChange={(light) => usePreferences.setState({ theme: light ? "light" : "dark" })}
			/>
			<MailSwitches />
			<View>
				<SignOutButton />
				<DeletionRequest />
				<PrivacyLink />
			</View>
		</Screen>
	);
}
