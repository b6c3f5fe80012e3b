import { createStore } from "zustand";
import { usePassStore } from "@/stores/passes/passes";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { unsentPart } from "./landed";
import { BLANK_FORM, type Form, formSchema, type FormStore } from "./form";
import { followPass } from "./sources";

/** The blank form, which alone is kept. */
export const draft: FormStore = erasedOnSignOut(
	savedStore({ name: "form", schema: formSchema, initial: BLANK_FORM }),
);

/** The forms that are open, topmost last. */
let openForms: FormStore[] = [];

/** The draft, or given a starting point, a form of its own that lasts as long as its screen. */
export function storeFor(start: Form | undefined): FormStore {
	if (start) return createStore(() => start);
	draft.setState(unsentPart(draft.getState()));
	return draft;
}

/** Counts a form as open until the returned function is called. */
export function keepOpen(store: FormStore): () => void {
	openForms = [...openForms, store];
	const stopFollowing = usePassStore.subscribe((now, previous) => {
		const form = store.getState();
		const { target } = form;
		if (target.kind !== "change" || form.madePassId) return;
		const [before, after] = [previous, now].map(({ passes }) =>
			passes.find(({ id }) => id === target.passId),
		);
		if (before && after && before !== after) store.setState(followPass(form, before, after));
	});
	return () => {
		stopFollowing();
		openForms = openForms.filter((other) => other !== store);
	};
}

export function topmostForm(): FormStore | undefined {
	return openForms.at(-1);
}

export function formsWithId(id: string): FormStore[] {
	return [...new Set([...openForms, draft])].filter((store) => store.getState().id === id);
}
