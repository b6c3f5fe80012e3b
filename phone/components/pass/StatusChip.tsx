import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { AppText } from "@/components/ui/AppText";
import { Entrance } from "@/components/ui/Entrance";
import { Icon, type IconName } from "@/components/ui/Icon";
import { useWording } from "@/i18n/wording";
import { type Tone, useColors } from "@/theme/context";

const LOOKS: Record<Pass["status"], { icon: IconName; tone: Tone }> = {
	ready: { icon: "check", tone: "ready" },
	pending: { icon: "schedule", tone: "pending" },
	denied: { icon: "block", tone: "error" },
	cancelled: { icon: "close", tone: "dim" },
	used: { icon: "done-all", tone: "dim" },
	expired: { icon: "history", tone: "dim" },
	unknown: { icon: "help-outline", tone: "dim" },
};

export interface StatusChipProps {
	status: Pass["status"];
	/** Takes the place of the status's own words, as in "3 awaiting approval". */
	label?: string;
}

export function StatusChip({ status, label }: StatusChipProps): ReactNode {
	const { t } = useWording();
	const { icon, tone } = LOOKS[status];
	const borderColor = useColors()[tone];
	const [firstStatus] = useState(status);

	return (
		<Entrance key={status} as="chip" when={status !== firstStatus}>
			<View style={[styles.chip, { borderColor }]}>
				<Icon name={icon} size={16} tone={tone} />
				<AppText size="small" tone={tone}>
					{label ?? t(`status.${status}`)}
				</AppText>
			</View>
		</Entrance>
	);
}

const styles = StyleSheet.create({
	chip: {
		flexDirection: "row",
		alignItems: "center",
		maxWidth: "100%",
		gap: 4,
		borderWidth: 1,
		borderRadius: 22,
		paddingLeft: 8,
		paddingRight: 11,
		paddingVertical: 2,
	},
});
