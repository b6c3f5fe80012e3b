import { Stack } from "expo-router";
import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";

export const Route = Stack.Screen;

export interface ScreenStackProps {
	background: string;
	/** The screens that a browser draws unseen, ahead of the tap that opens them. */
	likelyNext: ("new-pass" | "past-guests")[];
	/** A `Route` for each screen. */
	children: ReactNode;
}

export function ScreenStack({ background, children }: ScreenStackProps): ReactNode {
	const contentStyle = { backgroundColor: background };
	return (
		<Stack screenOptions={{ headerShown: false, animation: "none", contentStyle }}>
			{children}
		</Stack>
	);
}

export interface TabControls {
	current: string | undefined;
	show(tab: string): void;
}

export interface ScreenTabsProps {
	bar(controls: TabControls): ReactNode;
}

export function ScreenTabs({ bar }: ScreenTabsProps): ReactNode {
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={({ state, navigation }) =>
				bar({ current: state.routeNames[state.index], show: navigation.navigate })
			}
		/>
	);
}
