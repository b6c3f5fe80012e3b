const LINGER_MS = 5000;

const region = document.createElement("div");
region.id = "announcements";
region.setAttribute("aria-live", "polite");
region.style.cssText =
	"position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(message: string): void {
	const line = document.createElement("p");
	line.textContent = message;
	region.append(line);
	setTimeout(() => line.remove(), LINGER_MS);
}

/** Browsers read out an element with the alert role by themselves. */
export function announceAlert(_message: string): void {}
