import { useIsFocused } from "expo-router";
import type { ReactElement } from "react";

/**
 * Keeps the stack from giving the screens beneath `display: none`, under which a list measures
 * every row as empty and comes back blank.
 */
export const PRESENTATION = "transparentModal";

function Layer({ children }: { children: ReactElement }): ReactElement {
	const contentVisibility = useIsFocused() ? "visible" : "hidden";
	return (
		<div
			style={{
				position: "absolute",
				inset: 0,
				display: "flex",
				flexDirection: "column",
				contentVisibility,
			}}
		>
			{children}
		</div>
	);
}

/** Hides a screen while another is in front, from Tab as from the eye, and keeps its layout. */
export function layer({ children }: { children: ReactElement }): ReactElement {
	return <Layer>{children}</Layer>;
}
