import { en } from "@/locales/en";
import { es } from "@/locales/es";

/** Each key that has wording, with the values that it takes. */
function outline(wording: object, prefix = ""): string[] {
	return Object.entries(wording)
		.flatMap(([key, text]) => {
			if (typeof text !== "string") return outline(text, `${prefix}${key}.`);
			return text.trim() ? `${prefix}${key} ${(text.match(/{{\w+}}/g) ?? []).sort()}` : [];
		})
		.sort();
}

test("English and Spanish have the same keys, with the same values in them", () => {
	expect(outline(es)).toEqual(outline(en));
});
