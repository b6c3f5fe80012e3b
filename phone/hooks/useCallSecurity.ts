import { formatPhoneNumber, problemMessage, type ProblemCode } from "@guest-pass/rules";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { toProblem } from "@/api/problem";
import { dial } from "@/device/dialer";
import { useWording } from "@/i18n/wording";
import { refreshAccount, useAccount } from "@/stores/session/account";
import { useIsInFront } from "./navigation";

type Failure = "noNumber" | "noDialer" | ProblemCode;

const securityNumber = (): string | null | undefined =>
	useAccount.getState().me?.community.securityPhone;

export function useCallSecurity(): { call(): Promise<void>; notice: string | null } {
	const { t, locale } = useWording();
	const isInFront = useIsInFront();
	const community = useAccount(({ me }) => me?.community);
	const [failure, setFailure] = useState<Failure | null>(null);
	useFocusEffect(useCallback(() => () => setFailure(null), []));

	async function call(): Promise<void> {
		if (!securityNumber()) {
			setFailure("noNumber");
			// The office may have set one a moment ago, and then this tap must dial it.
			await refreshAccount().catch((error) => setFailure(toProblem(error).code));
		}
		const number = securityNumber();
		if (number && isInFront()) setFailure((await dial(number)) ? null : "noDialer");
	}

	function notice(): string | null {
		const number = community?.securityPhone;
		if (!failure) return null;
		if (failure === "noDialer")
			return number ? t("security.noDialer", { number: formatPhoneNumber(number) }) : null;
		if (community) return number ? null : t("security.noNumber");
		return failure === "noNumber" ? null : problemMessage(failure, locale);
	}

	return { call, notice: notice() };
}
