import * as z from "zod";
import type { Checked } from "./fields";
import {
	fieldErrors,
	mobileField,
	nameField,
	noteField,
	type PassPolicy,
	passTypeField,
} from "./pass-fields";
import type { Guest } from "./schemas";

/** A field that is left out stays as it is. */
export const guestEditSchema = z
	.object({
		name: z.string(),
		mobile: z.string().nullable(),
		note: z.string().nullable(),
		lastPassTypeId: z.string(),
		lastTextRequested: z.boolean(),
	})
	.partial();
export type GuestEdit = z.infer<typeof guestEditSchema>;

type Editable = Pick<Guest, keyof GuestEdit>;

/** The one check of an edit to a saved guest, run by the form and by the server. */
export function checkGuestEdit(
	guest: Editable,
	edit: GuestEdit,
	policy: Pick<PassPolicy, "country" | "passTypes">,
): Checked<Editable> {
	const name = nameField(edit.name ?? guest.name);
	const mobile = mobileField(edit.mobile === undefined ? guest.mobile : edit.mobile, {
		country: policy.country,
		textRequested: edit.lastTextRequested,
		stored: guest.mobile,
	});
	const lastPassTypeId = edit.lastPassTypeId ?? guest.lastPassTypeId;
	const typeChanges = lastPassTypeId !== null && lastPassTypeId !== guest.lastPassTypeId;
	const note = noteField(edit.note === undefined ? guest.note : edit.note);
	const errors = fieldErrors({
		name: name.fault,
		mobile: mobile.fault,
		lastPassTypeId: typeChanges ? passTypeField(lastPassTypeId, policy).fault : null,
		note: note.fault,
	});
	if (errors.length > 0) return { ok: false, errors };

	const lastTextRequested =
		mobile.value !== null && (edit.lastTextRequested ?? guest.lastTextRequested);
	return {
		ok: true,
		value: {
			name: name.value,
			mobile: mobile.value,
			note: note.value,
			lastPassTypeId,
			lastTextRequested,
		},
	};
}
