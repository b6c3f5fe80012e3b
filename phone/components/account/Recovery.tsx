import { formatCode, statusOn } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { TitleBar } from "@/components/ui/TitleBar";
import { useCallSecurity } from "@/hooks/useCallSecurity";
import { useWording } from "@/i18n/wording";
import { upcomingPasses, usePassStore } from "@/stores/passes/passes";
import { useSignIn } from "@/stores/session/sign-in";
import { useColors } from "@/theme/context";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";

function Essentials(): ReactNode {
	const { t, today, datesInFull } = useWording();
	const security = useCallSecurity();
	const { passes } = usePassStore();
	const ready = upcomingPasses(passes, today).filter((pass) => statusOn(pass, today) === "ready");

	return (
		<>
			<View>
				<Button label={t("security.call")} onPress={security.call} />
				<Alert tone="pending" message={security.notice} />
			</View>
			{ready.length > 0 && <AppText tone="dim">{t("recovery.codes")}</AppText>}
			{ready.map(({ id, guestName, code, startDate, endDate }) => (
				<View key={id} accessible>
					<AppText size="title">{guestName}</AppText>
					<AppText tone="dim">{datesInFull({ startDate, endDate })}</AppText>
					<AppText size="name" selectable>
						{code && formatCode(code)}
					</AppText>
				</View>
			))}
		</>
	);
}

/** Shown when drawing the app fails. It shares little with the screens, any of which may be at fault. */
export function Recovery({ onRetry }: { onRetry(): unknown }): ReactNode {
	const { t } = useWording();
	const { page } = useColors();
	const { bottom } = useSafeAreaInsets();
	const signedIn = useSignIn(({ phase }) => phase === "in");

	return (
		<ScrollView role="main" style={{ backgroundColor: page }}>
			<TitleBar title={t("recovery.title")} />
			<View style={[styles.column, { paddingBottom: bottom + 16 }]}>
				<Button look="solid" label={t("common.retry")} onPress={onRetry} />
				{signedIn && <Essentials />}
			</View>
		</ScrollView>
	);
}

const styles = StyleSheet.create({
	column: {
		alignSelf: "center",
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		paddingHorizontal: MARGIN,
		gap: 20,
	},
});
