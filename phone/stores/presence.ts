import { AppState } from "react-native";
import { create } from "zustand";
import { watchConnection } from "@/device/connection";

export const usePresence = create(() => ({ online: true, inFront: true }));

export function watchPresence(): () => void {
	usePresence.setState({ inFront: AppState.currentState !== "background" });
	const appState = AppState.addEventListener("change", (state) =>
		usePresence.setState({ inFront: state !== "background" }),
	);
	const stopWatchingConnection = watchConnection((online) => usePresence.setState({ online }));
	return () => {
		appState.remove();
		stopWatchingConnection();
	};
}
