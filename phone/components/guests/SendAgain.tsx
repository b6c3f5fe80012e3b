import { type Guest, localPassTypeLabel } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { Alert } from "@/components/ui/Alert";
import type { AppTextProps } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { useSendingAgain } from "@/hooks/useSendAgain";
import { dotted, useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";
import { useAppState } from "@/stores/session/app-state";

export interface GuestRowProps {
	guest: Guest;
	/** The guest's mobile as the row shows it. */
	mobile: string | null;
	onSend(guest: Guest): void;
}

/** The name and, to tell namesakes apart, the mobile. */
export function guestLabel({ guest, mobile }: Pick<GuestRowProps, "guest" | "mobile">): string {
	return mobile ? `${guest.name}, ${mobile}` : guest.name;
}

/** What Send again would make: "Contractor · needs approval". */
export function useLastType(guest: Guest): string {
	const { t, locale } = useWording();
	const type = useAccount(({ passTypes }) =>
		passTypes.find(({ id }) => id === guest.lastPassTypeId),
	);
	if (!type) return t("guests.retiredType");
	return dotted(
		localPassTypeLabel(type.label, locale),
		type.requiresApproval && t("guests.needsApproval"),
	);
}

/** The lines under a name in Past guests. */
export function useGuestDetails(guest: Guest, mobile: string | null): string[] {
	const { t, dayOf } = useWording();
	const visit = guest.lastVisitAt
		? t("guests.lastVisit", { date: dayOf(guest.lastVisitAt) })
		: t("guests.noVisits");
	const texting = mobile && t(guest.lastTextRequested ? "guests.textsGuest" : "guests.noText");
	const details = [dotted(mobile, visit), dotted(useLastType(guest), texting)];
	return guest.note ? [...details, t("guests.note", { note: guest.note })] : details;
}

export function SendAgainButton(row: GuestRowProps): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	const busy = useSendingAgain(row.guest.id);
	return (
		<Button
			look="outline"
			label={t("guests.sendAgain")}
			aria-label={t("guests.sendAgainTo", { guest: guestLabel(row) })}
			busy={busy}
			disabled={!online}
			onPress={() => row.onSend(row.guest)}
		/>
	);
}

/** Says why Send again is off. */
export function SendAgainOffline({ style }: Pick<AppTextProps, "style">): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	return <Alert tone="dim" message={online ? null : t("guests.offline")} style={style} />;
}
