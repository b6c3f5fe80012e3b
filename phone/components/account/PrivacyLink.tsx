import Constants from "expo-constants";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { Button } from "@/components/ui/Button";
import { useWording } from "@/i18n/wording";

/** The stores require this link. It shows in a build that was given one. */
export function PrivacyLink(): ReactNode {
	const { t } = useWording();
	const address: string | undefined = Constants.expoConfig?.extra?.privacyPolicy;
	if (!address) return null;
	return (
		<Button
			look="link"
			role="link"
			tone="dim"
			label={t("settings.privacy")}
			onPress={() => Linking.openURL(address).catch(() => {})}
		/>
	);
}
