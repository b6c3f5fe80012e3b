import { keepApprovalsCurrent } from "./approvals";
import { keepDraftAcrossSignIn } from "./drafts";
import { runGate } from "./gate";
import { find } from "./page";

// The pages work without this script. It adds what only a script can do.

const copy = document.getElementById("copy");
if (copy) copy.hidden = false;
copy?.addEventListener("click", () => {
	find<HTMLInputElement>("#link").select();
	// Unlike the clipboard API, this also works on a network without HTTPS.
	if (document.execCommand("copy")) copy.textContent = "Copied";
});

// The second half of a double click would land on whatever has taken the button's place.
document.addEventListener("click", (event) => {
	if (event.detail > 1 && (event.target as Element).closest("form button")) event.preventDefault();
});

// The cursor goes straight to the field that a button such as Deny reveals.
document.addEventListener(
	"toggle",
	({ target }) => {
		const details = target as HTMLDetailsElement;
		if (details.open) details.querySelector<HTMLElement>(".field input")?.focus();
	},
	{ capture: true },
);

keepDraftAcrossSignIn();
const approvals = document.getElementById("approvals");
if (approvals) keepApprovalsCurrent(approvals);
const code = document.querySelector<HTMLInputElement>("input#code");
if (code) runGate(code);
