import { type ReactNode, useState } from "react";
import { GuestList } from "@/components/guests/GuestList";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useGuests } from "@/hooks/useGuests";
import { useWording } from "@/i18n/wording";

export default function PastGuests(): ReactNode {
	const { t } = useWording();
	const [editing, setEditing] = useState(false);
	const action = useGuests().length > 0 && (
		<Button
			look="corner"
			label={t(editing ? "common.done" : "guests.edit")}
			onPress={() => setEditing(!editing)}
		/>
	);

	return (
		<Screen title={t("guests.title")} back action={action} list>
			<GuestList editing={editing} />
		</Screen>
	);
}
