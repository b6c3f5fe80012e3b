import {
	type CalendarDate,
	checkPassRequest,
	type Community,
	type FieldError,
	type PassRequest,
	type PassType,
} from "@guest-pass/rules";
import { randomUUID } from "expo-crypto";
import { create } from "zustand";
import { createPass } from "@/api/passes";
import { type Problem, toProblem } from "@/api/problem";
import { refreshAccount } from "@/stores/session/account";
import { clearDraft, datesOf, type Draft, typeIdOf, useDraft } from "./draft";
import { finishDeletions } from "@/stores/guests/deletion";
import { erasedOnSignOut } from "@/stores/persistence/saved-store";
import { receivePass, type Sent } from "./sending";

export interface ReadDraft {
	request: PassRequest;
	passType: PassType | undefined;
	errors: FieldError[];
}

/** The request that a draft stands for today, and what the server would say is wrong with it. */
export function readDraft(
	draft: Draft,
	community: Community,
	passTypes: readonly PassType[],
	today: CalendarDate,
): ReadDraft {
	const passTypeId = typeIdOf(draft, passTypes) ?? "";
	const passType = passTypes.find(({ id }) => id === passTypeId);
	const { startDate, endDate } = datesOf(draft, today);
	const request: PassRequest = {
		guestName: draft.guestName,
		passTypeId,
		startDate,
		endDate: passType?.multiDay ? endDate : undefined,
		guestMobile: draft.guestMobile,
		textRequested: draft.textRequested && draft.guestMobile.trim() !== "",
		note: draft.note,
	};
	const checked = checkPassRequest(request, { ...community, today, passTypes });
	// The phone is given only active types, so one that it had and now lacks has been retired.
	const errors = (checked.ok ? [] : checked.errors).map((error): FieldError =>
		error.code === "pass_type_unknown" ? { ...error, code: "pass_type_inactive" } : error,
	);
	return { request, passType, errors };
}

interface Sending {
	sending: boolean;
	/** Why the last Send failed, until the draft changes. */
	problem: Problem | null;
}

export const useDraftSending = erasedOnSignOut(
	create<Sending>(() => ({ sending: false, problem: null })),
);

useDraft.subscribe(() => useDraftSending.setState({ problem: null }));

/** Gives null if a Send is already under way, or if this one failed. */
export async function sendDraft(request: PassRequest): Promise<Sent | null> {
	if (useDraftSending.getState().sending) return null;
	useDraftSending.setState({ sending: true });

	const key = useDraft.getState().key ?? randomUUID();
	// The key reaches the disk before the request leaves, in case the app is closed mid-send.
	await Promise.all([
		useDraft.setState({ key, passTypeId: request.passTypeId }),
		finishDeletions(),
	]);

	try {
		const sent = await receivePass(createPass(request, key));
		// Edits that an earlier try lacks, or a guest begun meanwhile, are a further pass to come.
		const movedOn = useDraft.getState().guestName !== request.guestName;
		if (sent.earlier || movedOn) useDraft.setState({ key: null });
		else clearDraft();
		return sent;
	} catch (error) {
		const problem = toProblem(error);
		// The phone found nothing wrong, so the office has changed the rules.
		if (problem.fieldErrors.length > 0) await refreshAccount().catch(() => {});
		useDraftSending.setState({ problem });
		return null;
	} finally {
		useDraftSending.setState({ sending: false });
	}
}
