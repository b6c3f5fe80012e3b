import type { Guest } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Tap } from "@/components/ui/Tap";
import { Words } from "@/components/ui/Words";
import { View, type ViewProps } from "@/device/elements";
import { useLook } from "@/hooks/look";

interface Props extends Pick<ViewProps, "style"> {
	guest: Guest;
	details: string[];
	onPress(): void;
	/** The row's button. */
	children: ReactNode;
}

/** A guest's name and details, with one button beside them. */
export function GuestLine({ guest, details, onPress, style, children }: Props): ReactNode {
	const { cramped } = useLook();
	return (
		<View style={[cramped ? styles.stacked : styles.row, style]}>
			<Tap
				aria-label={[guest.name, ...details].join(", ")}
				onPress={onPress}
				style={!cramped && styles.text}
			>
				<Words size="title">{guest.name}</Words>
				{details.map((detail) => (
					<Words key={detail} tone="dim">
						{detail}
					</Words>
				))}
			</Tap>
			{children}
		</View>
	);
}

const styles = StyleSheet.create({
	row: { flexDirection: "row", alignItems: "center", gap: 10 },
	stacked: { gap: 8 },
	text: { flex: 1 },
});
