import { type CSSProperties, type PointerEvent, type ReactNode, useRef, useState } from "react";

export { View as SwipeArea } from "./elements";

/** How far a press may wander and still be a tap. */
const SLACK = 10;
const SETTLE_MS = 150;

interface Props {
	testID: string;
	enabled: boolean;
	rightThreshold: number;
	onSwipeableOpenStartDrag(): void;
	onSwipeableClose(): void;
	onSwipeableOpen(): void;
	renderRightActions(): ReactNode;
	children: ReactNode;
}

/** A row that slides left, on pointer events: Gesture Handler is slow to set up for each row. */
export function Swipeable({ testID, enabled, children, ...row }: Props): ReactNode {
	const pressedAtX = useRef<number | null>(null);
	const [slide, setSlide] = useState<{ by: number; held: boolean } | null>(null);

	function press({ button, clientX, isPrimary }: PointerEvent): void {
		if (enabled && isPrimary && button === 0 && !slide) pressedAtX.current = clientX;
	}

	function drag({ buttons, clientX, currentTarget, isPrimary, pointerId }: PointerEvent): void {
		if (pressedAtX.current === null || !isPrimary || buttons === 0) return;
		const by = Math.max(pressedAtX.current - clientX, 0);
		if (!slide) {
			if (by < SLACK) return;
			currentTarget.setPointerCapture(pointerId);
			row.onSwipeableOpenStartDrag();
		}
		setSlide({ by, held: true });
	}

	function release({ clientX, currentTarget, isPrimary, type }: PointerEvent): void {
		if (pressedAtX.current === null || !isPrimary) return;
		const opens = type === "pointerup" && pressedAtX.current - clientX > row.rightThreshold;
		pressedAtX.current = null;
		if (!slide) return;
		setSlide({ by: opens ? currentTarget.clientWidth : 0, held: false });
		setTimeout(() => {
			setSlide(null);
			if (opens) row.onSwipeableOpen();
			row.onSwipeableClose();
		}, SETTLE_MS);
	}

	const moved = slide && {
		transform: `translateX(${-slide.by}px)`,
		transition: slide.held ? "none" : `transform ${SETTLE_MS}ms ease-out`,
	};
	return (
		<div
			data-testid={testID}
			style={slide ? SLIDING : AT_REST}
			onPointerDown={press}
			onPointerMove={drag}
			onPointerUp={release}
			onPointerCancel={release}
			onPointerLeave={release}
		>
			{slide && <div style={BEHIND}>{row.renderRightActions()}</div>}
			<div style={moved ?? undefined}>{children}</div>
		</div>
	);
}

const AT_REST: CSSProperties = { touchAction: "pan-y pinch-zoom", userSelect: "none" };
const SLIDING: CSSProperties = { ...AT_REST, position: "relative", overflow: "hidden" };
const BEHIND: CSSProperties = { position: "absolute", inset: 0, display: "flex" };
