import { formatDateRange } from "./date-wording";
import type { DateRange } from "./dates";
import type { Locale } from "./locales";

export interface GuestTextParts extends DateRange {
	communityName: string;
	guestName: string;
	code: string;
	link: string;
}

// One character outside GSM-7, such as the ó of "código", would halve what a segment holds.
const WORDING = {
	en: { passFor: "pass for", code: "Code" },
	es: { passFor: "pase para", code: "Clave" },
} as const satisfies Record<Locale, object>;

/** The message that a guest gets, by the texting channel and by the share sheet alike. */
export function guestText(parts: GuestTextParts, locale: Locale): string {
	const { passFor, code } = WORDING[locale];
	const dates = formatDateRange(parts, locale).replace("–", "-");
	return `${parts.communityName}: ${passFor} ${parts.guestName}, ${dates}. ${code} ${parts.code}\n${parts.link}`;
}
