import { formatPhoneNumber, isOpen, maskPhoneNumber } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { dial } from "@/device/dialer";
import { openForm } from "@/hooks/navigation";
import { useCallSecurity } from "@/hooks/useCallSecurity";
import type { Sharing } from "@/hooks/useSharing";
import { useWording } from "@/i18n/wording";
import { serverIsCurrent } from "@/stores/draft/view";
import { useAccount } from "@/stores/session/account";
import { useAppState } from "@/stores/session/app-state";
import type { ShownPass } from "./PassFacts";

/** The office decides a pending pass. Where it has set no number, security is who is left to ask. */
function CallButton(): ReactNode {
	const { t } = useWording();
	const security = useCallSecurity();
	const office = useAccount(({ me }) => me?.community.officePhone);
	const [dialled, setDialled] = useState(true);
	const officeNotice =
		office && !dialled ? t("pass.noDialer", { number: formatPhoneNumber(office) }) : null;

	return (
		<>
			<Alert tone="text" message={office ? officeNotice : security.notice} />
			<Button
				label={t(office ? "pass.callOffice" : "security.call")}
				onPress={office ? async () => setDialled(await dial(office)) : security.call}
			/>
		</>
	);
}

export function PassActions({
	pass,
	status,
	sharing,
}: ShownPass & { sharing: Sharing }): ReactNode {
	const { t } = useWording();
	const offline = useAppState(({ online }) => !online);
	const canChange = useAccount(serverIsCurrent);
	const { id, partyId } = pass;

	if (status === "unknown") return null;
	if (!isOpen(status)) {
		return (
			<Button
				label={t("pass.sameGuest")}
				disabled={offline}
				onPress={() => openForm({ purpose: "sameGuest", id })}
			/>
		);
	}
	return (
		<View>
			{status === "ready" ? (
				<Button label={t("pass.share")} busy={sharing.busy} onPress={sharing.share} />
			) : (
				<CallButton />
			)}
			{status === "ready" && sharing.textsTo && pass.textStatus === "none" && (
				<AppText tone="dim">
					{t("form.textsGoTo", { number: maskPhoneNumber(sharing.textsTo) })}
				</AppText>
			)}
			{canChange && (
				<Button
					label={t("pass.change")}
					disabled={offline}
					onPress={() => openForm({ purpose: "change", id })}
				/>
			)}
			<Button
				label={t(partyId ? "pass.addToParty" : "pass.sameDates")}
				disabled={offline}
				onPress={() =>
					openForm(partyId ? { purpose: "addGuests", id: partyId } : { purpose: "sameDates", id })
				}
			/>
			<Button
				label={t("pass.cancel")}
				disabled={offline}
				onPress={() => router.navigate({ pathname: "/cancel/[id]", params: { id } })}
			/>
			{offline && <AppText tone="dim">{t("pass.offline")}</AppText>}
		</View>
	);
}
