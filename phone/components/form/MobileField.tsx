import {
	formatPhoneNumber,
	isDoubtfulMobile,
	maskPhoneNumber,
	matchGuest,
	nameKey,
	readMobile,
} from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { Alert } from "@/components/ui/Alert";
import { TextField } from "@/components/ui/TextField";
import { useGuests } from "@/hooks/useGuests";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { typeMobile } from "@/stores/draft/edits";
import { type GuestView, serverIsCurrent } from "@/stores/draft/view";
import { ErrorAnchor } from "./ErrorAnchor";

/** What the resident should know, before sending, about a number that they have typed. */
export function useMobileWarnings(
	{ guestName, guestMobile, saved }: GuestView,
	country: string,
	changed?: Pass,
): string[] {
	const { t } = useWording();
	const guests = useGuests();
	const mobile = readMobile(guestMobile, country);
	if (!mobile || mobile === (changed?.guestMobile ?? saved?.mobile)) return [];

	const onMobile = guests.filter((guest) => guest.mobile === mobile);
	const owner = saved ? undefined : matchGuest(onMobile, { name: guestName, mobile });
	const renames =
		owner && owner.id !== changed?.guestId && nameKey(owner.name) !== nameKey(guestName);
	return [
		isDoubtfulMobile(mobile) && t("form.checkMobile"),
		saved?.mobile &&
			saved.mobile !== mobile &&
			serverIsCurrent() &&
			t("form.replaces", { number: maskPhoneNumber(saved.mobile) }),
		renames && t("form.savedAs", { name: owner.name }),
	].filter((warning) => typeof warning === "string");
}

export function MobileField({ form, line }: { form: PassForm; line: number }): ReactNode {
	const { t } = useWording();
	const { view } = form;
	const guest = view.guests[line]!;
	const { mobileText } = guest;
	const changed = view.target.kind === "change" ? view.passes[0] : undefined;
	const field = `guests.${line}.guestMobile`;
	const warnings = [
		...useMobileWarnings(guest, view.policy.country, changed),
		...(form.submission.plan?.newCode ? [t("form.newCode")] : []),
	];
	const textedMobile = view.textRequested && readMobile(mobileText, view.policy.country);

	return (
		<View style={styles.group}>
			<ErrorAnchor form={form} field={field}>
				<TextField
					{...form.bind(field)}
					label={t("form.mobile")}
					hint={textedMobile && t("form.textsGoTo", { number: formatPhoneNumber(textedMobile) })}
					inputMode="tel"
					autoComplete="off"
					editable={!form.locked}
					value={mobileText}
					onChangeText={(text) => form.edit(typeMobile(line, text))}
				/>
			</ErrorAnchor>
			{warnings.map((warning) => (
				<Alert key={warning} tone="pending" message={warning} />
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: 5 },
});
