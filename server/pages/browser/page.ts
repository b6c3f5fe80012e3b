const TIMEOUT_MS = 15_000;

export const SIGN_IN = "/office/sign-in";

/** Marks a request that the page makes by itself, which must not keep a shift going for ever. */
export const UNATTENDED = { headers: { "x-unattended": "1" } };

/** The server did nothing, and sent the request on to the sign-in page. */
export class ShiftEnded extends Error {
	constructor(readonly signInUrl: string) {
		super("The shift has ended.");
	}
}

export function find<Found extends HTMLElement>(
	selector: string,
	within: ParentNode = document,
): Found {
	const found = within.querySelector<Found>(selector);
	if (!found) throw new Error(`The page has no ${selector}.`);
	return found;
}

export function findAll<Found extends HTMLElement>(
	selector: string,
	within: ParentNode = document,
): Found[] {
	return [...within.querySelectorAll<Found>(selector)];
}

export function copyTemplate(selector: string, within: ParentNode = document): HTMLElement {
	const { content } = find<HTMLTemplateElement>(selector, within);
	return document.importNode(find("*", content), true);
}

/** Leaves unchanged words alone, since a screen reader would read them out again. */
export function say(id: "notice" | "problem", words: string): void {
	const line = find(`#${id}`);
	if (line.textContent !== words) line.textContent = words;
}

/** Fetches a page without leaving this one. */
export async function fetchPage(url: string, init: RequestInit = {}): Promise<Document> {
	const response = await fetch(url, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
	if (new URL(response.url).pathname === SIGN_IN) throw new ShiftEnded(response.url);
	return new DOMParser().parseFromString(await response.text(), "text/html");
}

export function postForm(form: HTMLFormElement): Promise<Document> {
	const body = new URLSearchParams([...new FormData(form)] as string[][]);
	return fetchPage(form.action, { method: "POST", body });
}
