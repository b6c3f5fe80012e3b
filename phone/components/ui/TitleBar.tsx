import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { goBack } from "@/hooks/navigation";
import { useColors, useTheme } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { IconButton } from "./Button";
import { COLUMN_WIDTH, MARGIN, TOUCH } from "@/theme/tokens";
import { AppText } from "./AppText";

export interface TitleBarProps {
	title: string;
	/** Home's title stands at the left. Every other is centred. */
	leading?: boolean;
	back?: boolean;
	action?: ReactNode;
}

export function TitleBar({ title, leading, back, action }: TitleBarProps): ReactNode {
	const { t } = useWording();
	const { headerTop, page } = useColors();
	const { top } = useSafeAreaInsets();
	const { cramped } = useTheme();
	const centred = !leading && !cramped;

	const backButton = back && (
		<IconButton
			icon="arrow-back-ios-new"
			label={t("common.back")}
			onPress={goBack}
			style={[styles.back, cramped && styles.closeBack]}
		/>
	);
	return (
		<LinearGradient colors={[headerTop, page]} style={{ paddingTop: top }}>
			<View style={[styles.bar, !centred && styles.wrapping]}>
				{centred ? <View style={styles.side}>{backButton}</View> : backButton}
				<AppText
					role="heading"
					aria-level={1}
					size="title"
					centred={centred}
					style={!centred && (back ? styles.besideBack : styles.grows)}
				>
					{title}
				</AppText>
				{centred ? <View style={[styles.side, styles.end]}>{action}</View> : action}
			</View>
		</LinearGradient>
	);
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		alignItems: "center",
		alignSelf: "center",
		width: "100%",
		maxWidth: COLUMN_WIDTH,
		minHeight: 64,
		paddingHorizontal: MARGIN,
		paddingVertical: 8,
		columnGap: 8,
	},
	wrapping: { flexWrap: "wrap", alignContent: "center" },
	side: { flex: 1, minWidth: TOUCH + 8, alignItems: "flex-start" },
	end: { alignItems: "flex-end" },
	closeBack: { marginRight: -8 },
	grows: { flexGrow: 1 },
	// In a browser, a title with a word too long for this room takes the next line.
	besideBack: { flexGrow: 1, flexBasis: "70%", minWidth: "auto" },
	// The chevron's glyph has room at its left, which would push it off the margin.
	back: { alignItems: "flex-start", marginLeft: -6 },
});
