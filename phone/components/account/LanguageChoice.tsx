import { type Locale, LOCALES, translator } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { AppText } from "@/components/ui/AppText";
import { useWording } from "@/i18n/wording";
import { chooseLocale } from "@/stores/session/account";

// Each in its own language, so that it can be found from any other.
const nameOf = (locale: Locale): string => translator(locale)("languageName");

export function LanguageChoice(): ReactNode {
	const { t, locale: current } = useWording();
	return (
		<View role="radiogroup" aria-label={t("settings.language")}>
			<AppText tone="dim">{t("settings.language")}</AppText>
			<View style={styles.choices}>
				{LOCALES.map((locale) => (
					<Touchable
						key={locale}
						role="radio"
						aria-label={nameOf(locale)}
						aria-checked={locale === current}
						onPress={() => chooseLocale(locale)}
						style={styles.choice}
					>
						<Icon
							name={locale === current ? "radio-button-checked" : "radio-button-unchecked"}
							size={20}
						/>
						<AppText size="action">{nameOf(locale)}</AppText>
					</Touchable>
				))}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	choices: { flexDirection: "row", flexWrap: "wrap", columnGap: 28 },
	choice: { flexDirection: "row", alignItems: "center", gap: 10 },
});
