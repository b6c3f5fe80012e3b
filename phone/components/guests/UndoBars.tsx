import type { Guest } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { dotted, useWording } from "@/i18n/wording";
import { guestDeletion } from "@/stores/guests/deletion";
import { useGuestStore } from "@/stores/guests/guests";
import { distinctName, namesakesOf } from "@/stores/guests/lists";
import { useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";
import { useGuestDetails } from "./SendAgain";

function UndoBar({ guest, guests }: { guest: Guest; guests: Guest[] }): ReactNode {
	const { t } = useWording();
	const { text } = useColors();
	const details = useGuestDetails(guest, null);
	if (!guestDeletion.useUndoable(guest.id)) return null;

	// Namesakes without a mobile are told apart by what their rows said.
	const hasDouble = !guest.mobile && namesakesOf(guest, guests).some(({ mobile }) => !mobile);
	const name = hasDouble ? `${guest.name} (${dotted(...details)})` : distinctName(guest, guests);

	return (
		<View style={[styles.bar, { backgroundColor: text }]}>
			<Alert size="body" tone="page" message={t("guests.deleted", { name })} style={styles.words} />
			<Button
				look="corner"
				tone="page"
				label={t("guests.undo")}
				aria-label={t("guests.undoFor", { name })}
				onPress={() => guestDeletion.undo(guest.id)}
			/>
		</View>
	);
}

/** One bar for each deleted guest who can still be brought back. */
export function UndoBars(): ReactNode {
	const guests = useGuestStore((store) => store.guests);
	return guestDeletion.useUnfinished().map(({ id }) => {
		const guest = guests?.find((saved) => saved.id === id);
		return guests && guest && <UndoBar key={id} guest={guest} guests={guests} />;
	});
}

const styles = StyleSheet.create({
	bar: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "center",
		justifyContent: "space-between",
		columnGap: 12,
		paddingHorizontal: MARGIN,
		paddingVertical: 4,
	},
	words: { flexGrow: 1, flexBasis: "60%", paddingVertical: 4 },
});
