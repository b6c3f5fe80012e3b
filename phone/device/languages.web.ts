/** expo-localization would also look up each one's region and calendar, which is slow at launch. */
export function preferredLanguages(): string[] {
	return navigator.languages.map((tag) => tag.replace(/-.*/, "").toLowerCase());
}
