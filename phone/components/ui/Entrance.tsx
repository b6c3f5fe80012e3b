import { type ReactNode, useState } from "react";
import { Motion } from "@/device/Motion";

const DURATION_MS = 150;

// Nothing fades, so the content is there to read even if an animation never runs.
const STARTS = {
	chip: { scale: 0.85, translateY: 0 },
	row: { scale: 1, translateY: -10 },
};

interface Props {
	as: keyof typeof STARTS;
	when: boolean;
	children: ReactNode;
}

/** Eases its content in, if `when` is true as it first appears. Otherwise it costs nothing. */
export function Entrance({ as, when, children }: Props): ReactNode {
	const [moves] = useState(when);
	if (!moves) return children;
	return (
		<Motion from={STARTS[as]} durationMs={DURATION_MS}>
			{children}
		</Motion>
	);
}
