import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/home/TabBar";

export default function TabsLayout(): ReactNode {
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			tabBar={({ state, navigation }) => (
				<TabBar current={state.routeNames[state.index]} show={navigation.navigate} />
			)}
		/>
	);
}
