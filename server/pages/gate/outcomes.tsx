import type { ComponentChildren, VNode } from "preact";
import type { CheckedPass } from "../../gate/verdict";
import type { Tone } from "../parts/chip";
import { Form } from "../parts/form";
import { usePageContext } from "../parts/page-context";
import { formatMoment } from "../parts/pass";
import { Guest, Panel, Particulars } from "./panel";
import { explain } from "./verdict";

// What became of pressing Admit or Mark used. None is green, which means only "may enter".

export const GATE_ACTIONS = {
	admit: { done: "Admitted", refused: "Not admitted", doneAt: "lastEntryAt" },
	use: { done: "Marked used", refused: "Not marked used", doneAt: "usedAt" },
} as const;
export type GateAction = keyof typeof GATE_ACTIONS;

interface OutcomeProps {
	outcome: "sending" | "done" | "refused" | "unconfirmed";
	tone?: Tone;
	words: string;
	guestName?: string | undefined;
	children?: ComponentChildren;
}

function Outcome({ guestName = "", children, ...panel }: OutcomeProps): VNode {
	return (
		<Panel {...panel}>
			<Guest name={guestName} />
			{children}
			<button class="button seen" type="button">
				OK
			</button>
		</Panel>
	);
}

interface Attempt {
	guestName?: string;
	action?: string;
	idempotencyKey?: string | undefined;
}

function TryAgain({ action = "/gate", idempotencyKey = "" }: Attempt): VNode {
	return (
		<div class="admission">
			<Form action={action} submit="Try again">
				<input type="hidden" name="key" value={idempotencyKey} />
			</Form>
		</div>
	);
}

function Unconfirmed(attempt: Attempt): VNode {
	return (
		<Outcome
			outcome="unconfirmed"
			tone="pending"
			words="Not confirmed"
			guestName={attempt.guestName}
		>
			<p class="lead">
				No answer came, so this may not be logged. Trying again never logs it twice.
			</p>
			<TryAgain {...attempt} />
		</Outcome>
	);
}

/** The outcomes that no reply brings. The script fills in the guest and the form. */
export function OutcomeTemplates(): VNode {
	return (
		<>
			<template id="sending">
				<Outcome outcome="sending" words="Sending…">
					<TryAgain />
				</Outcome>
			</template>
			<template id="unconfirmed">
				<Unconfirmed />
			</template>
			<template id="shift-ended">
				<Outcome outcome="refused" tone="error" words="Not logged">
					<p class="lead">The shift had ended.</p>
					<TryAgain />
				</Outcome>
			</template>
		</>
	);
}

interface ReplyProps {
	action: GateAction;
	pass: CheckedPass;
	today: string;
}

export function Done({ action, pass, today }: ReplyProps): VNode {
	const { done, doneAt } = GATE_ACTIONS[action];
	return (
		<Outcome outcome="done" words={done} guestName={pass.guestName}>
			<p class="lead">
				{formatMoment(pass[doneAt]!, usePageContext().caller)}.{" "}
				<span class="next">Ready for the next code.</span>
			</p>
			<Particulars pass={pass} today={today} />
		</Outcome>
	);
}

export function Refused({ action, pass, today }: ReplyProps): VNode {
	const { caller, path, typed, problem } = usePageContext();
	// These can come after the commit, as when the database's answer to it is lost.
	if (problem!.code === "internal" || problem!.code === "unavailable")
		return <Unconfirmed guestName={pass.guestName} action={path} idempotencyKey={typed.key} />;
	return (
		<Outcome
			outcome="refused"
			tone="error"
			words={GATE_ACTIONS[action].refused}
			guestName={pass.guestName}
		>
			<p class="lead">
				{problem!.detail} {explain(pass, caller, today)}
			</p>
			<Particulars pass={pass} today={today} />
		</Outcome>
	);
}
