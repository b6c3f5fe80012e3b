import type { CalendarDate } from "./dates";
import type { Pass } from "./schemas";
import { type Ending, statusOn } from "./states";

/** `used` is a pass that staff closed today without letting anyone in at that moment. */
export type Notice = Ending | "arrived" | "used";

/** What Home must tell the resident about a pass, until they dismiss it. */
export function noticeOn(pass: Pass, today: CalendarDate): Notice | null {
	if (pass.dismissed) return null;
	if (pass.endedAs) return pass.endedAs;
	// A phone that is offline at midnight sees this before the server can say so.
	if (pass.status === "pending" && statusOn(pass, today) === "expired") return "unanswered";
	if (pass.gateDate !== today || pass.status === "cancelled") return null;
	return pass.usedAt !== null && pass.usedAt !== pass.lastEntryAt ? "used" : "arrived";
}
