// Tabs share one sign-in. When another tab begins or ends it, this one starts over.
window.addEventListener("storage", ({ key, oldValue, newValue }) => {
	if (key !== "guest-pass.sign-in") return;
	if (oldValue === null || newValue === null) window.location.reload();
});

// A page that comes back from the browser's history has missed those events.
window.addEventListener("pageshow", ({ persisted }) => persisted && window.location.reload());

export async function readSecret(name: string): Promise<string | null> {
	return localStorage.getItem(`guest-pass.${name}`);
}

export async function writeSecret(name: string, secret: string): Promise<void> {
	localStorage.setItem(`guest-pass.${name}`, secret);
}

export async function deleteSecret(name: string): Promise<void> {
	localStorage.removeItem(`guest-pass.${name}`);
}
