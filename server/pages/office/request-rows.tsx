import { addCalendarDays, formatDateRange } from "@guest-pass/rules";
import type { VNode } from "preact";
import { partyVersion } from "../../parties/office";
import type { StaffPass } from "../../passes/staff-view";
import { Disclosure, Field, Form } from "../parts/form";
import { Facts } from "../parts/list";
import { usePageContext } from "../parts/page-context";
import { formatMoment, hostFacts, partyTitle, PassFacts } from "../parts/pass";
import { askedAt, askedFor, requestKey } from "./requests";

export function wordUrgency(pass: StaffPass, today: string): string | null {
	const { startDate } = askedFor(pass);
	if (startDate < today) return "Already started";
	if (startDate === today) return "Starts today";
	return startDate === addCalendarDays(today, 1) ? "Starts tomorrow" : null;
}

interface DecisionProps {
	/** What /approve and /deny are added to. */
	path: string;
	about: string;
	approve: string;
	deny: string;
	confirmDeny: string;
	urgency: string | null;
	hidden: { version: string; request?: string };
}

function Decision({ path, about, hidden, urgency, ...labels }: DecisionProps): VNode {
	const form = { about, hidden };
	return (
		<div class="decision">
			<p class="starts pending">{urgency}</p>
			<Form action={`${path}/approve`} submit={labels.approve} {...form} />
			<Disclosure summary={labels.deny} action={`${path}/deny`}>
				<Form action={`${path}/deny`} submit={labels.confirmDeny} look="button" {...form}>
					<Field name="reason" label="Reason" hint="The resident will see this." />
				</Form>
			</Disclosure>
			<p class="outcome" aria-live="polite" />
		</div>
	);
}

interface RowProps {
	pass: StaffPass;
	today: string;
}

function Comparison({ pass, today }: RowProps): VNode {
	const sides = [pass, askedFor(pass)];
	const lines = [
		sides.map(({ guestName }) => guestName),
		sides.map((side) => formatDateRange(side, "en", today)),
	];
	return (
		<table class="change">
			<tr class="dim">
				<th scope="col">As approved</th>
				<th scope="col">Asked for</th>
			</tr>
			{lines.map(([before, after]) => (
				<tr class={before === after ? "dim" : undefined}>
					<td>{before}</td>
					<td>{after}</td>
				</tr>
			))}
		</table>
	);
}

function Asked({ pass }: { pass: StaffPass }): VNode {
	return <Facts of={[`Asked ${formatMoment(askedAt(pass), usePageContext().caller)}`]} />;
}

/** `nameOnly` is for a guest whose party's row says all the rest. */
export function RequestRow({ pass, today, nameOnly }: RowProps & { nameOnly?: boolean }): VNode {
	const request = requestKey(pass);
	const isChange = pass.pendingChange !== null;
	return (
		<li data-request={request}>
			<div class="about">
				<p class="name">{pass.guestName}</p>
				{!nameOnly && (
					<>
						{isChange && <Comparison pass={pass} today={today} />}
						<PassFacts pass={pass} today={today} withoutDates={isChange} />
						<Asked pass={pass} />
					</>
				)}
			</div>
			<Decision
				path={`/office/passes/${pass.id}${isChange ? "/change" : ""}`}
				about={pass.guestName}
				approve={isChange ? "Approve change" : "Approve"}
				deny="Deny"
				confirmDeny={isChange ? "Deny change" : "Deny pass"}
				urgency={wordUrgency(pass, today)}
				hidden={{ version: String(pass.version), request }}
			/>
		</li>
	);
}

function wordDays(pass: StaffPass, today: string): string {
	const days = formatDateRange(askedFor(pass), "en", today);
	return pass.pendingChange
		? `Change to ${days}, from ${formatDateRange(pass, "en", today)}`
		: days;
}

/** All that "Approve all" would approve must be in view, or else the guests are shown one by one. */
function areAlike(passes: StaffPass[], today: string): boolean {
	const descriptions = passes.map((pass) => JSON.stringify([wordDays(pass, today), pass.note]));
	const renames = passes.some((pass) => askedFor(pass).guestName !== pass.guestName);
	return new Set(descriptions).size === 1 && !renames;
}

export function PartyRow({ passes, today }: { passes: StaffPass[]; today: string }): VNode {
	const { problem, id } = usePageContext();
	const first = passes[0]!;
	const title = partyTitle(first)!;
	const alike = areAlike(passes, today);
	const guests = passes.length === 1 ? "1 guest" : `${passes.length} guests`;
	const wasRefused = problem && passes.some((pass) => pass.id === id);
	return (
		<li class="party" data-request={first.partyId}>
			<div class="about">
				<p class="name">{title}</p>
				<Facts of={[guests, first.passTypeLabel, alike && wordDays(first, today)]} />
				<Facts of={hostFacts(first.host)} />
				{alike && <Facts of={passes.map(({ guestName }) => guestName)} />}
				{alike && first.note && <p class="note">{first.note}</p>}
				<Asked pass={first} />
			</div>
			<Decision
				path={`/office/parties/${first.partyId}`}
				about={title}
				approve="Approve all"
				deny="Deny all"
				confirmDeny="Deny party"
				urgency={wordUrgency(first, today)}
				hidden={{ version: String(partyVersion(passes)) }}
			/>
			<div class="guests">
				<details open={!alike || wasRefused}>
					<summary class="link">Guest by guest</summary>
					<ul class="rows">
						{passes.map((pass) => (
							<RequestRow pass={pass} today={today} nameOnly={alike} />
						))}
					</ul>
				</details>
			</div>
		</li>
	);
}
