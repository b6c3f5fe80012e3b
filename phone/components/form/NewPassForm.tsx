import type { Community } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { TextField } from "@/components/ui/TextField";
import { usePassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { editDraft } from "@/stores/draft/draft";
import { useAppState } from "@/stores/session/app-state";
import { DateFields } from "./DateFields";
import { MobileField } from "./MobileField";
import { NameField } from "./NameField";
import { TypeField } from "./TypeField";

function editNote(note: string): void {
	editDraft({ note });
}

export function NewPassForm({ community }: { community: Community }): ReactNode {
	const { t } = useWording();
	const form = usePassForm(community);
	const online = useAppState((presence) => presence.online);

	const footer = (
		<>
			<Alert tone="dim" message={online ? null : t("form.offline")} />
			<Submit
				label={t("form.send")}
				refusal={online ? form.refusal : null}
				busy={form.sending}
				disabled={!online}
				onPress={form.send}
			/>
		</>
	);
	const clear = form.draft.passTypeId !== null && (
		<Button look="corner" label={t("form.clear")} disabled={form.sending} onPress={form.clear} />
	);

	return (
		<Screen title={t("tabs.newPass")} back action={clear} footer={footer}>
			<NameField form={form} />
			<TypeField {...form.bind("passTypeId")} passType={form.passType} />
			<DateFields form={form} />
			<MobileField form={form} />
			<TextField
				{...form.bind("note")}
				label={t("form.note")}
				multiline
				autoCorrect
				value={form.draft.note}
				onChangeText={editNote}
			/>
		</Screen>
	);
}
