// expo-router's own views wrap every screen in a header and animations that the app does not use,
// and hide covered screens with `display: none`, under which a list measures its rows as empty.
import { Navigator, TabRouter } from "expo-router";
import type { ReactNode } from "react";
import { Layers } from "./Layers.web";
import type { ScreenStackProps, ScreenTabsProps } from "./navigators";

export const Route = Navigator.Screen;

// NavigationContent may be drawn only along with its navigator, which Layers does not keep to.
function Screens({ likelyNext }: Pick<ScreenStackProps, "likelyNext">): ReactNode {
	const { NavigationContent } = Navigator.useContext();
	return (
		<NavigationContent>
			<Layers likelyNext={likelyNext} />
		</NavigationContent>
	);
}

export function ScreenStack({ likelyNext, children }: ScreenStackProps): ReactNode {
	return (
		<Navigator>
			{children}
			<Screens likelyNext={likelyNext} />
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
			<Screens likelyNext={[]} />
			<Bar bar={bar} />
		</Navigator>
	);
}
