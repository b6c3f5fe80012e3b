// Release 0.1.0 saved one flat draft, with the key of a Send that was still unanswered.
import * as z from "zod";
import { retiredStore, save } from "@/stores/persistence/saved-store";
import { creation } from "./creation";
import { draft } from "./draft";
import { BLANK_FORM } from "./form";
import { passRequestOf } from "./submission";
import { viewOf } from "./view";

retiredStore({
	name: "draft",
	schema: z.object({
		guestName: z.string(),
		passTypeId: z.string().nullable(),
		startDate: z.iso.date().nullable(),
		endDate: z.iso.date().nullable(),
		guestMobile: z.string(),
		textRequested: z.boolean(),
		note: z.string(),
		key: z.string().nullable(),
		carriedOver: z.boolean(),
	}),
	async adopt({ guestName, guestMobile, textRequested, key, carriedOver, ...fields }) {
		if (carriedOver) return true;
		const form = {
			...BLANK_FORM,
			...fields,
			id: key,
			guests: [{ guestName, guestId: null, guestMobile }],
			endIsFixed: fields.endDate !== null,
			textRequested: guestMobile.trim() ? textRequested : null,
		};
		const request = { kind: "pass", body: passRequestOf(viewOf(form)) } as const;
		const keyIsSafe = !key || (await creation.adopt({ formId: key, request }, key));
		return (await save(draft, form)) && keyIsSafe;
	},
});
