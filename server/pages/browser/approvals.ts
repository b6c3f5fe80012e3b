import { fetchPage, find, postForm, say, ShiftEnded } from "./page";

const REFRESH_MS = 2000;
const AIMING_MS = 1000;
const OUT_OF_DATE = "Couldn't reach the server, so this list may be out of date.";

/** Adds and removes rows, and leaves the others untouched with whatever is typed in them. */
function merge(list: HTMLElement, page: Document): void {
	const rows = [...find("#approvals", page).children];
	const wanted = new Set(rows.map(({ id }) => id));
	for (const row of [...list.children]) if (!wanted.has(row.id)) row.remove();
	let previous: Element | undefined;
	for (const row of rows) {
		const shown = document.getElementById(row.id);
		if (!shown && previous) previous.after(row);
		else if (!shown) list.prepend(row);
		previous = shown ?? row;
	}
	document.title = (rows.length > 0 ? `(${rows.length}) ` : "") + page.title;
}

export function keepApprovalsCurrent(list: HTMLElement): void {
	// Raised around each decision, so that a list read before it is never shown after it.
	let decisions = 0;
	let aimedAt = -Infinity;
	for (const type of ["pointermove", "pointerdown"]) {
		list.addEventListener(type, () => (aimedAt = performance.now()));
	}

	async function refresh(): Promise<void> {
		const before = decisions;
		try {
			const page = await fetchPage("/office", { headers: { "x-unattended": "1" } });
			// Rows must not move under a pointer that is on its way to Approve.
			if (before === decisions && performance.now() - aimedAt > AIMING_MS) merge(list, page);
			if (find("#problem").textContent === OUT_OF_DATE) say("problem", "");
		} catch (error) {
			if (error instanceof ShiftEnded) location.assign(error.signInUrl);
			say("problem", OUT_OF_DATE);
		}
		setTimeout(refresh, REFRESH_MS);
	}

	async function decide(form: HTMLFormElement): Promise<void> {
		const row = form.closest("li")!;
		decisions++;
		try {
			const page = await postForm(form);
			const refused = page.getElementById(row.id);
			merge(list, page);
			if (refused) row.replaceWith(refused);
			refused?.querySelector<HTMLElement>("[aria-invalid]")?.focus();
			for (const id of ["notice", "problem"] as const) say(id, find(`#${id}`, page).textContent);
		} catch (error) {
			if (error instanceof ShiftEnded) location.assign(error.signInUrl);
			say("problem", "Couldn't reach the server. Try again.");
		}
		decisions++;
	}

	list.addEventListener("submit", (event) => {
		event.preventDefault();
		void decide(event.target as HTMLFormElement);
	});
	setTimeout(refresh, REFRESH_MS);
}
