import type { CalendarDate } from "./dates";
import type { Pass } from "./schemas";
import type { Ending, Update } from "./states";

/** `used` is a pass that staff closed today without letting anyone in at that moment. */
export type Notice = Ending | Update | "arrived" | "used";

type Noticed = { status: string } & Pick<
	Pass,
	"dismissed" | "endedAs" | "update" | "gateDate" | "usedAt" | "lastEntryAt"
>;

/** What Home must tell the resident about a pass, until they dismiss it. Only what the server said. */
export function noticeOn(pass: Noticed, today: CalendarDate): Notice | null {
	if (pass.dismissed) return null;
	if (pass.endedAs) return pass.endedAs;
	if (pass.update) return pass.update;
	if (pass.gateDate !== today || pass.status === "cancelled") return null;
	return pass.usedAt !== null && pass.usedAt !== pass.lastEntryAt ? "used" : "arrived";
}
