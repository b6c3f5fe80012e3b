import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useWording } from "@/i18n/wording";
import type { Tone } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";
import { StatusChip, type StatusChipProps } from "./StatusChip";

export interface Remark {
	text: string;
	tone: Tone;
}

interface Props {
	name: string;
	detail: string;
	chips: StatusChipProps[];
	remarks: Remark[];
	onPress(): void;
}

/** A row of a list of passes: a large name, a dim detail, the status, and what qualifies it. */
export function StatusRow({ name, detail, chips, remarks, onPress }: Props): ReactNode {
	const { t } = useWording();
	const statuses = chips.map(({ status, label }) => label ?? t(`status.${status}`));
	const label = [name, detail, ...remarks.map(({ text }) => text), ...statuses].join(", ");

	return (
		<Touchable aria-label={label} onPress={onPress} style={styles.row}>
			<AppText size="name">{name}</AppText>
			<View style={[styles.wrapping, styles.spread]}>
				<AppText tone="dim">{detail}</AppText>
				<View style={styles.wrapping}>
					{chips.map((chip, place) => (
						<StatusChip key={place} {...chip} />
					))}
				</View>
			</View>
			{remarks.map(({ text, tone }) => (
				<AppText key={text} tone={tone}>
					{text}
				</AppText>
			))}
		</Touchable>
	);
}

const styles = StyleSheet.create({
	row: { marginHorizontal: MARGIN, paddingVertical: 10, gap: 2 },
	wrapping: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		maxWidth: "100%",
		columnGap: 8,
		rowGap: 4,
	},
	spread: { justifyContent: "space-between" },
});
