import { formatDateRange, formatWeekday, type Verdict } from "@guest-pass/rules";
import type { ComponentChildren, VNode } from "preact";
import type { Caller } from "../../core/context";
import { newId } from "../../core/ids";
import type { GateAnswer } from "../../gate/look-up";
import type { StaffPass } from "../../passes/staff-view";
import { Icon, type Tone, TONE_ICONS } from "../parts/chip";
import { Disclosure, Form } from "../parts/form";
import { formatMoment, nameOrErased } from "../parts/pass";
import { usePageContext } from "../parts/page-context";

const LOOKS = {
	valid: { tone: "ready", words: "Valid" },
	not_yet: { tone: "pending", words: "Not valid yet" },
	pending: { tone: "pending", words: "Awaiting approval" },
	expired: { tone: "error", words: "Expired" },
	used: { tone: "error", words: "Already used" },
	cancelled: { tone: "error", words: "Cancelled" },
	denied: { tone: "error", words: "Denied" },
} as const satisfies Record<Verdict, { tone: Tone; words: string }>;

interface PanelProps {
	/** Without one, the panel stays black: only a verdict is in colour. */
	tone?: Tone;
	words: string;
	children?: ComponentChildren;
}

export function Panel({ tone, words, children }: PanelProps): VNode {
	return (
		<div class={`panel ${tone ? `filled on-${tone}` : ""}`}>
			<h2>
				{tone && <Icon name={TONE_ICONS[tone]} />}
				{words}
			</h2>
			{children}
		</div>
	);
}

function explain({ verdict, pass }: GateAnswer, caller: Caller, today: string): string | null {
	if (verdict === "not_yet") return `Starts ${formatWeekday(pass.startDate, "en", today)}`;
	if (verdict === "expired") return `Ended ${formatWeekday(pass.endDate, "en", today)}`;
	if (pass.usedAt) return `Used ${formatMoment(pass.usedAt, caller)}`;
	return pass.lastEntryAt && `Last admitted ${formatMoment(pass.lastEntryAt, caller)}`;
}

function Particulars({ pass, today }: { pass: StaffPass; today: string }): VNode {
	const facts = {
		Host: pass.host.displayName,
		Unit: pass.host.unit,
		Type: pass.passTypeLabel,
		Dates: formatDateRange(pass, "en", today),
		Note: pass.note,
	};
	return (
		<>
			<p class="who">{nameOrErased(pass.guestName)}</p>
			{pass.host.status === "deactivated" && <p class="flag">The host's account is deactivated.</p>}
			<dl>
				{Object.entries(facts).map(
					([term, value]) =>
						value && (
							<div class={term === "Note" ? "note" : undefined}>
								<dt>{term}</dt>
								<dd>{value}</dd>
							</div>
						),
				)}
			</dl>
		</>
	);
}

function Admission({ pass }: { pass: StaffPass }): VNode {
	const use = `/gate/passes/${pass.id}/use`;
	return (
		<div class="admission">
			{/* The key makes a second press of this very button log no second entry. */}
			<Form action={`/gate/passes/${pass.id}/admit`} submit="Admit" hidden={{ key: newId() }} />
			{pass.multiDay && (
				<Disclosure summary="Mark used" action={use}>
					<p>This ends the pass for its remaining days, and logs no entry.</p>
					<Form action={use} submit="Yes, mark used" look="button" />
				</Disclosure>
			)}
		</div>
	);
}

export function VerdictPanel({ answer, today }: { answer: GateAnswer; today: string }): VNode {
	const { caller, query, problem } = usePageContext();
	const { verdict, pass } = answer;
	const particulars = <Particulars pass={pass} today={today} />;
	const doneAt = query.done === "admit" ? pass.lastEntryAt : query.done === "use" && pass.usedAt;
	if (doneAt) {
		return (
			<Panel words={query.done === "admit" ? "Admitted" : "Marked used"}>
				<p class="lead">{formatMoment(doneAt, caller)}. Ready for the next code.</p>
				{particulars}
			</Panel>
		);
	}
	const explanation = explain(answer, caller, today);
	return (
		<Panel {...LOOKS[verdict]}>
			{problem && <p class="flag">Nothing was logged. {problem.detail}</p>}
			{explanation && <p class="lead">{explanation}</p>}
			{particulars}
			{verdict === "valid" && <Admission pass={pass} />}
		</Panel>
	);
}
