const TIMEOUT_MS = 15_000;

export const SIGN_IN = "/office/sign-in";
export const UNREACHABLE = "Couldn't reach the server. Try again.";

export function byId<Found extends HTMLElement>(id: string, within: Document = document): Found {
	const found = within.getElementById(id);
	if (!found) throw new Error(`The page has no #${id}.`);
	return found as Found;
}

/** Leaves unchanged words alone, since a screen reader would read them out again. */
export function say(id: "notice" | "problem", words: string): void {
	if (byId(id).textContent !== words) byId(id).textContent = words;
}

/** Fetches a page without leaving this one, unless the shift has ended. */
export async function fetchPage(url: string, init: RequestInit = {}): Promise<Document> {
	const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
	if (new URL(response.url).pathname === SIGN_IN) location.assign(response.url);
	return new DOMParser().parseFromString(await response.text(), "text/html");
}

export function postForm(form: HTMLFormElement): Promise<Document> {
	const body = new URLSearchParams([...new FormData(form)] as string[][]);
	return fetchPage(form.action, { method: "POST", body });
}
