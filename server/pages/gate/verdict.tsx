import { formatWeekday, type Verdict } from "@guest-pass/rules";
import type { ComponentChildren, VNode } from "preact";
import { formatIn } from "../../core/clock";
import type { Caller } from "../../core/context";
import { newId } from "../../core/ids";
import { identityOf } from "../../gate/admit";
import { couldBeCode } from "../../gate/look-up";
import type { CheckedPass } from "../../gate/verdict";
import type { Tone } from "../parts/chip";
import { Disclosure, Form } from "../parts/form";
import { usePageContext } from "../parts/page-context";
import { formatMoment } from "../parts/pass";
import { Guest, Panel, Particulars } from "./panel";

interface Look {
	tone: Tone;
	words: string;
}

const LOOKS: Record<Verdict, Look> = {
	valid: { tone: "ready", words: "Valid" },
	not_yet: { tone: "pending", words: "Not valid yet" },
	pending: { tone: "pending", words: "Awaiting approval" },
	expired: { tone: "error", words: "Expired" },
	used: { tone: "error", words: "Already used" },
	cancelled: { tone: "error", words: "Cancelled" },
	denied: { tone: "error", words: "Denied" },
};

/** When the server made this answer, and the community's date then. */
export interface CheckTime {
	nowMs: number;
	today: string;
}

function isDayOff(pass: CheckedPass, today: string): boolean {
	return pass.verdict === "not_yet" && pass.startDate <= today;
}

export function lookOf(pass: CheckedPass, today: string): Look {
	return isDayOff(pass, today)
		? { ...LOOKS.not_yet, words: "Not valid today" }
		: LOOKS[pass.verdict];
}

export function explain(pass: CheckedPass, caller: Caller, today: string): string | null {
	if (pass.nextDate) {
		const when = formatWeekday(pass.nextDate, "en", today);
		return isDayOff(pass, today) ? `Next works ${when}` : `Starts ${when}`;
	}
	if (pass.verdict === "expired") return `Ended ${formatWeekday(pass.endDate, "en", today)}`;
	if (pass.usedAt) return `Used ${formatMoment(pass.usedAt, caller)}`;
	return pass.lastEntryAt && `Last admitted ${formatMoment(pass.lastEntryAt, caller)}`;
}

interface CheckedProps extends Look {
	nowMs: number;
	/** What was checked, and the address that checks it again. */
	subject: string;
	again: string;
	children: ComponentChildren;
	actions?: ComponentChildren;
}

/** A verdict with its time, and the panel that the script puts in its place once it is stale. */
function Checked({ nowMs, subject, again, children, actions, ...look }: CheckedProps): VNode {
	const { caller } = usePageContext();
	return (
		<Panel {...look} class="checked">
			{children}
			<p>Checked at {formatIn(caller.community.timezone, nowMs, "h:mm:ss a")}</p>
			{actions}
			<template>
				<Panel words="Out of date">
					<Guest name={subject} />
					<p class="dim">Checked {formatMoment(nowMs, caller)}</p>
					<a class="button" href={again}>
						Check again
					</a>
				</Panel>
			</template>
		</Panel>
	);
}

function Admission({ pass }: { pass: CheckedPass }): VNode {
	const use = `/gate/passes/${pass.id}/use`;
	return (
		<div class="admission">
			{/* The key names this press and what was checked, and every retry repeats it. */}
			<Form
				action={`/gate/passes/${pass.id}/admit`}
				submit="Admit"
				hidden={{ key: `${newId()}.${identityOf(pass)}` }}
			/>
			{pass.multiDay && (
				<Disclosure summary="Mark used" action={use}>
					<p>This ends the pass for its remaining days, and logs no entry.</p>
					<Form action={use} submit="Yes, mark used" look="button" />
				</Disclosure>
			)}
		</div>
	);
}

export function VerdictPanel({ pass, nowMs, today }: CheckTime & { pass: CheckedPass }): VNode {
	const explanation = explain(pass, usePageContext().caller, today);
	return (
		<Checked
			{...lookOf(pass, today)}
			nowMs={nowMs}
			subject={pass.guestName}
			again={`/gate/passes/${pass.id}`}
			actions={pass.verdict === "valid" && <Admission pass={pass} />}
		>
			{explanation && <p class="lead">{explanation}</p>}
			{pass.pendingChange && pass.verdict !== "valid" && (
				<p class="lead">A change to it is awaiting approval.</p>
			)}
			<Guest name={pass.guestName} />
			<Particulars pass={pass} today={today} />
		</Checked>
	);
}

export function NothingFound({ typed, nowMs }: { typed: string; nowMs: number }): VNode {
	const isCode = couldBeCode(typed);
	return (
		<Checked
			tone="error"
			words={isCode ? "Unknown code" : "No pass found"}
			nowMs={nowMs}
			subject={typed}
			again={`/gate?${new URLSearchParams({ code: typed })}`}
		>
			<p class="lead">
				{isCode ? `No pass here has the code ${typed}.` : `Nothing matches “${typed}”.`}
			</p>
		</Checked>
	);
}
