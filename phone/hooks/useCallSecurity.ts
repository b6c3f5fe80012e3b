import { formatPhoneNumber } from "@guest-pass/rules";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { dial } from "@/device/dialer";
import { refreshAccount, useAccount } from "@/stores/session/account";
import { useWording } from "@/i18n/wording";

export function useCallSecurity(): { call(): Promise<void>; notice: string | null } {
	const { t } = useWording();
	const community = useAccount(({ me }) => me?.community);
	const number = community?.securityPhone;
	const [failure, setFailure] = useState<"noNumber" | "noDialer" | null>(null);
	useFocusEffect(useCallback(() => () => setFailure(null), []));

	async function call(): Promise<void> {
		if (number) return setFailure((await dial(number)) ? null : "noDialer");
		setFailure("noNumber");
		// The office may have set one since the phone last asked.
		await refreshAccount().catch(() => {});
	}

	if (failure === "noNumber" && community && !number)
		return { call, notice: t("security.noNumber") };
	if (failure !== "noDialer" || !number) return { call, notice: null };
	return { call, notice: t("security.noDialer", { number: formatPhoneNumber(number) }) };
}
