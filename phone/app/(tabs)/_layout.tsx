import { Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { TabBar } from "@/components/home/TabBar";
import { layer } from "@/device/layers";

export default function TabsLayout(): ReactNode {
	return (
		<Tabs
			screenLayout={layer}
			screenOptions={{ headerShown: false }}
			tabBar={({ state }) => <TabBar onHome={state.index === 0} />}
		>
			<Tabs.Screen name="index" />
			<Tabs.Screen name="settings" />
		</Tabs>
	);
}
