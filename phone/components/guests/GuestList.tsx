import type { Guest } from "@guest-pass/rules";
import { type ReactNode, useMemo, useRef, useState } from "react";
import { type FlatList, StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { TextField } from "@/components/ui/TextField";
import { MARGIN } from "@/theme/tokens";
import { WaitingForSync } from "@/components/ui/Waiting";
import { RowList } from "@/components/pass/RowList";
import { AppText } from "@/components/ui/AppText";
import { useTodaysPasses, useGuests } from "@/hooks/useGuests";
import { useSendAgain } from "@/hooks/useSendAgain";
import { useWording } from "@/i18n/wording";
import { topmostForm } from "@/stores/draft/draft";
import { searchGuests, shownMobile } from "@/stores/guests/lists";
import { useGuestStore } from "@/stores/guests/guests";
import { UndoBars } from "./UndoBars";
import { PastGuestRow } from "./PastGuestRow";
import { SendAgainOffline } from "./SendAgain";

/** Whether the form beneath is for a party or for chosen dates, which a pass for today would miss. */
function formHasOwnPlan(): boolean {
	const form = topmostForm()?.getState();
	if (!form) return false;
	return form.target.kind !== "new" || form.guests.length > 1 || form.startDate !== null;
}

export function GuestList({ editing }: { editing: boolean }): ReactNode {
	const { t } = useWording();
	const guests = useGuests();
	const loaded = useGuestStore((store) => store.guests !== null);
	const todaysPasses = useTodaysPasses();
	const send = useSendAgain();
	const [query, setQuery] = useState("");
	const found = useMemo(() => searchGuests(guests, query), [guests, query]);
	const [picking] = useState(formHasOwnPlan);
	const list = useRef<FlatList<Guest>>(null);

	function search(typed: string): void {
		list.current?.scrollToOffset({ offset: 0, animated: false });
		setQuery(typed);
	}

	const nothing = (
		<AppText size="title" tone="dim">
			{guests.length === 0 ? t("guests.empty") : t("guests.noMatch", { query: query.trim() })}
		</AppText>
	);
	return (
		<>
			{guests.length > 0 && (
				<View style={styles.search}>
					<TextField
						label={t("guests.search")}
						labelUnseen
						placeholder={t("guests.search")}
						inputMode="search"
						autoComplete="off"
						value={query}
						onChangeText={search}
						accessory={query ? undefined : <Icon name="search" />}
					/>
				</View>
			)}
			<RowList
				ref={list}
				data={found}
				// A search refills the rows that are there, since a new swipeable row is slow to make.
				keyExtractor={(_guest, place) => guests[place]!.id}
				initialNumToRender={8}
				windowSize={3}
				keyboardShouldPersistTaps="handled"
				ListEmptyComponent={
					<View style={styles.empty}>{loaded ? nothing : <WaitingForSync />}</View>
				}
				renderItem={({ item }) => (
					<PastGuestRow
						guest={item}
						mobile={shownMobile(item, guests)}
						todaysPass={todaysPasses.get(item.id)}
						editing={editing}
						picking={picking}
						onSend={send}
					/>
				)}
			/>
			{!picking && <SendAgainOffline style={styles.status} />}
			<UndoBars />
		</>
	);
}

const styles = StyleSheet.create({
	search: { paddingHorizontal: MARGIN, paddingBottom: 10 },
	empty: { paddingHorizontal: MARGIN, paddingTop: 16 },
	status: { flexShrink: 0, paddingHorizontal: MARGIN, paddingVertical: 8 },
});
