import * as Haptics from "expo-haptics";

// A phone without a motor refuses these, which is nothing to report.
const ignore = (): void => {};

export function pressHaptic(): void {
	Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light).catch(ignore);
}

export function outcomeHaptic(good: boolean): void {
	const { Success, Warning } = Haptics.NotificationFeedbackType;
	Haptics.notificationAsync(good ? Success : Warning).catch(ignore);
}
