import { formatPhoneNumber, nameKey } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { useGuests } from "@/hooks/useGuests";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/hooks/useWording";
import { editDraft, editMobile } from "@/stores/draft";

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
