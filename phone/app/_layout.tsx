import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { layer, PRESENTATION } from "@/device/layers";
import { useColors, useTheme } from "@/hooks/useColors";
import { launch } from "@/stores/launch";
import { useSignIn } from "@/stores/sign-in";

/** Home lies under any screen that a link or a reload opens. */
export const unstable_settings = { anchor: "(tabs)" };

void SplashScreen.preventAutoHideAsync();

export default function RootLayout(): ReactNode {
	const phase = useSignIn((signIn) => signIn.phase);
	const theme = useTheme();
	const { page } = useColors();

	useEffect(launch, []);
	useEffect(() => {
		if (phase !== "loading") SplashScreen.hide();
	}, [phase]);

	if (phase === "loading") return null;
	return (
		<>
			<StatusBar style={theme === "dark" ? "light" : "dark"} />
			<Stack
				screenLayout={layer}
				screenOptions={{
					headerShown: false,
					animation: "none",
					presentation: PRESENTATION,
					contentStyle: { backgroundColor: page },
				}}
			>
				<Stack.Protected guard={phase === "in"}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="new-pass" />
					<Stack.Screen name="past-guests" />
					<Stack.Screen name="earlier" />
					<Stack.Screen name="pass/[id]" />
					<Stack.Screen name="cancel/[id]" />
					<Stack.Screen name="request-deletion" />
				</Stack.Protected>
				<Stack.Protected guard={phase === "out"}>
					<Stack.Screen name="sign-in" />
					<Stack.Screen name="forgot-password" />
				</Stack.Protected>
				<Stack.Screen name="set-password" />
			</Stack>
		</>
	);
}
