import { formatPhoneNumber, nameKey, readPhoneNumber } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";
import { useGuests } from "@/hooks/useGuests";
import type { PassForm } from "@/hooks/usePassForm";
import { editDraft, editMobile } from "@/stores/draft";

export function MobileField({ form: { draft, community, bind } }: { form: PassForm }): ReactNode {
	const { t } = useTranslation();
	const guests = useGuests();
	const mobile = readPhoneNumber(draft.guestMobile, community.country);
	const owner = mobile ? guests.find((guest) => guest.mobile === mobile) : undefined;

	return (
		<View style={styles.group}>
			<TextField
				{...bind("guestMobile")}
				label={t("form.mobile")}
				hint={
					mobile &&
					draft.textRequested &&
					t("form.textsGoTo", { number: formatPhoneNumber(mobile) })
				}
				inputMode="tel"
				autoComplete="off"
				value={draft.guestMobile}
				onChangeText={editMobile}
			/>
			{owner && nameKey(owner.name) !== nameKey(draft.guestName) && (
				<Words tone="pending">{t("form.savedAs", { name: owner.name })}</Words>
			)}
			{draft.guestMobile.trim() !== "" && (
				<Toggle
					label={t("form.text")}
					on={draft.textRequested}
					onChange={(textRequested) => editDraft({ textRequested })}
				/>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: 8 },
});
