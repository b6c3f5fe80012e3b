import { PALETTES } from "@guest-pass/rules";
import { type ErrorBoundaryProps, SplashScreen, Stack } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { Recovery } from "@/components/account/Recovery";
import { AppFrame } from "@/components/ui/AppFrame";
import { keepAppOffline, keepSavedData } from "@/device/offline-copy";
import { useLinkAfterSignIn } from "@/hooks/useLinkAfterSignIn";
import { usePreferences } from "@/stores/session/preferences";
import { useSignIn } from "@/stores/session/sign-in";
import { launch } from "@/stores/sync/launch";

/** Home lies under any screen that a link or a reload opens. */
export const unstable_settings = { anchor: "(tabs)" };

void SplashScreen.preventAutoHideAsync();
keepAppOffline();

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
	return (
		<AppFrame>
			<Recovery onRetry={retry} />
		</AppFrame>
	);
}

export default function RootLayout(): ReactNode {
	const phase = useSignIn((signIn) => signIn.phase);
	const backgroundColor = usePreferences(({ theme }) => PALETTES[theme].page);

	useEffect(launch, []);
	useEffect(() => {
		if (phase !== "loading") SplashScreen.hide();
		if (phase === "in") keepSavedData();
	}, [phase]);
	useLinkAfterSignIn();

	if (phase === "loading") return null;
	return (
		<AppFrame>
			<Stack
				screenOptions={{ headerShown: false, animation: "none", contentStyle: { backgroundColor } }}
			>
				<Stack.Protected guard={phase === "in"}>
					<Stack.Screen name="(tabs)" />
					<Stack.Screen name="new-pass" />
					<Stack.Screen name="past-guests" />
					<Stack.Screen name="earlier" />
					<Stack.Screen name="pass/[id]" />
					<Stack.Screen name="cancel/[id]" />
					<Stack.Screen name="party/[id]" />
					<Stack.Screen name="cancel-party/[id]" />
					<Stack.Screen name="guest/[id]" />
					<Stack.Screen name="request-deletion" />
					<Stack.Screen name="sign-out" />
				</Stack.Protected>
				<Stack.Protected guard={phase === "out"}>
					<Stack.Screen name="sign-in" />
					<Stack.Screen name="forgot-password" />
				</Stack.Protected>
				<Stack.Screen name="set-password" />
			</Stack>
		</AppFrame>
	);
}
