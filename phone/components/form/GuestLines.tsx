import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { removeLine } from "@/stores/draft/edits";
import { useTheme } from "@/theme/context";
import { ErrorAnchor } from "./ErrorAnchor";
import { addGuest, GuestLinks } from "./GuestLinks";
import { MobileField, useMobileWarnings } from "./MobileField";
import { NameField } from "./NameField";

interface LineProps {
	form: PassForm;
	line: number;
}

function RemoveButton({ form, line }: LineProps): ReactNode {
	const { t } = useWording();
	const { openLine } = form;
	function remove(): void {
		form.edit(removeLine(line));
		if (openLine !== null && openLine >= line)
			form.setOpenLine(openLine > line ? openLine - 1 : null);
	}
	return (
		<IconButton
			icon="remove-circle-outline"
			label={t("form.removeLine", { name: form.view.guests[line]!.guestName || t("form.noName") })}
			disabled={form.locked}
			onPress={remove}
		/>
	);
}

/** A guest as plain text, so that a long list stays quick to draw and to read. */
function ClosedLine({ form, line }: LineProps): ReactNode {
	const { t } = useWording();
	const { guestName, mobileText } = form.view.guests[line]!;
	const { cramped } = useTheme();
	const name = guestName || t("form.noName");
	const warnings = useMobileWarnings(form.view, line);
	const error =
		form.bind(`guests.${line}.guestName`).error ?? form.bind(`guests.${line}.guestMobile`).error;

	return (
		<View style={styles.line}>
			<Touchable
				aria-label={[t("form.editLine", { name }), mobileText, error, ...warnings]
					.filter(Boolean)
					.join(", ")}
				disabled={form.locked}
				onPress={() => form.setOpenLine(line)}
				style={styles.words}
			>
				<AppText size={cramped ? "body" : "title"} tone={guestName ? "text" : "dim"}>
					{name}
				</AppText>
				{mobileText !== "" && <AppText tone="dim">{mobileText}</AppText>}
				{error && <AppText tone="error">{error}</AppText>}
				{warnings.map((warning) => (
					<AppText key={warning} tone="pending">
						{warning}
					</AppText>
				))}
			</Touchable>
			<RemoveButton form={form} line={line} />
		</View>
	);
}

/** The guests of a party. One line at a time is open for typing. */
export function GuestLines({ form }: { form: PassForm }): ReactNode {
	const { t } = useWording();
	const { guests } = form.view;
	const count = guests.filter(({ blank }) => !blank).length;

	return (
		<View>
			<ErrorAnchor form={form} field="guests">
				<AppText tone="dim">
					{count > 0 ? t("form.guestCount", { count }) : t("form.pasteHint")}
				</AppText>
				<Alert message={form.bind("guests").error} />
			</ErrorAnchor>
			{guests.map((guest, line) =>
				line === form.openLine ? (
					<View key={line} style={styles.open}>
						<NameField
							form={form}
							line={line}
							aside={!guest.blank && <RemoveButton form={form} line={line} />}
							onReturn={() => addGuest(form)}
						/>
						<MobileField form={form} line={line} />
					</View>
				) : (
					!guest.blank && <ClosedLine key={line} form={form} line={line} />
				),
			)}
			<GuestLinks form={form} />
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	words: { flex: 1, paddingVertical: 6 },
	open: { gap: 20, paddingVertical: 12 },
});
