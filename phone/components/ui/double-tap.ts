import type { GestureResponderEvent } from "react-native";

const WITHIN_MS = 400;
const WITHIN_POINTS = 24;

/** A phone's touch, or a browser's click. A key or a screen reader gives no place, or no count. */
interface Press {
	pageX?: number;
	pageY?: number;
	timestamp?: number;
	timeStamp?: number;
	detail?: number;
	pointerType?: string;
}

let last: { control: string; atMs: number; x: number; y: number } | null = null;

/**
 * Whether this is the second tap of a double tap, on a control that the first tap brought under the
 * finger. Screens change at once, so it could otherwise send or delete what no one chose.
 */
export function isStrayTap(control: string, event: GestureResponderEvent | undefined): boolean {
	const press: Press = event?.nativeEvent ?? {};
	const { pageX: x = NaN, pageY: y = NaN } = press;
	const atMs = press.timestamp ?? press.timeStamp ?? NaN;
	// The system counts a mouse's clicks, at the speed that its user has chosen.
	const first = press.detail === 0 || (press.pointerType === "mouse" && press.detail === 1);

	const before = last;
	last = { control, atMs, x, y };
	if (first || !before || before.control === control) return false;
	const stray =
		atMs - before.atMs < WITHIN_MS && Math.hypot(x - before.x, y - before.y) < WITHIN_POINTS;
	// A third tap is as stray as the second.
	if (stray) last = { ...before, atMs };
	return stray;
}

/** Taps with typing between them are not a double tap. */
export function forgetLastTap(): void {
	last = null;
}
