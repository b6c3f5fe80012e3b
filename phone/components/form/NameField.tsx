import {
	fieldMessage,
	guestsInOneLine,
	hasLineBreak,
	isOpen,
	type ListedGuest,
	MOST_PARTY_GUESTS,
	nameKey,
	overlaps,
	readGuestList,
	readMobile,
} from "@guest-pass/rules";
import { type ReactNode, useState } from "react";
import { Platform, View } from "react-native";
import type { Pass } from "@/api/replies";
import { Button } from "@/components/ui/Button";
import { TextField } from "@/components/ui/TextField";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { pasteGuests, pickGuest, typeName } from "@/stores/draft/edits";
import type { FormView } from "@/stores/draft/view";
import { usePassStore } from "@/stores/passes/passes";
import { ErrorAnchor } from "./ErrorAnchor";
import { Suggestions } from "./Suggestions";

/** More characters than this at once are pasted, not typed. */
const LONGEST_KEYSTROKE = 7;

/** Says so if the guest on this line already has a pass on the form's dates. */
function useOverlapWarning(view: FormView, line: number): string | undefined {
	const { t, dates } = useWording();
	const { guestName, guestMobile, saved } = view.guests[line]!;
	const name = nameKey(guestName);
	if (!name) return undefined;
	function isTheirs(pass: Pass): boolean {
		if (saved) return pass.guestId === saved.id;
		if (nameKey(pass.guestName) !== name) return false;
		const mobile = readMobile(guestMobile, view.policy.country);
		return !mobile || !pass.guestMobile || mobile === pass.guestMobile;
	}
	// The form is drawn again whenever the passes change.
	const held = usePassStore
		.getState()
		.passes.find(
			(pass) =>
				isOpen(pass.status) &&
				overlaps(pass, view) &&
				isTheirs(pass) &&
				(view.list || !view.passes.includes(pass)),
		);
	return held && t("form.alreadyHasPass", { name: held.guestName, dates: dates(held) });
}

/** The guests in what has just been pasted, or null if the text is only a name. */
function pastedGuests(text: string, before: string): ListedGuest[] | null {
	if (hasLineBreak(text) || text.includes("\t")) return readGuestList(text);
	if (text.length - before.length <= LONGEST_KEYSTROKE || guestsInOneLine(text).length > 0)
		return null;
	const guests = readGuestList(text);
	return guests[0]?.guestMobile ? guests : null;
}

interface Props {
	form: PassForm;
	line: number;
	aside?: ReactNode;
	onReturn(): void;
}

export function NameField({ form, line, aside, onReturn }: Props): ReactNode {
	const { t, locale } = useWording();
	const { view } = form;
	const { guestName } = view.guests[line]!;
	const field = `guests.${line}.guestName`;
	const { ref, error } = form.bind(field);
	const correcting = view.target.kind === "change";
	// Suggestions answer typing. A name that was filled in needs none.
	const [typed, setTyped] = useState("");
	const [refusedPaste, setRefusedPaste] = useState<string | null>(null);
	// A multi-line input would open with its caret before the name, where a correction rarely is.
	const [caret, setCaret] = useState<number | null>(guestName.length);
	const overlap = useOverlapWarning(view, line);
	const { plan } = form.submission;
	const nameWaits = plan?.pendingChange && plan.pendingChange.guestName !== plan.terms.guestName;
	const inOneLine = view.takesList ? guestsInOneLine(guestName) : [];

	function refusalOf(count: number): string | null {
		if (!view.takesList) return count > 1 ? t("form.oneName") : null;
		if (view.guests.length - 1 + count <= MOST_PARTY_GUESTS) return null;
		return fieldMessage({ code: "party_too_large", limit: MOST_PARTY_GUESTS }, locale);
	}

	function paste(guests: ListedGuest[]): void {
		const refusal = refusalOf(guests.length);
		setRefusedPaste(refusal);
		if (refusal) return;
		form.edit(pasteGuests(line, guests));
		if (guests.length > 1) form.setOpenLine(null);
	}

	function changeText(text: string): void {
		// A browser gives Return as a line break, where a phone submits.
		if (text !== guestName && text.replace("\n", "") === guestName) return onReturn();
		const guests = pastedGuests(text, guestName);
		if (guests) return paste(guests);
		setRefusedPaste(null);
		setTyped(text);
		form.edit(typeName(line, text));
	}

	return (
		<View>
			<ErrorAnchor form={form} field={field}>
				<TextField
					ref={ref}
					label={t("form.name")}
					placeholder={t("form.nameExample")}
					aside={aside}
					error={refusedPaste ?? error}
					hint={nameWaits ? t("form.nameNeedsApproval") : overlap}
					hintTone="pending"
					autoFocus
					selection={caret ? { start: caret, end: caret } : undefined}
					onFocus={() => setCaret(null)}
					autoCapitalize="words"
					autoComplete="off"
					// A single-line input would drop the line breaks of a pasted list.
					multiline
					numberOfLines={Platform.select({ web: 1 })}
					submitBehavior="submit"
					enterKeyHint={view.list ? "next" : "send"}
					editable={!form.locked}
					value={guestName}
					onChangeText={changeText}
					onSubmitEditing={onReturn}
				/>
			</ErrorAnchor>
			{inOneLine.length > 0 && (
				<Button
					look="link"
					label={t("form.split", { count: inOneLine.length })}
					disabled={form.locked}
					onPress={() => paste(inOneLine)}
				/>
			)}
			{!correcting && !form.locked && typed === guestName && typed.trim() !== "" && (
				<Suggestions
					typed={typed}
					onPick={(guest) => {
						setTyped("");
						form.edit(pickGuest(guest, line));
					}}
				/>
			)}
		</View>
	);
}
