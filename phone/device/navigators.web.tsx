// expo-router's own views wrap every screen in a header and animations that the app does not use,
// and hide covered screens with `display: none`, under which a list measures its rows as empty.
import { Navigator, TabRouter } from "expo-router";
import { type ReactNode, useState } from "react";
import type { ScreenStackProps, ScreenTabsProps } from "./navigators";

export const Route = Navigator.Screen;

/** Drawn once it first comes to the front. From then on it keeps its layout while it is covered. */
function Layer({ inFront, children }: { inFront: boolean; children: ReactNode }): ReactNode {
	const [drawn, setDrawn] = useState(inFront);
	if (inFront && !drawn) setDrawn(true);
	return (
		<div className="layer" aria-hidden={!inFront}>
			{drawn && children}
		</div>
	);
}

function Layers(): ReactNode {
	const { state, descriptors, NavigationContent } = Navigator.useContext();
	return (
		<NavigationContent>
			<div className="layers">
				{state.routes.map(({ key }, index) => (
					<Layer key={key} inFront={index === state.index}>
						{descriptors[key]?.render()}
					</Layer>
				))}
			</div>
		</NavigationContent>
	);
}

export function ScreenStack({ children }: ScreenStackProps): ReactNode {
	return (
		<Navigator>
			{children}
			<Layers />
		</Navigator>
	);
}

function Bar({ bar }: ScreenTabsProps): ReactNode {
	const { state, navigation } = Navigator.useContext();
	return bar({ current: state.routeNames[state.index], show: navigation.navigate });
}

export function ScreenTabs({ bar }: ScreenTabsProps): ReactNode {
	return (
		<Navigator router={TabRouter}>
			<Layers />
			<Bar bar={bar} />
		</Navigator>
	);
}
