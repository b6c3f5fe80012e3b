import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { COLUMN_WIDTH, MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { useColors, useTheme } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { useAppState } from "@/stores/session/app-state";

interface ItemProps extends TouchableProps {
	icon: IconName;
	label: string;
}

function Item({ icon, label, ...rest }: ItemProps): ReactNode {
	// The item that is an action, and not a place, is never dim.
	const tone = rest.current === false ? "dim" : "text";
	return (
		<Touchable
			aria-label={label}
			{...rest}
			style={[styles.item, rest.style, rest.disabled && styles.disabled]}
		>
			<Icon name={icon} size={32} tone={tone} />
			<AppText size="small" tone={tone} centred>
				{label}
			</AppText>
		</Touchable>
	);
}

interface Props {
	current: string | undefined;
	show(tab: string): void;
}

export function TabBar({ current, show }: Props): ReactNode {
	const { t } = useWording();
	const { page } = useColors();
	const { bottom } = useSafeAreaInsets();
	const online = useAppState((app) => app.online);
	const { cramped } = useTheme();

	return (
		<View role="navigation" style={{ backgroundColor: page, paddingBottom: Math.max(bottom, 10) }}>
			<View style={[styles.bar, cramped && styles.tight]}>
				<Item
					icon="qr-code"
					label={t("tabs.passes")}
					current={current === "index"}
					onPress={() => show("index")}
				/>
				<Item
					icon="add-circle-outline"
					label={t("tabs.newPass")}
					disabled={!online}
					onPress={() => router.navigate("/new-pass")}
					style={styles.middle}
				/>
				<Item
					icon="settings"
					label={t("tabs.settings")}
					current={current === "settings"}
					onPress={() => show("settings")}
				/>
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignSelf: "center",
		justifyContent: "space-between",
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		paddingHorizontal: MARGIN - 8,
		paddingTop: 10,
	},
	tight: { paddingHorizontal: 4 },
	item: { alignItems: "center", justifyContent: "flex-start", minWidth: 64, gap: 2 },
	middle: { flex: 1, maxWidth: 180 },
	disabled: { opacity: 0.4 },
});
