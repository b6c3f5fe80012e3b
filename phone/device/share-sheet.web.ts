/** Where the browser has no share sheet, the message goes to the clipboard or the texting app. */
export async function shareMessage(message: string): Promise<"offered" | "copied"> {
	try {
		await navigator.share({ text: message });
		return "offered";
	} catch (error) {
		if (error instanceof DOMException && error.name === "AbortError") return "offered";
	}
	try {
		await navigator.clipboard.writeText(message);
		return "copied";
	} catch {
		window.location.href = `sms:?&body=${encodeURIComponent(message)}`;
		return "offered";
	}
}
