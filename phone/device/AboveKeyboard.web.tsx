import { type ReactNode, useEffect, useSyncExternalStore } from "react";
import { View } from "react-native";

const viewport = window.visualViewport!;

function watchViewport(onChange: () => void): () => void {
	const watching = new AbortController();
	for (const event of ["resize", "scroll"])
		viewport.addEventListener(event, onChange, { signal: watching.signal });
	return () => watching.abort();
}

// Pinching also shrinks and moves the viewport, and the page must not follow that.
const visibleHeight = (): number => Math.round(viewport.height * viewport.scale);
const visibleTop = (): number => (viewport.scale > 1 ? 0 : viewport.pageTop);

/** Safari lays its keyboard over the page, and only the visual viewport says how much is left. */
export function AboveKeyboard({ children }: { children: ReactNode }): ReactNode {
	const height = useSyncExternalStore(watchViewport, visibleHeight);
	const top = useSyncExternalStore(watchViewport, visibleTop);
	useEffect(() => {
		document.querySelector("input:focus, textarea:focus")?.scrollIntoView({ block: "nearest" });
	}, [height]);
	return <View style={{ height, top }}>{children}</View>;
}
