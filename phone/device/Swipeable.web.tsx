import type { ComponentProps, ReactNode } from "react";
import PlainSwipeable from "react-native-gesture-handler/Swipeable";

/** A browser has no second thread for Reanimated to use, so the plain row does as well without it. */
export function Swipeable(props: ComponentProps<typeof PlainSwipeable>): ReactNode {
	return <PlainSwipeable useNativeAnimations={false} {...props} />;
}
