import { type RefObject, useEffect, useRef } from "react";
import { Dimensions, type ScrollView, type View } from "react-native";

/** How far down the window an error ends up: low enough to show its field, and above any keyboard. */
const SHARE_OF_WINDOW = 0.3;

/** A public method on phones and in browsers, which React Native's type declarations leave out. */
type WithContent = ScrollView & { getInnerViewRef(): View };

interface ErrorInView {
	scrollRef: RefObject<ScrollView | null>;
	/** For a view that ends with the error. */
	errorRef: RefObject<View | null>;
}

/** Scrolls to a form's first error, each time that `refusals` rises. */
export function useErrorInView(refusals: number): ErrorInView {
	const scrollRef = useRef<ScrollView>(null);
	const errorRef = useRef<View>(null);

	useEffect(() => {
		if (refusals === 0) return;
		// Focusing the field scrolls too, and only far enough to show its caret.
		const frame = requestAnimationFrame(() => {
			const scroll = scrollRef.current;
			if (!scroll) return;
			errorRef.current?.measureLayout(
				(scroll as WithContent).getInnerViewRef(),
				(_x, y, _width, height) => {
					const room = Dimensions.get("window").height * SHARE_OF_WINDOW;
					scroll.scrollTo({ y: Math.max(y + height - room, 0), animated: false });
				},
			);
		});
		return () => cancelAnimationFrame(frame);
	}, [refusals]);

	return { scrollRef, errorRef };
}
