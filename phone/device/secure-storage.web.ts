const KEY = "guest-pass.sign-in";

// Tabs share one sign-in. When another tab begins or ends it, this one starts over.
window.addEventListener("storage", ({ key, oldValue, newValue }) => {
	if (key === KEY && (oldValue === null || newValue === null)) window.location.reload();
});

// A page that comes back from the browser's history has missed those events.
window.addEventListener("pageshow", ({ persisted }) => persisted && window.location.reload());

export async function readSecret(): Promise<string | null> {
	return localStorage.getItem(KEY);
}

export async function writeSecret(secret: string): Promise<void> {
	localStorage.setItem(KEY, secret);
}

export async function deleteSecret(): Promise<void> {
	localStorage.removeItem(KEY);
}
