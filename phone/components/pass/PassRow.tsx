import { type Pass, statusOn } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Entrance } from "@/components/ui/Entrance";
import { Touchable } from "@/components/ui/Touchable";
import { MARGIN } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { openPass } from "@/hooks/navigation";
import { dotted, useWording } from "@/i18n/wording";
import { StatusChip } from "./StatusChip";

interface Props {
	pass: Pass;
	/** It joined a list that was already showing. */
	fresh?: boolean;
}

export const PassRow = memo(function PassRow({ pass, fresh = false }: Props): ReactNode {
	const { t, dates, today } = useWording();
	const status = statusOn(pass, today);
	const detail = dotted(pass.passTypeLabel, dates(pass));

	return (
		<Entrance as="row" when={fresh}>
			<Touchable
				aria-label={`${pass.guestName}, ${detail}, ${t(`status.${status}`)}`}
				onPress={() => openPass(pass.id)}
				style={styles.row}
			>
				<AppText size="name">{pass.guestName}</AppText>
				<View style={styles.details}>
					<AppText tone="dim">{detail}</AppText>
					<StatusChip status={status} />
				</View>
			</Touchable>
		</Entrance>
	);
});

const styles = StyleSheet.create({
	row: { marginHorizontal: MARGIN, paddingVertical: 12, gap: 2 },
	details: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 8,
		rowGap: 4,
	},
});
