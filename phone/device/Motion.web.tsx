import { type ReactNode, useLayoutEffect, useRef } from "react";
import { View } from "react-native";
import type { MotionProps } from "./Motion";

/** The browser's own animation, which spares the page a fifth of its script. */
export function Motion({ from, durationMs, children }: MotionProps): ReactNode {
	const box = useRef<View & HTMLElement>(null);
	const transform = `scale(${from.scale}) translateY(${from.translateY}px)`;

	useLayoutEffect(() => {
		if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
		box.current?.animate(
			{ transform: [transform, "none"] },
			{ duration: durationMs, easing: "ease-out" },
		);
	}, [transform, durationMs]);

	return <View ref={box}>{children}</View>;
}
