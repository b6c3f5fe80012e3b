// Each of these finds what a form starts from, and shows the form once it has it.
import { isOpen, isProblemCode, problemMessage } from "@guest-pass/rules";
import { type ReactNode, useCallback, useEffect, useState } from "react";
import { fetchParty } from "@/api/passes";
import type { Party, Pass } from "@/api/replies";
import { MissingPass } from "@/components/pass/MissingPass";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { Waiting, WaitingForSync } from "@/components/ui/Waiting";
import { useAction } from "@/hooks/useAction";
import { useWording } from "@/i18n/wording";
import { BLANK_FORM, type Form } from "@/stores/draft/form";
import { formForChange, formForGuest } from "@/stores/draft/sources";
import { savedGuest } from "@/stores/draft/view";
import { useGuestStore } from "@/stores/guests/guests";
import { keepPasses, unchangedParty, usePass } from "@/stores/passes/passes";
import { PassFormScreen } from "./PassFormScreen";

interface Props {
	title: string;
	id: string;
	/** Names the purpose and the id together. */
	formKey: string;
}

function StartedForm({ title, formKey, start }: Props & { start: Form }): ReactNode {
	return <PassFormScreen title={title} source={{ key: formKey, start }} />;
}

export function GuestForm(props: Props): ReactNode {
	const { title, id } = props;
	const loaded = useGuestStore(({ guests }) => guests !== null);
	if (!loaded) {
		return (
			<Screen title={title} back>
				<WaitingForSync />
			</Screen>
		);
	}
	const guest = savedGuest(id);
	return <StartedForm {...props} start={guest ? formForGuest(guest) : BLANK_FORM} />;
}

export function FormFromPass({
	formFor,
	...props
}: Props & { formFor(pass: Pass): Form }): ReactNode {
	const { id } = props;
	const pass = usePass(id);
	return pass ? <StartedForm {...props} start={formFor(pass)} /> : <MissingPass id={id} />;
}

export function ChangeForm(props: Props): ReactNode {
	const { title, id } = props;
	const { locale } = useWording();
	const status = usePass(id)?.status;
	if (!status || isOpen(status)) return <FormFromPass {...props} formFor={formForChange} />;
	return (
		<Screen title={title} back>
			<AppText size="title">
				{problemMessage(isProblemCode(status) ? status : "forbidden", locale)}
			</AppText>
		</Screen>
	);
}

export function PartyForm({
	formFor,
	...props
}: Props & { formFor(party: Party): Form }): ReactNode {
	const { title, id } = props;
	const [party, setParty] = useState(() => unchangedParty(id));
	const { problem, run } = useAction();
	const load = useCallback(
		() =>
			run(async () => {
				const fetched = await fetchParty(id);
				keepPasses(fetched.passes);
				setParty(fetched);
			}),
		[id, run],
	);
	useEffect(() => {
		if (!party) load();
	}, [party, load]);

	if (party) return <StartedForm {...props} start={formFor(party)} />;
	return (
		<Screen title={title} back>
			<Waiting failure={problem?.code ?? null} onRetry={load} />
		</Screen>
	);
}
