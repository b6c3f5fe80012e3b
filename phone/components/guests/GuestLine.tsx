import type { Guest } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useTheme } from "@/theme/context";

interface Props {
	guest: Guest;
	details: string[];
	onPress(): void;
	/** The row's buttons. */
	children: ReactNode;
}

/** A guest's name and details, with buttons beside them. */
export function GuestLine({ guest, details, onPress, children }: Props): ReactNode {
	const { cramped } = useTheme();
	return (
		<View style={cramped ? styles.stacked : styles.row}>
			<Touchable
				aria-label={[guest.name, ...details].join(", ")}
				onPress={onPress}
				style={!cramped && styles.text}
			>
				<AppText size="title">{guest.name}</AppText>
				{details.map((detail, line) => (
					<AppText key={line} tone="dim">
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
