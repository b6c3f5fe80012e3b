import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Tap, type TapProps } from "@/components/ui/Tap";
import { COLUMN_WIDTH, MARGIN, useCramped } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { useColors } from "@/hooks/useColors";
import { dropCarriedOver } from "@/stores/draft";
import { usePresence } from "@/stores/presence";

interface ItemProps extends TapProps {
	icon: IconName;
	label: string;
	/** Left out for the item that is an action and not a place. */
	current?: boolean;
}

function Item({ icon, label, current, ...rest }: ItemProps): ReactNode {
	const tone = current === false ? "dim" : "text";
	return (
		<Tap
			aria-label={label}
			aria-current={current ? "page" : undefined}
			accessibilityState={{ selected: current }}
			{...rest}
			style={[styles.item, rest.style, rest.disabled && styles.disabled]}
		>
			<Icon name={icon} size={32} tone={tone} />
			<Words size="small" tone={tone} centred>
				{label}
			</Words>
		</Tap>
	);
}

function startPass(): void {
	dropCarriedOver();
	router.navigate("/new-pass");
}

export function TabBar({ onHome }: { onHome: boolean }): ReactNode {
	const { t } = useTranslation();
	const { page } = useColors();
	const { bottom } = useSafeAreaInsets();
	const online = usePresence((presence) => presence.online);
	const cramped = useCramped();

	return (
		<View role="navigation" style={{ backgroundColor: page, paddingBottom: Math.max(bottom, 10) }}>
			<View style={[styles.bar, cramped && styles.tight]}>
				<Item
					icon="qr-code"
					label={t("tabs.passes")}
					current={onHome}
					onPress={() => router.navigate("/")}
				/>
				<Item
					icon="add-circle-outline"
					label={t("tabs.newPass")}
					disabled={!online}
					onPress={startPass}
					style={styles.middle}
				/>
				<Item
					icon="settings"
					label={t("tabs.settings")}
					current={!onHome}
					onPress={() => router.navigate("/settings")}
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
