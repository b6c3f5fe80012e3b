import { isUpcoming, type Pass, translator } from "@guest-pass/rules";
import { outcomeHaptic } from "@/device/haptics";
import { announce } from "@/device/screen-reader";
import { currentDate } from "@/stores/session/day";
import { refreshGuests } from "@/stores/guests/guests";
import { usePassStore } from "@/stores/passes/passes";
import { currentLocale } from "@/stores/session/preferences";

type News = keyof typeof IS_GOOD;

const IS_GOOD = {
	arrived: true,
	ready: true,
	used: true,
	sent: true,
	denied: false,
	cancelled: false,
	expired: false,
	failed: false,
} as const;

function newsOf(before: Pass, after: Pass): News | null {
	if (after.entryCount > before.entryCount) return "arrived";
	if (after.status !== before.status && after.status !== "pending") return after.status;
	if (after.textStatus === before.textStatus) return null;
	return after.textStatus === "sent" || after.textStatus === "failed" ? after.textStatus : null;
}

/** Tells of each change to a pass by touch and by voice, and keeps the saved guests in step. */
export function announcePassChanges(): () => void {
	return usePassStore.subscribe(({ passes }, previous) => {
		const known = new Map(previous.passes.map((pass) => [pass.id, pass]));
		const today = currentDate();
		const heard: News[] = [];
		let invited = false;

		for (const pass of passes) {
			const before = known.get(pass.id);
			invited ||= !before && isUpcoming(pass, today);
			const news = before && newsOf(before, pass);
			if (!news) continue;
			heard.push(news);
			announce(translator(currentLocale())(`news.${news}`, { name: pass.guestName }));
		}
		if (heard.length > 0) outcomeHaptic(heard.every((news) => IS_GOOD[news]));
		if (invited || heard.includes("arrived")) refreshGuests().catch(() => {});
	});
}
