import { AppState } from "react-native";
import { create } from "zustand";
import { watchConnection } from "@/device/connection";

export const useAppState = create(() => ({ online: true, inFront: true }));

export function watchAppState(): () => void {
	useAppState.setState({ inFront: AppState.currentState !== "background" });
	const appState = AppState.addEventListener("change", (state) =>
		useAppState.setState({ inFront: state !== "background" }),
	);
	const stopWatchingConnection = watchConnection((online) => useAppState.setState({ online }));
	return () => {
		appState.remove();
		stopWatchingConnection();
	};
}
