import type { Guest } from "@guest-pass/rules";
import { type ReactNode, useMemo } from "react";
import { StyleSheet } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useGuests } from "@/hooks/useGuests";
import { useWording } from "@/i18n/wording";
import { shownMobile, suggestGuests } from "@/stores/guests/lists";

const MOST_SUGGESTIONS = 3;

/** The saved guests who match what is being typed. */
export function Suggestions({
	typed,
	onPick,
}: {
	typed: string;
	onPick(guest: Guest): void;
}): ReactNode {
	const { t } = useWording();
	const guests = useGuests();
	const found = useMemo(
		() => suggestGuests(guests, typed).slice(0, MOST_SUGGESTIONS),
		[guests, typed],
	);

	return found.map((guest) => {
		const mobile = shownMobile(guest, guests);
		return (
			<Touchable
				key={guest.id}
				aria-label={t("form.useGuest", { guest: [guest.name, mobile].filter(Boolean).join(", ") })}
				onPress={() => onPick(guest)}
				style={styles.suggestion}
			>
				<AppText size="title">{guest.name}</AppText>
				{mobile && <AppText tone="dim">{mobile}</AppText>}
			</Touchable>
		);
	});
}

const styles = StyleSheet.create({
	suggestion: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignContent: "center",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		paddingVertical: 8,
	},
});
