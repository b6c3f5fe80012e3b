import { useMotify } from "moti/author";
import type { ReactNode } from "react";
import Animated, { ReduceMotion } from "react-native-reanimated";

export interface MotionProps {
	from: { scale: number; translateY: number };
	durationMs: number;
	children: ReactNode;
}

const AT_REST = { scale: 1, translateY: 0 };

/** Moves its content to rest as it appears, except under Reduce Motion. */
export function Motion({ from, durationMs, children }: MotionProps): ReactNode {
	const { style } = useMotify({
		from,
		animate: AT_REST,
		transition: { type: "timing", duration: durationMs, reduceMotion: ReduceMotion.System },
	});
	return <Animated.View style={style}>{children}</Animated.View>;
}
