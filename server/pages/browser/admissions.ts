import { copyTemplate, find, findAll, postForm, ShiftEnded } from "./page";

// Each press of Admit becomes a panel that names the guest and ends in an outcome. When the next
// car takes its place, it moves to #outcomes and stays there, across a sign-in too, until OK.

const STORAGE_KEY = "gate-outcomes";
const UNSEEN_IN_FRONT = "#verdict > [data-outcome]:not([data-outcome=done])";
/** Within this time, admitting a guest whose entry is in doubt is the same visit. */
const SAME_VISIT_MS = 10 * 60_000;

interface Admission {
	action: string;
	key: string;
	guestName: string;
	/** An earlier try may have been logged. */
	inDoubt: boolean;
}

function panelOf(part: Element): HTMLElement {
	return part.closest(".panel")!;
}

function admissionOf(form: HTMLFormElement): Admission {
	const panel = panelOf(form);
	return {
		action: form.action,
		key: String(new FormData(form).get("key") ?? ""),
		guestName: find(".who", panel).textContent,
		inDoubt: panel.matches("[data-outcome=sending], [data-outcome=unconfirmed]"),
	};
}

function panelFor(template: string, { action, key, guestName }: Admission): HTMLElement {
	const panel = copyTemplate(template);
	find(".who", panel).textContent = guestName;
	find<HTMLFormElement>("form", panel).action = action;
	find<HTMLInputElement>("[name=key]", panel).value = key;
	return panel;
}

function save(): void {
	const unseen = findAll(`#outcomes > *, ${UNSEEN_IN_FRONT}`);
	sessionStorage.setItem(STORAGE_KEY, unseen.map(({ outerHTML }) => outerHTML).join(""));
}

function replace(panel: HTMLElement, next: HTMLElement, sentAt = panel.dataset.sentAt): void {
	next.dataset.sentAt = sentAt;
	panel.replaceWith(next);
	save();
}

/** Takes over an earlier try that has no answer, so that one visit is never logged twice. */
function resume(pressed: HTMLFormElement): Admission {
	const earlier = findAll<HTMLFormElement>("#outcomes form").find(
		(form) =>
			form !== pressed &&
			form.action === pressed.action &&
			Date.now() - Number(panelOf(form).dataset.sentAt) < SAME_VISIT_MS,
	);
	if (earlier) panelOf(earlier).remove();
	return admissionOf(earlier ?? pressed);
}

export async function sendAdmission(pressed: HTMLFormElement): Promise<void> {
	const admission = resume(pressed);
	const sending = panelFor("#sending", admission);
	// A success that is still listed was in plain view when the guard pressed this.
	for (const done of findAll("#outcomes > [data-outcome=done]")) done.remove();
	replace(panelOf(pressed), sending, String(Date.now()));
	try {
		const page = await postForm(find("form", sending));
		replace(sending, find("#verdict > [data-outcome]", page));
	} catch (error) {
		const shiftEnded = error instanceof ShiftEnded;
		find("#sign-in").hidden = !shiftEnded;
		replace(
			sending,
			panelFor(shiftEnded && !admission.inDoubt ? "#shift-ended" : "#unconfirmed", admission),
		);
	}
}

/** Clears the way for the next car. */
export function setOutcomeAside(): void {
	find("#outcomes").append(...findAll(UNSEEN_IN_FRONT));
}

export function restoreOutcomes(): void {
	const outcomes = find("#outcomes");
	outcomes.innerHTML = sessionStorage.getItem(STORAGE_KEY) ?? "";
	// Their replies went to the page before this one.
	for (const panel of findAll("[data-outcome=sending]", outcomes))
		replace(panel, panelFor("#unconfirmed", admissionOf(find("form", panel))));
	outcomes.addEventListener("click", ({ target }) => {
		if ((target as Element).matches(".seen")) panelOf(target as Element).remove();
		save();
	});
}
