import * as z from "zod";
import type { Checked } from "./fields";
import {
	type AskedDays,
	endFault,
	type Fault,
	fieldErrors,
	mobileField,
	nameField,
	noteField,
	type PassPolicy,
	passTypeField,
	scheduleFields,
	startFault,
} from "./pass-fields";
import { cleanName } from "./names";
import type { PassType } from "./schemas";
import type { Schedule } from "./weekdays";

export { NOTE_LENGTH, type PassPolicy } from "./pass-fields";

/**
 * The shape of a request for a pass, as typed. `checkPassRequest` applies the rules. Stored
 * idempotency keys hold a hash of the parsed request, so fields keep their order and get no defaults.
 */
export const passRequestSchema = z.object({
	guestName: z.string(),
	passTypeId: z.string(),
	startDate: z.string(),
	endDate: z.string().nullish(),
	guestMobile: z.string().nullish(),
	textRequested: z.boolean().nullish(),
	note: z.string().nullish(),
	weekdays: z.array(z.number()).nullish().describe("From 1 (Monday) to 7 (Sunday)"),
	guestId: z
		.string()
		.overwrite(cleanName)
		.nullish()
		.describe("The saved guest whom the pass is for"),
});
export type PassRequest = z.infer<typeof passRequestSchema>;

/** All that a resident chooses about a pass, other than its type. */
export interface PassTerms extends Schedule {
	guestName: string;
	guestMobile: string | null;
	textRequested: boolean;
	note: string | null;
}

export interface PassDetails extends PassTerms {
	passType: PassType;
	guestId: string | null;
}

interface TypeAndDays {
	passType: PassType | undefined;
	schedule: Schedule;
	faults: Record<string, Fault>;
}

/** The type and days of a new pass or party. */
export function typeAndDaysFields(
	request: AskedDays & { passTypeId: string },
	policy: PassPolicy,
): TypeAndDays {
	const { value: passType, fault } = passTypeField(request.passTypeId, policy);
	const days = scheduleFields(request, passType?.multiDay ?? true, policy.today, {
		startDate: startFault(request.startDate, policy),
		endDate: passType ? endFault(request, passType.multiDay, policy) : fault,
	});
	const dayFaults = passType ? days.faults : { startDate: days.faults.startDate };
	return { passType, schedule: days.value, faults: { passTypeId: fault, ...dayFaults } };
}

/**
 * The one check of a new pass, run by the form and by the server. Errors come in form order.
 * `savedMobile` is that of the saved guest whom it is for.
 */
export function checkPassRequest(
	request: PassRequest,
	policy: PassPolicy,
	savedMobile?: string | null,
): Checked<PassDetails> {
	const textRequested = request.textRequested ?? false;
	const name = nameField(request.guestName);
	const { passType, schedule, faults } = typeAndDaysFields(request, policy);
	const mobile = mobileField(request.guestMobile, {
		country: policy.country,
		textRequested,
		stored: savedMobile,
	});
	const note = noteField(request.note);

	const errors = fieldErrors({
		guestName: name.fault,
		...faults,
		guestMobile: mobile.fault,
		note: note.fault,
	});
	if (!passType || errors.length > 0) return { ok: false, errors };
	return {
		ok: true,
		value: {
			guestId: request.guestId ?? null,
			guestName: name.value,
			passType,
			...schedule,
			guestMobile: mobile.value,
			textRequested,
			note: note.value,
		},
	};
}
