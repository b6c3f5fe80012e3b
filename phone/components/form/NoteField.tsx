import { cleanNote, countCodePoints, NOTE_LENGTH } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { TextField } from "@/components/ui/TextField";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { typeNote } from "@/stores/draft/edits";
import { ErrorAnchor } from "./ErrorAnchor";

const COUNTED_FROM = 160;

export function NoteField({ form }: { form: PassForm }): ReactNode {
	const { t } = useWording();
	const { note } = form.view;
	const length = countCodePoints(cleanNote(note));

	return (
		<ErrorAnchor form={form} field="note">
			<TextField
				{...form.bind("note")}
				label={t("form.note")}
				placeholder={t("form.noteReaders")}
				hint={note !== "" && t("form.noteReaders")}
				multiline
				autoCorrect
				editable={!form.locked}
				value={note}
				onChangeText={(text) => form.edit(typeNote(text))}
			/>
			{length >= COUNTED_FROM && (
				<AppText tone={length > NOTE_LENGTH.max ? "error" : "dim"}>
					{t("form.noteLength", { length, limit: NOTE_LENGTH.max })}
				</AppText>
			)}
		</ErrorAnchor>
	);
}
