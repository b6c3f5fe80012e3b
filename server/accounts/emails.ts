import { domainToUnicode } from "node:url";
import { emailField } from "@guest-pass/rules";

/**
 * The one spelling under which an email is stored. Word processors curl apostrophes, and browsers
 * rewrite an accented domain as xn--…
 */
export function canonicalEmail(email: string): string {
	return email
		.replace(/[\u00b4\u02bc\u2018\u2019\u2032]/g, "'")
		.replace(/(?<=@)[\p{L}\p{M}\p{Nd}.-]+$/u, (domain) => domainToUnicode(domain) || domain);
}

/** An email that is about to be stored. */
export const accountEmailField = emailField.overwrite(canonicalEmail);
