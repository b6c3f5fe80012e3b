import { expect, test } from "vitest";
import * as catalogs from "../catalogs";

/** Each key that has wording, with the values that it takes. */
function outline(wording: object, prefix = ""): string[] {
	return Object.entries(wording)
		.flatMap(([key, text]) => {
			if (typeof text !== "string") return outline(text, `${prefix}${key}.`);
			return text.trim() ? `${prefix}${key} ${(text.match(/{{\w+}}/g) ?? []).sort()}` : [];
		})
		.sort();
}

test.each(Object.keys(catalogs))("%s has the keys of English, with the same values", (locale) => {
	expect(outline(catalogs[locale].translation)).toEqual(outline(catalogs.en.translation));
});
