import { type Guest, isOpen, matchGuest, overlaps } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { StyleSheet, View } from "react-native";
import { guestLabel } from "@/components/guests/SendAgain";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { TextField } from "@/components/ui/TextField";
import { AppText } from "@/components/ui/AppText";
import { useGuests } from "@/hooks/useGuests";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { editDraft, fillFromGuest } from "@/stores/draft/draft";
import { shownMobile, suggestGuests } from "@/stores/guests/lists";
import { usePassStore } from "@/stores/passes/passes";

const MOST_SUGGESTIONS = 3;

/** Says so if the guest in the form already has a pass on its dates. */
function useOverlapHint({ draft, mobile, dates }: PassForm): string | undefined {
	const wording = useWording();
	const { passes } = usePassStore();
	const holders = passes
		.filter((pass) => isOpen(pass.status) && overlaps(pass, dates))
		.map((pass) => ({ name: pass.guestName, mobile: pass.guestMobile, pass }));
	const holder = matchGuest(holders, { name: draft.guestName, mobile });
	return (
		holder &&
		wording.t("form.alreadyHasPass", { name: holder.name, dates: wording.dates(holder.pass) })
	);
}

function Suggestion({
	guest,
	mobile,
	onPress,
}: {
	guest: Guest;
	mobile: string | null;
	onPress(): void;
}): ReactNode {
	const { t } = useWording();
	return (
		<Touchable
			aria-label={t("form.useGuest", { guest: guestLabel({ guest, mobile }) })}
			onPress={onPress}
			style={styles.suggestion}
		>
			<AppText size="title">{guest.name}</AppText>
			{mobile && <AppText tone="dim">{mobile}</AppText>}
		</Touchable>
	);
}

export function NameField({ form }: { form: PassForm }): ReactNode {
	const { t } = useWording();
	const guests = useGuests();
	const { guestName } = form.draft;
	// Suggestions answer typing. A name that was filled in needs none.
	const [typed, setTyped] = useState("");
	const suggestions = useMemo(
		() =>
			typed === guestName && typed.trim()
				? suggestGuests(guests, typed).slice(0, MOST_SUGGESTIONS)
				: [],
		[guests, typed, guestName],
	);

	return (
		<View>
			<TextField
				{...form.bind("guestName")}
				label={t("form.name")}
				aside={
					<Button
						look="link"
						label={t("guests.title")}
						onPress={() => router.navigate("/past-guests")}
						style={styles.aside}
					/>
				}
				hint={useOverlapHint(form)}
				hintTone="pending"
				autoFocus
				autoCapitalize="words"
				autoComplete="off"
				enterKeyHint="send"
				submitBehavior="submit"
				blurOnSubmit={false}
				value={guestName}
				onChangeText={(text) => {
					setTyped(text);
					editDraft({ guestName: text });
				}}
				onSubmitEditing={form.send}
			/>
			{suggestions.map((guest) => (
				<Suggestion
					key={guest.id}
					guest={guest}
					mobile={shownMobile(guest, guests)}
					onPress={() => {
						setTyped("");
						fillFromGuest(guest);
					}}
				/>
			))}
		</View>
	);
}

const styles = StyleSheet.create({
	aside: { justifyContent: "flex-end" },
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
