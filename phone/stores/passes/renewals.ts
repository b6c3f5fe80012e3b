import {
	addCalendarDays,
	type CalendarDate,
	nameKey,
	type PassType,
	spanInDays,
} from "@guest-pass/rules";
import type { Pass } from "@/api/replies";

const OFFERED_FOR_DAYS = 3;
const SHORTEST_SPAN_DAYS = 7;

function isRegularEnding(pass: Pass, today: CalendarDate): boolean {
	return (
		pass.status === "ready" &&
		pass.entryCount > 0 &&
		pass.partyId === null &&
		pass.endDate >= today &&
		pass.endDate < addCalendarDays(today, OFFERED_FOR_DAYS) &&
		spanInDays(pass) >= SHORTEST_SPAN_DAYS
	);
}

/** A saved guest who was deleted gets a new id with their next pass. */
function isSameGuest(one: Pass, other: Pass): boolean {
	if (one.guestId === other.guestId) return true;
	return (
		one.guestMobile === other.guestMobile && nameKey(one.guestName) === nameKey(other.guestName)
	);
}

/** Regulars' passes that are about to end, with nothing asked for beyond them. */
export function renewablePasses(
	passes: readonly Pass[],
	passTypes: readonly PassType[],
	today: CalendarDate,
): Pass[] {
	const isContinued = (pass: Pass): boolean =>
		passes.some(
			(other) =>
				other.status !== "cancelled" &&
				(other.pendingChange ?? other).endDate > pass.endDate &&
				isSameGuest(pass, other),
		);
	return passes.filter(
		(pass) =>
			!pass.renewalDismissed &&
			isRegularEnding(pass, today) &&
			passTypes.some(({ id, multiDay }) => id === pass.passTypeId && multiDay) &&
			!isContinued(pass),
	);
}
