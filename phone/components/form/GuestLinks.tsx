import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { addLine } from "@/stores/draft/edits";

/** Adds a line to the form's list, and opens the first that is still blank. */
export function addGuest({ view, edit, setOpenLine }: PassForm): void {
	const blank = view.guests.findIndex((guest) => guest.blank);
	if (!view.list || blank < 0) edit(addLine);
	setOpenLine(blank < 0 ? view.guests.length : blank);
}

/** The two ways to more guests: typing or pasting them, and Past guests. `brief` fits beside a label. */
export function GuestLinks({ form, brief }: { form: PassForm; brief?: boolean }): ReactNode {
	const { t } = useWording();
	const link = { look: "link", disabled: form.locked, style: styles.link } as const;
	return (
		<View style={styles.links}>
			{form.view.takesList && (
				<Button
					{...link}
					label={t(brief ? "form.brief.addGuests" : "form.addGuests")}
					aria-label={t("form.addGuests")}
					onPress={() => addGuest(form)}
				/>
			)}
			<Button
				{...link}
				label={t(brief ? "form.brief.pastGuests" : "guests.title")}
				aria-label={t("guests.title")}
				onPress={() => router.push("/past-guests")}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	links: { flexDirection: "row", flexWrap: "wrap", flexShrink: 1, columnGap: 12 },
	link: { justifyContent: "flex-end" },
});
