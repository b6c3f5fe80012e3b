import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { GuestEditor } from "@/components/guests/GuestEditor";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { WaitingForSync } from "@/components/ui/Waiting";
import { useGuests } from "@/hooks/useGuests";
import { useWording } from "@/i18n/wording";
import { useGuestStore } from "@/stores/guests/guests";

export default function EditGuest(): ReactNode {
	const { t } = useWording();
	const { id } = useLocalSearchParams<{ id: string }>();
	const guest = useGuests().find((saved) => saved.id === id);
	const loaded = useGuestStore((store) => store.guests !== null);

	if (guest) return <GuestEditor key={id} guest={guest} />;
	return (
		<Screen title={t("guestEditor.title")} back>
			{loaded ? (
				<AppText size="title" tone="dim">
					{t("guests.gone")}
				</AppText>
			) : (
				<WaitingForSync />
			)}
		</Screen>
	);
}
