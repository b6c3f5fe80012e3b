import { nameKey } from "./names";
import type { Guest } from "./schemas";

type Candidate = Pick<Guest, "name" | "mobile">;

/**
 * The saved guest that a pass for this name and mobile belongs to, if any.
 * `saved` must list the guest who was invited last first.
 */
export function matchGuest<Saved extends Candidate>(
	saved: readonly Saved[],
	{ name, mobile }: Candidate,
): Saved | undefined {
	const key = nameKey(name);
	const isNamesake = (guest: Saved): boolean => nameKey(guest.name) === key;

	const onMobile = mobile === null ? [] : saved.filter((guest) => guest.mobile === mobile);
	if (onMobile.length > 0) return onMobile.find(isNamesake) ?? onMobile[0];

	const namesakes = saved.filter(
		(guest) => (mobile === null || guest.mobile === null) && isNamesake(guest),
	);
	return namesakes.find((guest) => guest.mobile === null) ?? namesakes[0];
}
