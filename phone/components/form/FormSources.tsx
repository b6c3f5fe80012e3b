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
import { keepPasses, usePass } from "@/stores/passes/passes";
import { PassFormScreen } from "./PassFormScreen";

interface Props {
	title: string;
	id: string;
}

export function GuestForm({ title, id }: Props): ReactNode {
	const loaded = useGuestStore(({ guests }) => guests !== null);
	if (!loaded) {
		return (
			<Screen title={title} back>
				<WaitingForSync />
			</Screen>
		);
	}
	const guest = savedGuest(id);
	return <PassFormScreen title={title} start={guest ? formForGuest(guest) : BLANK_FORM} />;
}

export function FormFromPass({
	title,
	id,
	formFor,
}: Props & { formFor(pass: Pass): Form }): ReactNode {
	const pass = usePass(id);
	return pass ? <PassFormScreen title={title} start={formFor(pass)} /> : <MissingPass id={id} />;
}

export function ChangeForm({ title, id }: Props): ReactNode {
	const { locale } = useWording();
	const status = usePass(id)?.status;
	if (!status || isOpen(status))
		return <FormFromPass title={title} id={id} formFor={formForChange} />;
	return (
		<Screen title={title} back>
			<AppText size="title">
				{problemMessage(isProblemCode(status) ? status : "forbidden", locale)}
			</AppText>
		</Screen>
	);
}

export function PartyForm({
	title,
	id,
	formFor,
}: Props & { formFor(party: Party): Form }): ReactNode {
	const [party, setParty] = useState<Party | null>(null);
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
	useEffect(load, [load]);

	if (party) return <PassFormScreen title={title} start={formFor(party)} />;
	return (
		<Screen title={title} back>
			<Waiting failure={problem?.code ?? null} onRetry={load} />
		</Screen>
	);
}
