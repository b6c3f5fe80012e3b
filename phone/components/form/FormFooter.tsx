import { useIsFocused } from "expo-router";
import type { TFunction } from "i18next";
import { type ReactNode, useEffect } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import type { Pass } from "@/api/replies";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { showSent } from "@/hooks/navigation";
import type { PassForm } from "@/hooks/usePassForm";
import { useTextsLeft } from "@/hooks/useTextsLeft";
import { useWording } from "@/i18n/wording";
import { acknowledgeResults } from "@/stores/actions/record";
import { isFor, madePassOf, separated } from "@/stores/draft/landed";
import { serverIsCurrent } from "@/stores/draft/view";
import { useAppState } from "@/stores/session/app-state";

/** Tells of an earlier try that went through, and of what Send now does. */
function EarlierTry({ form, made }: { form: PassForm; made: Pass }): ReactNode {
	const { t } = useWording();
	const { id: passId, partyId } = made;
	const { kind } = form.view.target;
	const inFront = useIsFocused();
	useEffect(() => {
		if (inFront) acknowledgeResults(passId);
	});

	return (
		<View>
			<Alert
				tone="text"
				message={t(`form.wentThrough.${serverIsCurrent() ? kind : "final"}`, {
					name: made.guestName,
				})}
			/>
			<View style={styles.links}>
				<Button
					look="link"
					label={t("outcome.open")}
					onPress={() => showSent({ passId, partyId })}
				/>
				{kind === "change" && (
					<Button look="link" label={t("form.secondPass")} onPress={() => form.edit(separated)} />
				)}
			</View>
		</View>
	);
}

function sendLabel({ view, fields, submission }: PassForm, t: TFunction): string {
	const { target, guests, passes } = view;
	if (target.kind === "new" || target.kind === "addGuests") {
		const count = guests.filter(({ blank }) => !blank).length;
		return count > 1 ? t("form.sendMany", { count }) : t("form.send");
	}
	if (!serverIsCurrent()) return t("common.done");
	if (!fields.madePassId) return t(submission.plan?.newCode ? "form.saveWithNewCode" : "form.save");
	const renames = target.kind === "change" && !isFor(passes[0]!, guests[0]!);
	return renames ? t("form.changeTheirs", { name: passes[0]!.guestName }) : t("form.send");
}

/** The button that sends the form, under whatever the resident should know before pressing it. */
export function FormFooter({ form, isDraft }: { form: PassForm; isDraft: boolean }): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	const { view, sending } = form;
	const wentThrough = view.lapsed || sending ? undefined : madePassOf(form.fields);

	const texts = view.guests.filter(({ guestMobile }) => guestMobile.trim() !== "").length;
	const textsLeft = useTextsLeft(view.list && view.textRequested && online);
	const untexted = textsLeft === null ? 0 : texts - textsLeft;
	const maxHeight = useWindowDimensions().height / 4;

	return (
		<>
			{(wentThrough || untexted > 0 || !online) && (
				// With very large text these would otherwise leave no room for the fields.
				<ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" style={{ maxHeight }}>
					{wentThrough && <EarlierTry form={form} made={wentThrough} />}
					{untexted > 0 && (
						<Alert tone="pending" message={t("form.textLimit", { count: untexted })} />
					)}
					{!online && (
						<Alert tone="dim" message={t(isDraft ? "form.offline" : "form.needsConnection")} />
					)}
				</ScrollView>
			)}
			<Button
				look="solid"
				label={sendLabel(form, t)}
				busy={sending}
				disabled={!online}
				onPress={form.send}
			/>
		</>
	);
}

const styles = StyleSheet.create({
	links: { flexDirection: "row", flexWrap: "wrap", columnGap: 20 },
});
