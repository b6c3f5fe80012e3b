import { type FieldError, fieldMessage } from "@guest-pass/rules";
import { useState } from "react";
import type { Focusable } from "@/device/pickers/props";
import { useWording } from "./useWording";

export interface FieldBinding {
	ref(control: Focusable | null): void;
	error: string | undefined;
}

interface FieldErrors {
	/** The props that tie a control to its field's error. */
	bind(field: string): FieldBinding;
	focus(field: string): void;
	focusFirst(errors: readonly FieldError[]): void;
}

export function useFieldErrors(shown: readonly FieldError[]): FieldErrors {
	const { locale } = useWording();
	const [controls] = useState(() => new Map<string, Focusable | null>());

	return {
		bind(field) {
			const error = shown.find((fault) => fault.field === field);
			return {
				ref: (control) => void controls.set(field, control),
				error: error && fieldMessage(error, locale),
			};
		},
		focus: (field) => controls.get(field)?.focus(),
		focusFirst(errors) {
			errors
				.map(({ field }) => controls.get(field))
				.find(Boolean)
				?.focus();
		},
	};
}
