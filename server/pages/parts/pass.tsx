import { formatDateRange } from "@guest-pass/rules";
import type { VNode } from "preact";
import { formatIn } from "../../core/clock";
import type { Caller } from "../../core/context";
import type { StaffPass } from "../../passes/staff-view";
import { Facts } from "./list";

/** Stands for a name that was erased at its owner's request. */
export function nameOrErased(name: string): string {
	return name || "Name erased";
}

export function hostFacts({ displayName, unit, status }: StaffPass["host"]): (string | false)[] {
	if (!displayName) return ["Host erased"];
	return [`Host ${displayName}`, `Unit ${unit}`, status === "deactivated" && "Host is deactivated"];
}

/** "Mar 10, 2027 at 9:41 AM", on the community's clocks. */
export function formatMoment(moment: string | number, { community }: Caller): string {
	return formatIn(community.timezone, moment, "MMM d, yyyy 'at' h:mm a");
}

/** "Priya's 40th", or "Ana Peña's party" for one that has no name. */
export function partyTitle({ partyId, partyName, host }: StaffPass): string | null {
	return partyId && (partyName || `${nameOrErased(host.displayName)}'s party`);
}

interface PassFactsProps {
	pass: StaffPass;
	today: string;
	withoutDates?: boolean;
}

export function PassFacts({ pass, today, withoutDates }: PassFactsProps): VNode {
	const dates = !withoutDates && formatDateRange(pass, "en", today);
	const party = pass.partyName ? `Party: ${pass.partyName}` : partyTitle(pass);
	return (
		<>
			<Facts of={[pass.passTypeLabel, dates, party]} />
			<Facts of={hostFacts(pass.host)} />
			{pass.note && <p class="note">{pass.note}</p>}
		</>
	);
}
