import type { Guest } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Touchable } from "@/components/ui/Touchable";
import { AppText } from "@/components/ui/AppText";
import { useTheme } from "@/theme/context";

interface Props extends Pick<ViewProps, "style"> {
	guest: Guest;
	details: string[];
	onPress(): void;
	/** The row's button. */
	children: ReactNode;
}

/** A guest's name and details, with one button beside them. */
export function GuestLine({ guest, details, onPress, style, children }: Props): ReactNode {
	const { cramped } = useTheme();
	return (
		<View style={[cramped ? styles.stacked : styles.row, style]}>
			<Touchable
				aria-label={[guest.name, ...details].join(", ")}
				onPress={onPress}
				style={!cramped && styles.text}
			>
				<AppText size="title">{guest.name}</AppText>
				{details.map((detail) => (
					<AppText key={detail} tone="dim">
						{detail}
					</AppText>
				))}
			</Touchable>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	stacked: { gap: 8 },
	text: { flex: 1 },
});
