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
	const sameMobile = mobile === null ? undefined : saved.find((guest) => guest.mobile === mobile);
	if (sameMobile) return sameMobile;

	const key = nameKey(name);
	const namesakes = saved.filter(
		(guest) => (mobile === null || guest.mobile === null) && nameKey(guest.name) === key,
	);
	return namesakes.find((guest) => guest.mobile === null) ?? namesakes[0];
}
