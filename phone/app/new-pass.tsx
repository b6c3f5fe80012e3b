import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ChangeForm, FormFromPass, GuestForm, PartyForm } from "@/components/form/FormSources";
import { PassFormScreen } from "@/components/form/PassFormScreen";
import { AppText } from "@/components/ui/AppText";
import { Screen } from "@/components/ui/Screen";
import { WaitingForSync } from "@/components/ui/Waiting";
import type { FormPurpose } from "@/hooks/navigation";
import { useWording } from "@/i18n/wording";
import {
	formForAddedGuests,
	formForPartyChange,
	formForSameDates,
	formForSameGuest,
} from "@/stores/draft/sources";
import { useAccount } from "@/stores/session/account";

export default function NewPass(): ReactNode {
	const { t } = useWording();
	const { purpose, id = "" } = useLocalSearchParams<Partial<FormPurpose>>();
	const loaded = useAccount(({ me }) => me !== null);
	const hasTypes = useAccount(({ passTypes }) => passTypes.length > 0);
	const title = t("tabs.newPass");
	const key = `${purpose} ${id}`;
	const source = { id, formKey: key };

	if (loaded && purpose === "change")
		return <ChangeForm key={key} {...source} title={t("form.changePass")} />;
	if (loaded && purpose === "changeParty") {
		return (
			<PartyForm key={key} {...source} title={t("form.changeParty")} formFor={formForPartyChange} />
		);
	}
	if (!loaded || !hasTypes) {
		return (
			<Screen title={title} back>
				{loaded ? <AppText size="title">{t("form.noTypes")}</AppText> : <WaitingForSync />}
			</Screen>
		);
	}

	switch (purpose) {
		case "guest":
			return <GuestForm key={key} {...source} title={title} />;
		case "sameGuest":
			return <FormFromPass key={key} {...source} title={title} formFor={formForSameGuest} />;
		case "sameDates":
			return <FormFromPass key={key} {...source} title={title} formFor={formForSameDates} />;
		case "addGuests":
			return (
				<PartyForm key={key} {...source} title={t("form.addGuests")} formFor={formForAddedGuests} />
			);
		default:
			return <PassFormScreen title={title} />;
	}
}
