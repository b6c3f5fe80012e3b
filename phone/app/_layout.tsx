import { PALETTES } from "@guest-pass/rules";
import { SplashScreen, Stack } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { WordingProvider } from "@/i18n/WordingProvider";
import { ThemeProvider } from "@/theme/ThemeProvider";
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
		<GestureHandlerRootView>
			<ThemeProvider>
				<WordingProvider>
					<StatusBar style={theme === "dark" ? "light" : "dark"} />
					<Stack
						screenOptions={{
							headerShown: false,
							animation: "none",
							contentStyle: { backgroundColor: PALETTES[theme].page },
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
				</WordingProvider>
			</ThemeProvider>
		</GestureHandlerRootView>
	);
}
