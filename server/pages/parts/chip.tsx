import { type Locale, type PassStatus, translator } from "@guest-pass/rules";
import type { VNode } from "preact";

const STROKES = {
	tick: "M4 12.5l5.5 5.5L20 6.5",
	clock: "M12 3a9 9 0 1 0 0 18a9 9 0 0 0 0-18M12 7v5l3.5 2",
	cross: "M5.5 5.5l13 13M18.5 5.5l-13 13",
	dash: "M5 12h14",
} as const;
export type IconName = keyof typeof STROKES;

export function Icon({ name }: { name: IconName }): VNode {
	return (
		<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
			<path d={STROKES[name]} />
		</svg>
	);
}

/** The palette's colours, each with the icon that says the same without colour. */
export const TONE_ICONS = { ready: "tick", pending: "clock", error: "cross", dim: "dash" } as const;
export type Tone = keyof typeof TONE_ICONS;

export function Chip({ tone, label }: { tone: Tone; label: string }): VNode {
	return (
		<span class={`chip ${tone}`}>
			<Icon name={TONE_ICONS[tone]} />
			{label}
		</span>
	);
}

const STATUS_TONES = {
	pending: "pending",
	ready: "ready",
	denied: "error",
	cancelled: "dim",
	used: "dim",
	expired: "dim",
} as const satisfies Record<PassStatus, Tone>;

export function PassChip({
	status,
	locale = "en",
}: {
	status: PassStatus;
	locale?: Locale;
}): VNode {
	return <Chip tone={STATUS_TONES[status]} label={translator(locale)(`status.${status}`)} />;
}
