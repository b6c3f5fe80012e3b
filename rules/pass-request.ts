import * as z from "zod";
import { type CalendarDate, type DateRange, isCalendarDate, spanInDays } from "./dates";
import type { FieldError } from "./errors";
import { type Checked, lengthError } from "./fields";
import { cleanName, cleanNote } from "./names";
import { readPhoneNumber } from "./phone-numbers";
import type { PassType } from "./schemas";

const GUEST_NAME_LENGTH = { min: 2, max: 60 } as const;
const NOTE_LENGTH = { min: 0, max: 200 } as const;

/** The shape of a request for a pass, as typed. `checkPassRequest` applies the rules. */
export const passRequestSchema = z.object({
	guestName: z.string(),
	passTypeId: z.string(),
	startDate: z.string(),
	endDate: z.string().nullish(),
	guestMobile: z.string().nullish(),
	textRequested: z.boolean().nullish(),
	note: z.string().nullish(),
});
export type PassRequest = z.infer<typeof passRequestSchema>;

/** What a community allows today. */
export interface PassPolicy {
	today: CalendarDate;
	maxPassDays: number;
	country: string;
	passTypes: readonly PassType[];
}

export interface PassDetails extends DateRange {
	guestName: string;
	passType: PassType;
	guestMobile: string | null;
	textRequested: boolean;
	note: string | null;
}

type Fault = Omit<FieldError, "field"> | null;

function startFault(startDate: string, today: CalendarDate): Fault {
	if (!isCalendarDate(startDate)) return { code: "date_invalid" };
	return startDate < today ? { code: "start_in_past" } : null;
}

function endFault(
	{ startDate, endDate }: PassRequest,
	multiDay: boolean,
	maxPassDays: number,
): Fault {
	if (!endDate) return multiDay ? { code: "end_required" } : null;
	if (!isCalendarDate(endDate)) return { code: "date_invalid" };
	if (!isCalendarDate(startDate) || endDate === startDate) return null;
	if (!multiDay) return { code: "single_day" };
	if (endDate < startDate) return { code: "end_before_start" };
	if (spanInDays({ startDate, endDate }) <= maxPassDays) return null;
	return { code: maxPassDays === 1 ? "span_over_one_day" : "span_too_long", limit: maxPassDays };
}

function typeFault(passType: PassType | undefined): Fault {
	if (!passType) return { code: "pass_type_unknown" };
	return passType.active ? null : { code: "pass_type_inactive" };
}

/** The one check of a new pass, run by the form and by the server. Errors come in form order. */
export function checkPassRequest(request: PassRequest, policy: PassPolicy): Checked<PassDetails> {
	const guestName = cleanName(request.guestName);
	const passType = policy.passTypes.find(({ id }) => id === request.passTypeId);
	const typedMobile = cleanName(request.guestMobile ?? "");
	const guestMobile = typedMobile ? readPhoneNumber(typedMobile, policy.country) : null;
	const textRequested = request.textRequested ?? false;
	const note = cleanNote(request.note ?? "");

	const errors: FieldError[] = [];
	const report = (field: keyof PassRequest, fault: Fault): void => {
		if (fault) errors.push({ field, ...fault });
	};
	report(
		"guestName",
		guestName ? lengthError(guestName, GUEST_NAME_LENGTH) : { code: "name_required" },
	);
	report("passTypeId", typeFault(passType));
	report("startDate", startFault(request.startDate, policy.today));
	if (passType) report("endDate", endFault(request, passType.multiDay, policy.maxPassDays));
	if (typedMobile && !guestMobile) report("guestMobile", { code: "phone_invalid" });
	if (!typedMobile && textRequested) report("guestMobile", { code: "mobile_required" });
	report("note", lengthError(note, NOTE_LENGTH));
	if (!passType || errors.length > 0) return { ok: false, errors };

	const { startDate } = request;
	const endDate = request.endDate || startDate;
	return {
		ok: true,
		value: {
			guestName,
			passType,
			startDate,
			endDate,
			guestMobile,
			textRequested,
			note: note || null,
		},
	};
}
