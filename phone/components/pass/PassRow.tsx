import { type Pass, statusOn } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Entrance } from "@/components/ui/Entrance";
import { Tap } from "@/components/ui/Tap";
import { MARGIN } from "@/components/ui/theme";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { openPass } from "@/hooks/navigation";
import { dotted, useWording } from "@/hooks/useWording";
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
			<Tap
				aria-label={`${pass.guestName}, ${detail}, ${t(`status.${status}`)}`}
				onPress={() => openPass(pass.id)}
				style={styles.row}
			>
				<Words size="name">{pass.guestName}</Words>
				<View style={styles.details}>
					<Words tone="dim">{detail}</Words>
					<StatusChip status={status} />
				</View>
			</Tap>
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
