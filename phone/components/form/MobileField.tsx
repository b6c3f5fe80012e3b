import { formatPhoneNumber, nameKey } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { AppText } from "@/components/ui/AppText";
import { useGuests } from "@/hooks/useGuests";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { editDraft, editMobile } from "@/stores/draft/draft";

export function MobileField({ form: { draft, mobile, bind } }: { form: PassForm }): ReactNode {
	const { t } = useWording();
	const guests = useGuests();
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
				<AppText tone="pending">{t("form.savedAs", { name: owner.name })}</AppText>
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
