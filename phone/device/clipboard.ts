import { setStringAsync } from "expo-clipboard";

/** Whether the text was copied. A browser may refuse. */
export function copyText(text: string): Promise<boolean> {
	return setStringAsync(text).catch(() => false);
}
