import { useMotify } from "moti/author";
import { type ReactNode, useState } from "react";
import Animated, { ReduceMotion } from "react-native-reanimated";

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

function Moving({ as, children }: Omit<Props, "when">): ReactNode {
	const { style } = useMotify({
		from: STARTS[as],
		animate: { scale: 1, translateY: 0 },
		transition: { type: "timing", duration: 150, reduceMotion: ReduceMotion.System },
	});
	return <Animated.View style={style}>{children}</Animated.View>;
}

/** Eases its content in, if `when` is true as it first appears. */
export function Entrance({ as, when, children }: Props): ReactNode {
	const [moves] = useState(when);
	return moves ? <Moving as={as}>{children}</Moving> : children;
}
