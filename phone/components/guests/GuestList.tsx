import { type ReactNode, useMemo, useState } from "react";
import { FlatList, StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { TextField } from "@/components/ui/TextField";
import { MARGIN } from "@/components/ui/theme";
import { WaitingForSync } from "@/components/ui/Waiting";
import { Words } from "@/components/ui/Words";
import { View } from "@/device/elements";
import { SwipeArea } from "@/device/Swipeable";
import { useGuestIdsWithPassToday, useGuests } from "@/hooks/useGuests";
import { useSendAgain } from "@/hooks/useSendAgain";
import { useWording } from "@/hooks/useWording";
import { searchGuests, shownMobile } from "@/stores/guest-lists";
import { useGuestBook } from "@/stores/guests";
import { DeletionStatus } from "./DeletionStatus";
import { PastGuestRow } from "./PastGuestRow";
import { SendAgainStatus } from "./SendAgain";

export function GuestList({ editing }: { editing: boolean }): ReactNode {
	const { t } = useWording();
	const guests = useGuests();
	const loaded = useGuestBook((book) => book.guests !== null);
	const withPass = useGuestIdsWithPassToday();
	const send = useSendAgain();
	const [query, setQuery] = useState("");
	const found = useMemo(() => searchGuests(guests, query), [guests, query]);

	const nothing = (
		<Words size="title" tone="dim">
			{guests.length === 0 ? t("guests.empty") : t("guests.noMatch", { query: query.trim() })}
		</Words>
	);
	return (
		<SwipeArea style={styles.fill}>
			{guests.length > 0 && (
				<View style={styles.search}>
					<TextField
						label={t("guests.search")}
						labelUnseen
						placeholder={t("guests.search")}
						inputMode="search"
						autoComplete="off"
						value={query}
						onChangeText={setQuery}
						accessory={query ? undefined : <Icon name="search" />}
					/>
				</View>
			)}
			<FlatList
				// A new search starts at the top, and draws one screenful before the rest.
				key={query}
				data={found}
				keyExtractor={({ id }) => id}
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
						hasPassToday={withPass.has(item.id)}
						editing={editing}
						onSend={send}
					/>
				)}
			/>
			<SendAgainStatus style={styles.status} />
			<DeletionStatus />
		</SwipeArea>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	search: { paddingHorizontal: MARGIN, paddingBottom: 10 },
	empty: { paddingHorizontal: MARGIN, paddingTop: 16 },
	status: { flexShrink: 0, paddingHorizontal: MARGIN, paddingVertical: 8 },
});
