import {
	checkGuestEdit,
	formatPhoneNumber,
	type Guest,
	type GuestEdit,
	type ProblemCode,
	readMobile,
} from "@guest-pass/rules";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { currentPolicy } from "@/stores/draft/view";
import { deleteGuest } from "@/stores/guests/deletion";
import { editGuest, useGuestEdits } from "@/stores/guests/guests";
import { goBack, useIsInFront } from "./navigation";
import { useAction } from "./useAction";
import { type FieldBinding, useFieldErrors } from "./useFieldErrors";
import { useGuests } from "./useGuests";

type Typed = Pick<Guest, "name" | "lastPassTypeId" | "lastTextRequested"> & {
	mobile: string;
	note: string;
};

const UNTOUCHED: GuestEdit = {};

interface GuestEditor {
	typed: Typed;
	/** The typed mobile, once it reads as one. */
	mobile: string | null;
	change(edit: GuestEdit): void;
	/** It opened with edits that the resident had gone back from. */
	resumed: boolean;
	discard(): void;
	bind(field: keyof GuestEdit): FieldBinding;
	/** Another saved guest on the same mobile. */
	duplicate: Guest | undefined;
	removesDuplicate: boolean;
	setRemovesDuplicate(removes: boolean): void;
	save(): void;
	busy: boolean;
	refusal: ProblemCode | null;
}

/** Only the fields that were touched are sent, so that an edit on another phone is not undone. */
export function useGuestEditor(guest: Guest): GuestEditor {
	const policy = currentPolicy();
	const guests = useGuests();
	const isInFront = useIsInFront();
	const { busy, problem, run } = useAction();
	const touched = useGuestEdits((edits) => edits[guest.id]) ?? UNTOUCHED;
	const [submitted, setSubmitted] = useState<GuestEdit | null>(null);
	const [idToRemove, setIdToRemove] = useState<string>();

	const shown = { ...guest, mobile: guest.mobile && formatPhoneNumber(guest.mobile), ...touched };
	const typed = { ...shown, mobile: shown.mobile ?? "", note: shown.note ?? "" };
	const mobile =
		touched.mobile === undefined ? guest.mobile : readMobile(typed.mobile, policy.country);
	const edit =
		touched.mobile?.trim() === ""
			? { ...touched, mobile: null, lastTextRequested: false }
			: touched;

	const checked = checkGuestEdit(guest, edit, policy);
	const isSaved = checked.ok && isEqual({ ...guest, ...checked.value }, guest);
	const [resumed, setResumed] = useState(touched !== UNTOUCHED && !isSaved);
	const answer = submitted === touched && checked.ok ? problem : null;
	const fields = useFieldErrors(
		answer?.fieldErrors ?? (submitted && !checked.ok ? checked.errors : []),
	);
	const duplicate = mobile
		? guests.find((other) => other.mobile === mobile && other.id !== guest.id)
		: undefined;
	const removesDuplicate = duplicate !== undefined && duplicate.id === idToRemove;

	function save(): void {
		setSubmitted(touched);
		if (!checked.ok) return fields.focusFirst(checked.errors);
		// From here on the edits may have landed, and could then no longer be discarded.
		setResumed(false);
		run(async () => {
			await editGuest(guest.id, edit);
			if (removesDuplicate) deleteGuest(duplicate);
			if (isInFront()) goBack();
		});
	}

	return {
		typed,
		mobile,
		change: (changes) =>
			useGuestEdits.setState((edits) => ({ [guest.id]: { ...edits[guest.id], ...changes } })),
		resumed,
		discard() {
			useGuestEdits.setState({ [guest.id]: undefined });
			setResumed(false);
		},
		bind: fields.bind,
		duplicate,
		removesDuplicate,
		setRemovesDuplicate: (removes) => setIdToRemove(removes ? duplicate?.id : undefined),
		save,
		busy,
		refusal: answer?.fieldErrors.length === 0 ? answer.code : null,
	};
}
