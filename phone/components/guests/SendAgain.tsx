import { type Guest, problemMessage } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import type { AppTextProps } from "@/components/ui/AppText";
import { dotted, useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";
import { useAppState } from "@/stores/session/app-state";
import { useResending } from "@/stores/guests/send-again";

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
	const { t } = useWording();
	const type = useAccount(({ passTypes }) =>
		passTypes.find(({ id }) => id === guest.lastPassTypeId),
	);
	if (!type) return t("guests.retiredType");
	return dotted(type.label, type.requiresApproval && t("guests.needsApproval"));
}

export function SendAgainButton(row: GuestRowProps): ReactNode {
	const { t } = useWording();
	const online = useAppState((presence) => presence.online);
	const busy = useResending(({ guestIds }) => guestIds.includes(row.guest.id));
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

/** Why Send again is off, or why it failed. It stands apart from the rows, so that none moves. */
export function SendAgainStatus({ style }: Pick<AppTextProps, "style">): ReactNode {
	const { t, locale } = useWording();
	const online = useAppState((presence) => presence.online);
	const failure = useResending((resending) => resending.failure);
	if (!online) return <Alert tone="dim" message={t("guests.offline")} style={style} />;
	if (!failure) return null;

	const reason =
		failure.code === "not_found" ? t("guests.gone") : problemMessage(failure.code, locale);
	return <Alert message={`${failure.guest.name}: ${reason}`} style={style} />;
}
