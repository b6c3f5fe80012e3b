import { translator } from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { outcomeHaptic } from "@/device/haptics";
import { announce } from "@/device/screen-reader";
import { usePassStore } from "@/stores/passes/passes";
import { currentLocale } from "@/stores/session/preferences";

/** More changes than this at once, as for a party, are told as a count. */
const MOST_NAMED = 3;

const IS_GOOD = {
	arrived: true,
	ready: true,
	used: true,
	sent: true,
	change_approved: true,
	denied: false,
	cancelled: false,
	expired: false,
	failed: false,
	change_denied: false,
} as const;

type Change = keyof typeof IS_GOOD;

function changeBetween(before: Pass, after: Pass): Change | null {
	const { status, textStatus, update } = after;
	if (after.entryCount > before.entryCount) return "arrived";
	if (status !== before.status && status !== "pending" && status !== "unknown") return status;
	const isDecision = update === "change_approved" || update === "change_denied";
	if (isDecision && after.noticeVersion > before.noticeVersion) return update;
	if (textStatus === before.textStatus) return null;
	return textStatus === "sent" || textStatus === "failed" ? textStatus : null;
}

/** Tells of each change to a pass by touch and by voice. Returns the way to stop. */
export function announcePassChanges(): () => void {
	return usePassStore.subscribe(({ passes }, previous) => {
		const known = new Map(previous.passes.map((pass) => [pass.id, pass]));
		const changes = passes.flatMap((pass) => {
			const before = known.get(pass.id);
			const change = before && changeBetween(before, pass);
			return change ? [{ change, name: pass.guestName }] : [];
		});
		if (changes.length === 0) return;

		const t = translator(currentLocale());
		if (changes.length > MOST_NAMED) announce(t("news.many", { count: changes.length }));
		else changes.forEach(({ change, name }) => announce(t(`news.${change}`, { name })));
		outcomeHaptic(changes.every(({ change }) => IS_GOOD[change]));
	});
}
