import type { ReactNode } from "react";
import { TabBar } from "@/components/home/TabBar";
import { ScreenTabs } from "@/device/navigators";

export default function TabsLayout(): ReactNode {
	return <ScreenTabs bar={(controls) => <TabBar {...controls} />} />;
}
