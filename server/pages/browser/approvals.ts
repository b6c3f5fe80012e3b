import { fetchPage, find, findAll, postForm, say, ShiftEnded, UNATTENDED } from "./page";

// No row ever moves or changes its size. One that no longer waits, or waits with other details,
// stays where it is with its outcome over its buttons, and whatever is new goes at the end.

const REFRESH_MS = 2000;
const OUTCOMES_AT_ONCE = 100;
const OUT_OF_DATE = "Couldn't reach the server, so this list may be out of date.";
const UNCONFIRMED = "Couldn't reach the server, so that decision may not be saved. Try again.";
const WAITING = "[data-request]:not(.settled)";

/** The rows and, in a party's row, the guests that can still be decided, by their keys. */
function waitingIn(list: ParentNode): Map<string, HTMLElement> {
	return new Map(findAll(WAITING, list).map((row) => [row.dataset.request!, row]));
}

function decisionOf(row: HTMLElement): HTMLElement {
	return find(":scope > .decision", row);
}

function settle(row: HTMLElement): void {
	row.classList.add("settled");
	for (const field of findAll<HTMLInputElement>("input", decisionOf(row))) field.readOnly = true;
}

/** A version also rises for what the row does not show, such as a guest's entry. */
function renew(row: HTMLElement, fresh: HTMLElement): void {
	const { value } = find<HTMLInputElement>("[name=version]", decisionOf(fresh));
	for (const version of findAll<HTMLInputElement>("[name=version]", decisionOf(row)))
		version.value = value;
	find(".starts", row).textContent = find(".starts", fresh).textContent;
}

function merge(list: HTMLElement, page: Document): void {
	const freshList = find("#approvals", page);
	const shown = waitingIn(list);
	const added = findAll(":scope > li", freshList).filter((row) =>
		[row.dataset.request!, ...waitingIn(row).keys()].some((key) => !shown.has(key)),
	);
	for (const row of added) row.remove();
	const kept = waitingIn(freshList);
	for (const [key, row] of shown) {
		const fresh = kept.get(key);
		if (fresh) renew(row, fresh);
		else settle(row);
	}
	list.append(...added);
	document.title = page.title;
}

function outcomeOf(row: HTMLElement): HTMLElement {
	return find(".outcome", decisionOf(row));
}

function tell(row: HTMLElement, words: string): void {
	// Long words scroll, which a keyboard can do only with the focus.
	Object.assign(outcomeOf(row), { textContent: words, tabIndex: 0 });
}

/** "Approved by Pat", or where a party's guests fared differently, each outcome with its count. */
function summarise(guests: HTMLElement[]): string {
	const outcomes = guests.map((guest) => outcomeOf(guest).textContent);
	const kinds = [...new Set(outcomes)];
	if (kinds.length === 1) return kinds[0]!;
	return kinds
		.map((kind) => `${kind} (${outcomes.filter((one) => one === kind).length})`)
		.join(" ");
}

async function tellOutcomes(list: HTMLElement): Promise<void> {
	const untold = findAll(".settled", list).filter((row) => !outcomeOf(row).textContent);
	const passes = untold.filter((row) => !row.matches(".party"));
	while (passes.length > 0) {
		const rows = passes.splice(0, OUTCOMES_AT_ONCE);
		const requests = rows.map((row) => row.dataset.request).join();
		const page = await fetchPage(`/office/outcomes?requests=${requests}`, UNATTENDED);
		const words = findAll("li", find("#outcomes", page));
		rows.forEach((row, index) => tell(row, words[index]!.textContent));
	}
	for (const party of untold.filter((row) => row.matches(".party")))
		tell(party, summarise(findAll("[data-request]", party)));
}

function report(error: unknown, words: string): void {
	if (error instanceof ShiftEnded) location.assign(error.signInUrl);
	else say("problem", words);
}

async function refresh(list: HTMLElement): Promise<void> {
	try {
		merge(list, await fetchPage("/office", UNATTENDED));
		await tellOutcomes(list);
		if ([OUT_OF_DATE, UNCONFIRMED].includes(find("#problem").textContent))
			say("problem", list.querySelector(`.unconfirmed${WAITING}`) ? UNCONFIRMED : "");
	} catch (error) {
		report(error, OUT_OF_DATE);
	}
}

export function keepApprovalsCurrent(list: HTMLElement): void {
	// One at a time, since a list that overtook a newer one would bring decided requests back.
	let refreshed = Promise.resolve();
	const refreshNext = (): Promise<void> => (refreshed = refreshed.then(() => refresh(list)));

	function refreshLater(): void {
		setTimeout(() => refreshNext().then(refreshLater), REFRESH_MS);
	}

	async function decide(form: HTMLFormElement, row: HTMLElement): Promise<void> {
		const page = await postForm(form);
		say("problem", find("#problem", page).textContent);
		const refusedField = page.querySelector(".field:has([aria-invalid])");
		if (refusedField) {
			find(".field", form).replaceWith(refusedField);
			return find("input", refusedField).focus();
		}
		await refreshNext();
		if (document.activeElement === document.body || row.contains(document.activeElement))
			outcomeOf(row).focus({ preventScroll: true });
	}

	list.addEventListener("submit", (event) => {
		event.preventDefault();
		const form = event.target as HTMLFormElement;
		const row = form.closest<HTMLElement>("[data-request]")!;
		if (row.ariaBusy || !row.matches(WAITING)) return;
		row.ariaBusy = "true";
		row.classList.remove("unconfirmed");
		decide(form, row)
			.catch((error: unknown) => {
				row.classList.add("unconfirmed");
				report(error, UNCONFIRMED);
			})
			.finally(() => (row.ariaBusy = null));
	});
	refreshLater();
}
