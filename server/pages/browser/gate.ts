import { offerCamera } from "./camera";
import { byId, fetchPage, postForm, say, UNREACHABLE } from "./page";

/** Swaps the verdict in place, so that no keystroke is lost to a page load and the camera stays on. */
export function runGate(field: HTMLInputElement): void {
	const verdict = byId("verdict");
	let latest = 0;

	function showTemplate(id: string): void {
		verdict.replaceChildren(byId<HTMLTemplateElement>(id).content.cloneNode(true));
	}

	/** Shows the answer, unless a later request has been made: that one is about the car in front. */
	async function show(
		request: Promise<Document>,
		failed: (isLatest: boolean) => void,
	): Promise<void> {
		const mine = ++latest;
		say("problem", "");
		field.focus();
		history.replaceState(null, "", "/gate");
		try {
			const answer = byId("verdict", await request);
			if (mine === latest) verdict.replaceChildren(...answer.children);
		} catch {
			failed(mine === latest);
		}
	}

	function lookUp(code: string): void {
		field.value = "";
		showTemplate("waiting");
		void show(fetchPage(`/gate?${new URLSearchParams({ code })}`), (isLatest) => {
			if (isLatest) showTemplate("unreachable");
		});
	}

	field.form?.addEventListener("submit", (event) => {
		event.preventDefault();
		// Some scanners end with two Enters.
		if (field.value.trim()) lookUp(field.value);
	});

	// After a failure the form stays, with its key, so that trying again cannot admit twice.
	verdict.addEventListener("submit", (event) => {
		event.preventDefault();
		void show(postForm(event.target as HTMLFormElement), (isLatest) =>
			say("problem", isLatest ? UNREACHABLE : "The last guest's entry may not have been logged."),
		);
	});

	// A scanner types wherever the focus is, and its Enter must never land on Admit.
	document.addEventListener("keydown", ({ key, ctrlKey, metaKey }) => {
		if (/^\S$/u.test(key) && !ctrlKey && !metaKey) field.focus();
	});
	document.addEventListener("click", ({ detail }) => {
		if (detail > 0 && !getSelection()?.toString()) field.focus({ preventScroll: true });
	});
	offerCamera(field, lookUp);
}
