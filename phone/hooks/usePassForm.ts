import {
	type Community,
	type DateRange,
	type FieldError,
	type PassType,
	type ProblemCode,
	readPhoneNumber,
} from "@guest-pass/rules";
import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";
import { outcomeHaptic } from "@/device/haptics";
import { refreshAccount, useAccount } from "@/stores/session/account";
import { currentDate, useToday } from "@/stores/session/day";
import { clearDraft, datesOf, type Draft, useDraft } from "@/stores/draft/draft";
import { useGuestStore } from "@/stores/guests/guests";
import { readDraft, sendDraft, useDraftSending } from "@/stores/draft/send-draft";
import { useIsInFront, useShowSent } from "./navigation";
import { type FieldBinding, useFieldErrors } from "./useFieldErrors";

// A pick is complete when it is made. Typing is judged only once Send has been tried.
const PICKED_FIELDS = ["passTypeId", "startDate", "endDate"];

export interface PassForm {
	draft: Draft;
	community: Community;
	passType: PassType | undefined;
	/** The days that the pass would cover. */
	dates: DateRange;
	/** The typed mobile, if it is a whole number. */
	mobile: string | null;
	sending: boolean;
	/** A failure that belongs to no one field. */
	refusal: ProblemCode | null;
	bind(field: keyof Draft): FieldBinding;
	send(): Promise<void>;
	clear(): void;
}

export function usePassForm(community: Community): PassForm {
	const isInFront = useIsInFront();
	const showSent = useShowSent();
	const draft = useDraft();
	const passTypes = useAccount((account) => account.passTypes);
	const today = useToday();
	const { sending, problem } = useDraftSending();
	const [tried, setTried] = useState(false);
	// The usual type depends on the saved guests, which may arrive after the form opens.
	useGuestStore();

	const { request, passType, errors } = readDraft(draft, community, passTypes, today);
	const dates = datesOf(draft, today);
	/** A type that has become single-day has no end field to show its error under. */
	const placed = (error: FieldError): FieldError =>
		error.field === "endDate" && !passType?.multiDay ? { ...error, field: "startDate" } : error;
	const fields = useFieldErrors([
		...errors.filter(({ field }) => tried || PICKED_FIELDS.includes(field)),
		...(problem?.fieldErrors ?? []).map(placed),
	]);
	const { focus } = fields;
	// A form that was drawn ahead could not take the focus then.
	useFocusEffect(useCallback(() => focus("guestName"), [focus]));

	async function send(): Promise<void> {
		if (!isInFront()) return;
		// Midnight may have passed since the last tick of the clock.
		const now = readDraft(useDraft.getState(), community, passTypes, currentDate());
		if (now.errors.length > 0) {
			setTried(true);
			outcomeHaptic(false);
			fields.focusFirst(now.errors);
			// The office may have allowed it since the phone last asked.
			if (now.errors.some(({ field }) => PICKED_FIELDS.includes(field))) {
				await refreshAccount().catch(() => {});
			}
			return;
		}
		setTried(false);
		const sent = await sendDraft(now.request);
		if (sent) showSent(sent, "edited");
		else fields.focusFirst(useDraftSending.getState().problem?.fieldErrors ?? []);
	}

	return {
		draft,
		community,
		passType,
		dates: { ...dates, endDate: request.endDate ?? dates.startDate },
		mobile: draft.guestMobile ? readPhoneNumber(draft.guestMobile, community.country) : null,
		sending,
		refusal: problem?.fieldErrors.length === 0 ? problem.code : null,
		bind: fields.bind,
		send,
		clear() {
			setTried(false);
			clearDraft();
			focus("guestName");
		},
	};
}
