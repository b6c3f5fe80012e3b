import { guestText, type Pass, problemMessage } from "@guest-pass/rules";
import { useState } from "react";
import { toProblem } from "@/api/problem";
import { shareMessage } from "@/device/share-sheet";
import { useAccount } from "@/stores/session/account";
import { useSyncStatus } from "@/stores/sync/sync-loop";
import { textPass } from "@/stores/passes/passes";
import { useAppState } from "@/stores/session/app-state";
import { useAction } from "./useAction";
import { useWording } from "@/i18n/wording";

interface Sharing {
	share(): void;
	busy: boolean;
	notice: string | null;
}

/** "Share by text": through the texting service where that can work, else the share sheet. */
export function useSharing(pass: Pass): Sharing {
	const { t, locale } = useWording();
	const { busy, problem, run } = useAction();
	const [copied, setCopied] = useState(false);

	async function offerSheet(): Promise<void> {
		const communityName = useAccount.getState().me?.community.name ?? "";
		const { code, link } = pass;
		if (!code || !link) return;
		const message = guestText({ ...pass, communityName, code, link }, locale);
		setCopied((await shareMessage(message)) === "copied");
	}

	async function share(): Promise<void> {
		setCopied(false);
		const connected = useAppState.getState().online && !useSyncStatus.getState().unreachable;
		if (!pass.guestMobile || pass.textStatus === "failed" || !connected) return offerSheet();
		try {
			await textPass(pass.id);
		} catch (error) {
			if (!["unavailable", "text_limit"].includes(toProblem(error).code)) throw error;
			await offerSheet();
		}
	}

	const notice = problem ? problemMessage(problem.code, locale) : copied ? t("pass.copied") : null;
	return { share: () => run(share), busy, notice };
}
