import { isOpen, nameKey } from "@guest-pass/rules";
import { memo, type ReactNode, useCallback } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { IconButton } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { removeLine } from "@/stores/draft/edits";
import type { GuestView } from "@/stores/draft/view";
import { useTheme } from "@/theme/context";
import { ErrorAnchor } from "./ErrorAnchor";
import { addGuest, GuestLinks } from "./GuestLinks";
import { MobileField, useMobileWarnings } from "./MobileField";
import { NameField } from "./NameField";

interface LineProps extends GuestView {
	line: number;
	locked: boolean;
	onRemove(line: number): void;
}

function RemoveButton({ guestName, line, locked, onRemove }: LineProps): ReactNode {
	const { t } = useWording();
	return (
		<IconButton
			icon="remove-circle-outline"
			label={t("form.removeLine", { name: guestName || t("form.noName") })}
			disabled={locked}
			onPress={() => onRemove(line)}
		/>
	);
}

interface ClosedLineProps extends LineProps {
	country: string;
	error: string | undefined;
	/** The party already has a guest of this name. */
	hasNamesake: boolean;
	onOpen(line: number): void;
}

/** A guest as plain text. Typing on another line does not draw it again. */
const ClosedLine = memo(function ClosedLine(props: ClosedLineProps): ReactNode {
	const { guestName, mobileText, line, locked, country, error, onOpen } = props;
	const { t } = useWording();
	const { cramped } = useTheme();
	const name = guestName || t("form.noName");
	const warnings = [
		...useMobileWarnings(props, country),
		...(props.hasNamesake && !error ? [t("form.namesakeInParty")] : []),
	];

	return (
		<View style={styles.line}>
			<Touchable
				aria-label={[t("form.editLine", { name }), mobileText, error, ...warnings]
					.filter(Boolean)
					.join(", ")}
				disabled={locked}
				onPress={() => onOpen(line)}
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
			<RemoveButton {...props} />
		</View>
	);
});

/** The guests of a party. One line at a time is open for typing. */
export function GuestLines({ form }: { form: PassForm }): ReactNode {
	const { t } = useWording();
	const { view, locked, openLine, setOpenLine, edit, bind } = form;
	const count = view.guests.filter(({ blank }) => !blank).length;
	const invited = new Set(
		view.passes.filter(({ status }) => isOpen(status)).map(({ guestName }) => nameKey(guestName)),
	);
	const onRemove = useCallback(
		(line: number) => {
			edit(removeLine(line));
			setOpenLine(null);
		},
		[edit, setOpenLine],
	);

	function renderLine(guest: GuestView, line: number): ReactNode {
		const props = { ...guest, line, locked, onRemove };
		if (line === openLine) {
			return (
				<View key={line} style={styles.open}>
					<NameField
						form={form}
						line={line}
						aside={!guest.blank && <RemoveButton {...props} />}
						onReturn={() => addGuest(form)}
					/>
					<MobileField form={form} line={line} />
				</View>
			);
		}
		if (guest.blank) return null;
		const error =
			bind(`guests.${line}.guestName`).error ?? bind(`guests.${line}.guestMobile`).error;
		return (
			<ClosedLine
				key={line}
				{...props}
				country={view.policy.country}
				error={error}
				hasNamesake={invited.has(nameKey(guest.guestName))}
				onOpen={setOpenLine}
			/>
		);
	}

	return (
		<View>
			<ErrorAnchor form={form} field="guests">
				<AppText tone="dim">
					{count > 0 ? t("form.guestCount", { count }) : t("form.pasteHint")}
				</AppText>
				<Alert message={bind("guests").error} />
			</ErrorAnchor>
			{view.guests.map(renderLine)}
			<GuestLinks form={form} />
		</View>
	);
}

const styles = StyleSheet.create({
	line: { flexDirection: "row", alignItems: "center" },
	words: { flex: 1, paddingVertical: 6 },
	open: { gap: 20, paddingVertical: 12 },
});
