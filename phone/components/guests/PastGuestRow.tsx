import type { Guest } from "@guest-pass/rules";
import { router } from "expo-router";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import type { Pass } from "@/api/replies";
import { StatusChip } from "@/components/pass/StatusChip";
import { AppText } from "@/components/ui/AppText";
import { Button, IconButton } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { openPass } from "@/hooks/navigation";
import { inviteGuest } from "@/hooks/useSendAgain";
import { useWording } from "@/i18n/wording";
import { serverIsCurrent } from "@/stores/draft/view";
import { deleteGuest } from "@/stores/guests/deletion";
import { useAppState } from "@/stores/session/app-state";
import { GuestLine } from "./GuestLine";
import { guestLabel, type GuestRowProps, SendAgainButton, useGuestDetails } from "./SendAgain";
import { SwipeToDelete } from "./SwipeToDelete";

interface Props extends GuestRowProps {
	todaysPass: Pass | undefined;
	/** Edit and Delete take the place of Send again. */
	editing: boolean;
	/** The list only lends a guest to a form, so it offers no Send again. */
	picking: boolean;
}

function openEditor({ id }: Guest): void {
	router.navigate({ pathname: "/guest/[id]", params: { id } });
}

export const PastGuestRow = memo(function PastGuestRow({
	editing,
	picking,
	todaysPass,
	...row
}: Props): ReactNode {
	const { guest, mobile } = row;
	const { t } = useWording();
	const details = useGuestDetails(guest, mobile);
	const online = useAppState((app) => app.online);
	const label = guestLabel(row);
	const editable = editing && serverIsCurrent();

	return (
		<SwipeToDelete guest={guest}>
			{(swiping) => (
				<>
					<GuestLine
						guest={guest}
						details={details}
						onPress={() => swiping || (editable ? openEditor : inviteGuest)(guest)}
					>
						{editing ? (
							<View style={styles.beside}>
								{editable && (
									<IconButton
										icon="edit"
										label={t("guests.editGuest", { guest: label })}
										onPress={() => swiping || openEditor(guest)}
										style={styles.centred}
									/>
								)}
								<Button
									look="outline"
									tone="error"
									label={t("guests.delete")}
									aria-label={t("guests.deleteGuest", { guest: label })}
									disabled={!online}
									onPress={() => swiping || deleteGuest(guest)}
								/>
							</View>
						) : (
							!picking && <SendAgainButton {...row} onSend={() => swiping || row.onSend(guest)} />
						)}
					</GuestLine>
					{todaysPass && (
						<Touchable
							aria-label={t("guests.passToday", {
								guest: label,
								status: t(`status.${todaysPass.status}`),
							})}
							onPress={() => swiping || openPass(todaysPass.id)}
							style={[styles.beside, styles.pass]}
						>
							<StatusChip status={todaysPass.status} />
							<AppText>{t("guests.hasPass")}</AppText>
						</Touchable>
					)}
				</>
			)}
		</SwipeToDelete>
	);
});

const styles = StyleSheet.create({
	beside: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: 8 },
	centred: { alignItems: "center" },
	pass: {
		alignSelf: "flex-start",
		alignContent: "center",
		justifyContent: "flex-start",
		marginBottom: -10,
	},
});
