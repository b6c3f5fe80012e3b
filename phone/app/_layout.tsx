import { PALETTES } from "@guest-pass/rules";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { AppProviders } from "@/components/ui/AppProviders";
import { Route, ScreenStack } from "@/device/navigators";
import { launch } from "@/stores/sync/launch";
import { usePreferences } from "@/stores/session/preferences";
import { useSignIn } from "@/stores/session/sign-in";

/** Home lies under any screen that a link or a reload opens. */
export const unstable_settings = { anchor: "(tabs)" };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
	const phase = useSignIn((signIn) => signIn.phase);
	const theme = usePreferences((preferences) => preferences.theme);

	useEffect(launch, []);
	useEffect(() => {
		if (phase !== "loading") SplashScreen.hide();
	}, [phase]);

	if (phase === "loading") return null;
	return (
		<AppProviders>
			<StatusBar style={theme === "dark" ? "light" : "dark"} />
			<ScreenStack background={PALETTES[theme].page} likelyNext={["new-pass", "past-guests"]}>
				<Stack.Protected guard={phase === "in"}>
					<Route name="(tabs)" />
					<Route name="new-pass" />
					<Route name="past-guests" />
					<Route name="earlier" />
					<Route name="pass/[id]" />
					<Route name="cancel/[id]" />
					<Route name="request-deletion" />
				</Stack.Protected>
				<Stack.Protected guard={phase === "out"}>
					<Route name="sign-in" />
					<Route name="forgot-password" />
				</Stack.Protected>
				<Route name="set-password" />
			</ScreenStack>
		</AppProviders>
	);
}
