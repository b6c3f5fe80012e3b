import { say, SIGN_IN } from "./page";

const KEY = "sent-form";
const FIELDS = ".field :is(input:not([type=password], [type=file]), select), .toggle input";

interface Draft {
	action: string;
	values: (string | boolean)[];
}

function fieldsOf(form: HTMLFormElement): HTMLInputElement[] {
	return [...form.querySelectorAll<HTMLInputElement>(FIELDS)];
}

function valueProperty({ type }: HTMLInputElement): "checked" | "value" {
	return type === "checkbox" ? "checked" : "value";
}

function refill({ action, values }: Draft): void {
	const form = [...document.forms].find((form) => form.action === action);
	if (!form) return;
	fieldsOf(form).forEach((field, index) =>
		Object.assign(field, { [valueProperty(field)]: values[index] }),
	);
	form.closest("details")?.setAttribute("open", "");
	say("notice", "Your shift had ended, so this wasn't saved. Check it, and send it again.");
}

/** A form sent after the shift has ended leads to the sign-in. What it held is put back afterwards. */
export function keepDraftAcrossSignIn(): void {
	if (location.pathname === SIGN_IN) return;
	const draft = sessionStorage.getItem(KEY);
	sessionStorage.removeItem(KEY);
	if (draft && document.referrer.startsWith(location.origin + SIGN_IN)) refill(JSON.parse(draft));

	document.addEventListener("submit", ({ target }) => {
		const form = target as HTMLFormElement;
		const values = fieldsOf(form).map((field) => field[valueProperty(field)]);
		if (form.method === "post" && values.length > 0)
			sessionStorage.setItem(KEY, JSON.stringify({ action: form.action, values }));
	});
}
