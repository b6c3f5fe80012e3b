import { guestText } from "@guest-pass/rules";
import { useState } from "react";
import type { Pass } from "@/api/replies";
import { shareMessage } from "@/device/share-sheet";
import { useWording } from "@/i18n/wording";
import { useGuestStore } from "@/stores/guests/guests";
import { passText } from "@/stores/passes/keyed-actions";
import { useAccount } from "@/stores/session/account";
import { useConnected } from "@/stores/sync/sync-loop";
import { useKeyedAction } from "./navigation";

export interface Sharing {
	/** "Share by text": through the texting service where that can work, else the share sheet. */
	share(): Promise<void>;
	openSheet(): Promise<void>;
	/** The number that `share` would text, or null if it would open the sheet. */
	textsTo: string | null;
	busy: boolean;
	notice: string | null;
}

export function useSharing(pass: Pass): Sharing {
	const { t, locale, today } = useWording();
	const run = useKeyedAction();
	const connected = useConnected();
	const busy = passText.useSending(pass.id);
	const [copied, setCopied] = useState(false);
	const hasChannel = useAccount(({ me }) => me?.canText);
	const saved = useGuestStore(({ guests }) => guests?.find(({ id }) => id === pass.guestId));
	// The guest's number may have been corrected since the pass was made.
	const isTheirNumber = !saved || saved.mobile === pass.guestMobile;
	const serviceIsFree = pass.textStatus === "none" || pass.textStatus === "sent";
	const textsTo =
		connected && hasChannel && serviceIsFree && isTheirNumber ? pass.guestMobile : null;

	async function openSheet(): Promise<void> {
		const { me } = useAccount.getState();
		const { code, link } = pass;
		if (!me || !code || !link) return;
		const names = { communityName: me.community.name, hostName: me.resident.displayName };
		const message = guestText({ ...pass, ...names, today, code, link }, locale);
		setCopied((await shareMessage(message)) === "copied");
	}

	async function share(): Promise<void> {
		if (passText.isSending(pass.id)) return;
		setCopied(false);
		if (!textsTo) return openSheet();
		await run(async (showsItself) => {
			const outcome = await passText.start({ id: pass.id, name: pass.guestName }, showsItself);
			if (outcome?.problem?.code === "text_limit") await openSheet();
			return outcome;
		});
	}

	return { share, openSheet, textsTo, busy, notice: copied ? t("pass.copied") : null };
}
