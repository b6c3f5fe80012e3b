import type { FieldError } from "@guest-pass/rules";
import isEqual from "fast-deep-equal";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { outcomeHaptic } from "@/device/haptics";
import type { Outcome, ShowsItself } from "@/stores/actions/keyed";
import { type FormSource, keepOpen, storeFor } from "@/stores/draft/draft";
import type { Edit } from "@/stores/draft/edits";
import { BLANK_FORM, type Form } from "@/stores/draft/form";
import { actionOf, clearForm, editForm, sendForm } from "@/stores/draft/sending";
import { placeErrors, type Submission, submissionOf } from "@/stores/draft/submission";
import { type FormView, viewOf } from "@/stores/draft/view";
import { usePassStore } from "@/stores/passes/passes";
import { refreshAccount, useAccount } from "@/stores/session/account";
import { useToday } from "@/stores/session/day";
import { returnToResult, showSent, useIsInFront, useKeyedAction } from "./navigation";
import { useErrorInView } from "./useErrorInView";
import { type FieldBinding, useFieldErrors } from "./useFieldErrors";
import { useGuests } from "./useGuests";
import { useHasLasted } from "./useHasLasted";

// A pick is complete when it is made. Typing is judged only once Send has been tried.
const PICKED_FIELDS = ["passTypeId", "startDate", "endDate", "weekdays", "guests"];
/** Edits are ignored from the tap on. Dimming every field as well would only delay a quick reply. */
const LOCKS_AFTER_MS = 200;

export interface PassForm extends ReturnType<typeof useErrorInView> {
	fields: Form;
	view: FormView;
	submission: Submission;
	isEdited: boolean;
	/** It opened with edits that the resident had gone back from. */
	resumed: boolean;
	sending: boolean;
	/** The fields show that they take no edits. */
	locked: boolean;
	/** The field of the first error, once Send has been refused. */
	firstError: string | undefined;
	/** The line of a list that is open for typing. */
	openLine: number | null;
	setOpenLine(line: number | null): void;
	bind(field: string): FieldBinding;
	edit(change: Edit): void;
	send(): Promise<void>;
	/** Takes the form back to how it starts. */
	clear(): void;
}

function lineOf(field: string | undefined): number | null {
	const line = field?.match(/^guests\.(\d+)\./)?.[1];
	return line === undefined ? null : Number(line);
}

/** Joins a screen to its form: the draft, or one that has a `source`. */
export function usePassForm(source: FormSource | undefined): PassForm {
	const isInFront = useIsInFront();
	const run = useKeyedAction();
	const [opened] = useState(() => ({ source, ...storeFor(source) }));
	const { store } = opened;
	useEffect(() => keepOpen(opened.store, opened.source), [opened]);
	const [resumed, setResumed] = useState(opened.resumed);
	const fields = useStore(store);
	// The view follows all of these.
	useAccount();
	useGuests();
	usePassStore();
	useToday();

	const [action, subject] = actionOf(fields);
	const [awaiting, setAwaiting] = useState(false);
	const sending = action.useSending(subject) || awaiting;
	const locked = useHasLasted(sending, LOCKS_AFTER_MS);
	const [refusals, setRefusals] = useState(0);
	const [openLine, setOpenLine] = useState<number | null>(
		fields.target.kind === "addGuests" && !resumed ? 0 : null,
	);
	/** What the server refused and the phone's own check did not. It stands until the next edit. */
	const [refused, setRefused] = useState<{ fields: Form; errors: FieldError[] } | null>(null);

	const view = viewOf(fields);
	const submission = submissionOf(view);
	const isJudged = ({ field, code }: FieldError): boolean =>
		refusals > 0 ||
		code === "too_long" ||
		PICKED_FIELDS.includes(field) ||
		(view.list && lineOf(field) !== openLine && code !== "name_required");
	const shown = [
		...submission.errors.filter(isJudged),
		...(refused?.fields === fields ? refused.errors : []),
	];
	const { bind, focus, focusFirst } = useFieldErrors(shown);
	const focusError = useEffectEvent(() => focusFirst(shown));
	useEffect(() => {
		if (refusals > 0) focusError();
	}, [refusals]);

	// Midnight may have passed, or the rules have changed, since the screen was drawn.
	const errorsNow = (): FieldError[] => submissionOf(viewOf(store.getState())).errors;

	function refuse(errors: FieldError[]): void {
		setRefusals((count) => count + 1);
		setOpenLine(lineOf(errors[0]?.field));
	}

	async function submit(showsItself: ShowsItself): Promise<Outcome | null> {
		const own = errorsNow();
		if (own.length > 0) {
			refuse(own);
			outcomeHaptic(false);
			// The office may have allowed it since the phone last asked.
			if (own.some(({ field }) => PICKED_FIELDS.includes(field))) refreshAccount().catch(() => {});
			return null;
		}
		setAwaiting(true);
		const hasFieldErrors = ({ problem }: Outcome): boolean => !!problem?.fieldErrors.length;
		const outcome = await sendForm(
			store,
			(early) => showsItself(early) || (hasFieldErrors(early) && isInFront()),
		);
		// After a success the screen stays as it is until it has gone.
		setAwaiting(!!outcome?.result && isInFront());
		// The edits may yet prove to have landed, and could then no longer be discarded.
		if (!outcome?.result) setResumed(false);
		if (outcome?.problem && hasFieldErrors(outcome)) {
			const found = errorsNow();
			const errors = placeErrors(outcome.problem.fieldErrors, viewOf(store.getState()));
			if (found.length === 0) setRefused({ fields: store.getState(), errors });
			refuse([...found, ...errors]);
		}
		return outcome;
	}

	return {
		...useErrorInView(refusals),
		...{ fields, view, submission, resumed, sending, locked, openLine, setOpenLine, bind },
		isEdited: !isEqual(fields, BLANK_FORM),
		firstError: shown[0]?.field,
		edit: useCallback((change: Edit) => editForm(store, change), [store]),
		async send() {
			if (!sending)
				await run(submit, source && source.start.target.kind !== "new" ? returnToResult : showSent);
		},
		clear() {
			setRefusals(0);
			setResumed(false);
			setOpenLine(source?.start.target.kind === "addGuests" ? 0 : null);
			clearForm(store, source?.start);
			focus("guests.0.guestName");
		},
	};
}
