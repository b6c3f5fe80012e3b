import isEqual from "fast-deep-equal";
import { create, createStore } from "zustand";
import { usePassStore } from "@/stores/passes/passes";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";
import { unsentPart } from "./landed";
import { BLANK_FORM, type Form, formSchema, type FormStore } from "./form";
import { formForChange, rebased } from "./sources";
import { submissionOf } from "./submission";
import { viewOf } from "./view";

/** The blank form, which alone outlasts a restart. */
export const draft: FormStore = erasedOnSignOut(
	savedStore({ name: "form", schema: formSchema, initial: BLANK_FORM }),
);

/** What any other form is for. The key names its purpose, and its guest, pass or party. */
export interface FormSource {
	key: string;
	start: Form;
}

/** The latest form for each key, until it is sent, so that going back loses nothing. */
const useUnsentForms = erasedOnSignOut(
	create(() => new Map<string, { start: Form; store: FormStore }>()),
);

function keepUnsent(store: FormStore, { key, start }: FormSource): void {
	useUnsentForms.setState((forms) => new Map(forms).set(key, { start, store }), true);
}

export function forgetUnsent(store: FormStore): void {
	useUnsentForms.setState(
		(forms) => new Map([...forms].filter(([, form]) => form.store !== store)),
		true,
	);
}

/** The form as the resident left it, if it holds edits that have yet to land. */
function editsLeftIn({ key, start }: FormSource): Form | undefined {
	const left = useUnsentForms.getState().get(key);
	const unsent = left && unsentPart(left.store.getState());
	if (!unsent || unsent === BLANK_FORM) return undefined;
	const form = rebased(unsent, left.start, start);
	if (isEqual({ ...form, id: null, usualTypeId: null }, start)) return undefined;
	const { request, errors } = submissionOf(viewOf(form));
	const hasLanded = "edited" in request && Object.keys(request.edited).length + errors.length === 0;
	return hasLanded ? undefined : form;
}

/** The forms that are open, topmost last. */
let openForms: FormStore[] = [];

/** The draft, or given a source, a form of its own. `resumed` says that it holds earlier edits. */
export function storeFor(source: FormSource | undefined): { store: FormStore; resumed: boolean } {
	if (!source) {
		draft.setState(unsentPart(draft.getState()));
		return { store: draft, resumed: false };
	}
	const left = editsLeftIn(source);
	return { store: createStore(() => left ?? source.start), resumed: left !== undefined };
}

/** Counts a form as open until the returned function is called. */
export function keepOpen(store: FormStore, source: FormSource | undefined): () => void {
	openForms = [...openForms, store];
	if (source) keepUnsent(store, source);
	const stopFollowing = usePassStore.subscribe((now, previous) => {
		const form = store.getState();
		const { target } = form;
		if (target.kind !== "change" || form.madePassId) return;
		const [before, after] = [previous, now].map(({ passes }) =>
			passes.find(({ id }) => id === target.passId),
		);
		if (!before || !after || before === after) return;
		const start = formForChange(after);
		store.setState(rebased(form, formForChange(before), start));
		if (source && useUnsentForms.getState().has(source.key))
			keepUnsent(store, { ...source, start });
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
	const unsent = [...useUnsentForms.getState().values()].map(({ store }) => store);
	return [...new Set([...openForms, ...unsent, draft])].filter(
		(store) => store.getState().id === id,
	);
}
