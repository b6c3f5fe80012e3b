import { type FieldError, fieldMessage } from "@guest-pass/rules";
import { createRef, type RefObject, useCallback, useState } from "react";
import type { Focusable } from "@/device/pickers/props";
import { useWording } from "@/i18n/wording";

export interface FieldBinding {
	ref: RefObject<Focusable | null>;
	error: string | undefined;
}

interface FieldErrors {
	/** The props that tie a control to its field's error. They change only when the error does. */
	bind(field: string): FieldBinding;
	focus(field: string): void;
	focusFirst(errors: readonly FieldError[]): void;
}

export function useFieldErrors(shown: readonly FieldError[]): FieldErrors {
	const { locale } = useWording();
	const [refs] = useState(() => new Map<string, FieldBinding["ref"]>());

	return {
		bind(field) {
			const ref = refs.get(field) ?? createRef<Focusable>();
			refs.set(field, ref);
			const error = shown.find((fault) => fault.field === field);
			return { ref, error: error && fieldMessage(error, locale) };
		},
		focus: useCallback((field) => refs.get(field)?.current?.focus(), [refs]),
		focusFirst(errors) {
			errors
				.map(({ field }) => refs.get(field)?.current)
				.find(Boolean)
				?.focus();
		},
	};
}
