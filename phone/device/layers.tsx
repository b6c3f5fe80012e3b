import type { ReactElement } from "react";

export const PRESENTATION = "card";

/** A phone's navigator hides the screens beneath by itself. */
export function layer({ children }: { children: ReactElement }): ReactElement {
	return children;
}
