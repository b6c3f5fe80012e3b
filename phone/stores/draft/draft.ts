import {
	addCalendarDays,
	type CalendarDate,
	type DateRange,
	formatPhoneNumber,
	type Guest,
	isCalendarDate,
	nameKey,
	type Pass,
	type PassType,
	spanInDays,
} from "@guest-pass/rules";
import * as z from "zod";
import { useAccount } from "@/stores/session/account";
import { currentDate } from "@/stores/session/day";
import { useGuestStore } from "@/stores/guests/guests";
import { erasedOnSignOut, savedStore } from "@/stores/persistence/saved-store";

const draftSchema = z.object({
	guestName: z.string(),
	/** Null until the first edit, and meanwhile the usual type. */
	passTypeId: z.string().nullable(),
	/** Null is the community's today, whichever day that has become. */
	startDate: z.iso.date().nullable(),
	/** Null is the start date. */
	endDate: z.iso.date().nullable(),
	guestMobile: z.string(),
	textRequested: z.boolean(),
	note: z.string(),
	/** The idempotency key, from the first Send until its outcome is known. */
	key: z.string().nullable(),
	/** Holds only what "Invite another" carried over. */
	carriedOver: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

const BLANK: Draft = {
	guestName: "",
	passTypeId: null,
	startDate: null,
	endDate: null,
	guestMobile: "",
	textRequested: false,
	note: "",
	key: null,
	carriedOver: false,
};

export const useDraft = erasedOnSignOut(
	savedStore({ name: "draft", schema: draftSchema, initial: BLANK }),
);

/** The types sent from this phone, latest first. */
const useTypeHistory = erasedOnSignOut(
	savedStore({
		name: "type-history",
		schema: z.object({ ids: z.array(z.string()) }),
		initial: { ids: [] },
	}),
);

export function rememberType(id: string): void {
	useTypeHistory.setState(({ ids }) => ({ ids: [...new Set([id, ...ids])] }));
}

/** The last type used that needs no approval, else the first such type, else the first. */
function usualType(passTypes: readonly PassType[]): PassType | undefined {
	const instant = passTypes.filter((type) => !type.requiresApproval);
	const isInstant = (id: string | null): boolean => instant.some((type) => type.id === id);
	const lastId =
		useTypeHistory.getState().ids.find(isInstant) ??
		useGuestStore.getState().guests?.find((guest) => isInstant(guest.lastPassTypeId))
			?.lastPassTypeId;
	return instant.find((type) => type.id === lastId) ?? instant[0] ?? passTypes[0];
}

export function typeIdOf(draft: Draft, passTypes: readonly PassType[]): string | null {
	return draft.passTypeId ?? usualType(passTypes)?.id ?? null;
}

export function datesOf(draft: Draft, today: CalendarDate): DateRange {
	const startDate = draft.startDate ?? today;
	return { startDate, endDate: draft.endDate ?? startDate };
}

/** Also fixes the type on show, so that no later change by the office can swap it unseen. */
export function editDraft(changes: Partial<Draft>): void {
	const passTypeId = typeIdOf(useDraft.getState(), useAccount.getState().passTypes);
	useDraft.setState({ passTypeId, carriedOver: false, ...changes });
}

export function clearDraft(): void {
	useDraft.setState(BLANK);
}

/** Entering a mobile turns texting on. */
export function editMobile(guestMobile: string): void {
	const { guestMobile: before, textRequested } = useDraft.getState();
	editDraft({ guestMobile, textRequested: before.trim() ? textRequested : true });
}

function endAfter(startDate: CalendarDate, like: DateRange): CalendarDate | null {
	const days = spanInDays(like);
	const endDate = addCalendarDays(startDate, days - 1);
	return days > 1 && isCalendarDate(endDate) ? endDate : null;
}

/** Carries the end date along. */
export function moveStart(startDate: CalendarDate): void {
	editDraft({
		startDate,
		endDate: endAfter(startDate, datesOf(useDraft.getState(), currentDate())),
	});
}

function guestFields(guestName: string, mobile: string | null, texted: boolean): Partial<Draft> {
	return { guestName, guestMobile: mobile ? formatPhoneNumber(mobile) : "", textRequested: texted };
}

/** An unanswered Send for someone else says nothing about a pass for this guest. */
function keyFor(guestName: string): string | null {
	const draft = useDraft.getState();
	return nameKey(draft.guestName) === nameKey(guestName) ? draft.key : null;
}

/** Completes a name that is being typed. The dates, the note and the key stay. */
export function fillFromGuest(guest: Guest): void {
	editDraft({
		...guestFields(guest.name, guest.mobile, guest.lastTextRequested),
		passTypeId: guest.lastPassTypeId,
	});
}

export function startFromGuest(guest: Guest): void {
	dropCarriedOver();
	useDraft.setState({ key: keyFor(guest.name) });
	fillFromGuest(guest);
}

/** "Invite again": the same guest and length of stay, from today. */
export function startFromPass(pass: Pass): void {
	useDraft.setState({
		...BLANK,
		...guestFields(pass.guestName, pass.guestMobile, pass.textRequested),
		passTypeId: pass.passTypeId,
		endDate: endAfter(currentDate(), pass),
		note: pass.note ?? "",
		key: keyFor(pass.guestName),
	});
}

/** "Invite another": the same type and dates, for someone else. */
export function startAlongside({ passTypeId, startDate, endDate }: Pass): void {
	useDraft.setState({
		...BLANK,
		passTypeId,
		startDate: startDate > currentDate() ? startDate : null,
		endDate: endDate > startDate ? endDate : null,
		carriedOver: true,
	});
}

/** A party's dates, left unused, must not surprise whoever opens the form next. */
export function dropCarriedOver(): void {
	if (useDraft.getState().carriedOver) clearDraft();
}
