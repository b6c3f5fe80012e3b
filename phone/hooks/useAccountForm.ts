import type { Checked, ProblemCode } from "@guest-pass/rules";
import { useState } from "react";
import { toProblem } from "@/api/problem";
import { useAction } from "./useAction";
import { type FieldBinding, useFieldErrors } from "./useFieldErrors";

interface TextBinding extends FieldBinding {
	value: string;
	onChangeText(text: string): void;
	onSubmitEditing(): void;
}

interface AccountForm<Field extends string> {
	bind(field: Field): TextBinding;
	focus(field: Field): void;
	/** The props of its `Submit`. */
	button: {
		onPress(): void;
		busy: boolean;
		/** A refusal that belongs to no one field. */
		refusal: ProblemCode | null;
		retryAfterSeconds: number | undefined;
	};
}

/** A short form of text fields: checked on submitting, and from then on as it is typed. */
export function useAccountForm<Field extends string, Value>(
	initial: Record<Field, string>,
	check: (typed: Record<Field, string>) => Checked<Value>,
	send: (value: Value) => Promise<unknown>,
): AccountForm<Field> {
	const [typed, setTyped] = useState(initial);
	const [submitted, setSubmitted] = useState<typeof typed | null>(null);
	const { busy, problem, run } = useAction();

	const checked = check(typed);
	const answer = submitted === typed && checked.ok ? problem : null;
	const ownErrors = submitted && !checked.ok ? checked.errors : [];
	const fields = useFieldErrors(answer?.fieldErrors ?? ownErrors);

	function submit(): void {
		setSubmitted(typed);
		if (!checked.ok) return fields.focusFirst(checked.errors);
		run(() =>
			send(checked.value).catch((error) => {
				fields.focusFirst(toProblem(error).fieldErrors);
				throw error;
			}),
		);
	}

	return {
		focus: fields.focus,
		button: {
			onPress: submit,
			busy,
			refusal: answer?.fieldErrors.length === 0 ? answer.code : null,
			retryAfterSeconds: answer?.retryAfterSeconds,
		},
		bind: (field) => ({
			...fields.bind(field),
			value: typed[field],
			onChangeText: (text) => setTyped((before) => ({ ...before, [field]: text })),
			onSubmitEditing: submit,
		}),
	};
}
