import { AccessibilityInfo } from "react-native";

export function announce(message: string): void {
	AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Reads out an alert that has just appeared. */
export const announceAlert = announce;
