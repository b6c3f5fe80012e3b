import { useMotify } from "moti/author";
import { type ReactNode, useState } from "react";
import Animated, { useReducedMotion } from "react-native-reanimated";

const TRANSITION = { type: "timing", duration: 150 } as const;

// Nothing fades, so the content is there to read even if an animation never runs.
const MOVES = {
	chip: { from: { scale: 0.85 }, animate: { scale: 1 } },
	row: { from: { translateY: -10 }, animate: { translateY: 0 } },
};

interface Props {
	as: keyof typeof MOVES;
	children: ReactNode;
}

function Moving({ as, children }: Props): ReactNode {
	const { style } = useMotify({ ...MOVES[as], transition: TRANSITION });
	return <Animated.View style={style}>{children}</Animated.View>;
}

/** Eases its content in, if `when` is true as it first appears. Otherwise it costs nothing. */
export function Entrance({ when, ...props }: Props & { when: boolean }): ReactNode {
	const [moves] = useState(when);
	const still = useReducedMotion();
	return moves && !still ? <Moving {...props} /> : props.children;
}
