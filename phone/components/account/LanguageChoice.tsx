import { type Locale, LOCALES } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { useWording } from "@/hooks/useWording";
import { usePreferences } from "@/stores/preferences";

// Each in its own language, so that it can be found from any other.
const NAMES: Record<Locale, string> = { en: "English", es: "Español" };

export function LanguageChoice(): ReactNode {
	const { t, locale: current } = useWording();
	return (
		<View role="radiogroup" aria-label={t("settings.language")}>
			<Words tone="dim">{t("settings.language")}</Words>
			<View style={styles.choices}>
				{LOCALES.map((locale) => (
					<Tap
						key={locale}
						role="radio"
						aria-label={NAMES[locale]}
						aria-checked={locale === current}
						onPress={() => usePreferences.setState({ locale })}
						style={styles.choice}
					>
						<Icon
							name={locale === current ? "radio-button-checked" : "radio-button-unchecked"}
							size={20}
						/>
						<Words size="action">{NAMES[locale]}</Words>
					</Tap>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 28 },
	choice: { flexDirection: "row", alignItems: "center", gap: 10 },
});
