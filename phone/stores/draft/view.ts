import {
	formatPhoneNumber,
	type Guest,
	isOpen,
	nameKey,
	type PassPolicy,
	type PassType,
	type Schedule,
} from "@guest-pass/rules";
import type { Pass } from "@/api/replies";
import { guestDeletion } from "@/stores/guests/deletion";
import { useGuestStore } from "@/stores/guests/guests";
import { usePassStore } from "@/stores/passes/passes";
import { useAccount } from "@/stores/session/account";
import { currentDate } from "@/stores/session/day";
import { type Form, type FormTarget, isBlank, isList } from "./form";
import { usualType } from "./pass-types";

export interface GuestView {
	guestName: string;
	/** As the field shows it. */
	mobileText: string;
	/** As it is sent: what was typed, or the stored number that the field shows. */
	guestMobile: string;
	saved: Guest | undefined;
	blank: boolean;
}

/** A form as it stands on screen, with all that was left to the app filled in. It is what is sent. */
export interface FormView extends Schedule {
	target: FormTarget;
	/** The pass that it changes, or the passes of its party. */
	passes: Pass[];
	/** What the form made has ended since, so the form is for a new pass again. */
	lapsed: boolean;
	list: boolean;
	takesList: boolean;
	takesWeekdays: boolean;
	guests: GuestView[];
	partyName: string;
	passTypeId: string;
	/** Undefined once the office has retired it. */
	passType: PassType | undefined;
	multiDay: boolean;
	/** There is a mobile to text, and a channel to text it by. */
	canText: boolean;
	/** The choice about texting, whether or not there is a mobile yet. */
	wantsTexts: boolean;
	textRequested: boolean;
	note: string;
	policy: PassPolicy;
}

export function currentPolicy(): PassPolicy {
	const { me, passTypes } = useAccount.getState();
	const { maxPassDays = 1, country = "" } = me?.community ?? {};
	return { maxPassDays, country, passTypes, today: currentDate() };
}

/** A 0.1.0 server has no changes or parties, and would ignore weekdays without a word. */
export function serverIsCurrent(): boolean {
	return Boolean(useAccount.getState().me?.revisions);
}

export function savedGuest(id: string | null): Guest | undefined {
	if (!id || guestDeletion.unfinished().some((deleted) => deleted.id === id)) return undefined;
	return useGuestStore.getState().guests?.find((guest) => guest.id === id);
}

function passesFor(target: FormTarget): Pass[] {
	if (target.kind === "new") return [];
	const { passes } = usePassStore.getState();
	if (target.kind === "change") return passes.filter(({ id }) => id === target.passId);
	return passes.filter(({ partyId }) => partyId === target.partyId);
}

export function viewOf(form: Form): FormView {
	const policy = currentPolicy();
	const targeted = passesFor(form.target);
	const lapsed = form.madePassId !== null && !targeted.some(({ status }) => isOpen(status));
	const target: FormTarget = lapsed ? { kind: "new" } : form.target;
	const passes = lapsed ? [] : targeted;
	const changed = target.kind === "change" && !form.madePassId ? passes[0] : undefined;

	const guests = form.guests.map((guest): GuestView => {
		const keepsName = changed && nameKey(changed.guestName) === nameKey(guest.guestName);
		const saved = savedGuest(keepsName ? changed.guestId : guest.guestId);
		const stored = (changed ? changed.guestMobile : saved?.mobile) ?? "";
		return {
			guestName: guest.guestName,
			mobileText: guest.guestMobile ?? (stored && formatPhoneNumber(stored)),
			guestMobile: guest.guestMobile ?? stored,
			saved,
			blank: isBlank(guest),
		};
	});
	const list = isList({ ...form, target });
	const picked = list ? undefined : guests[0]?.saved;

	const passTypeId =
		passes[0]?.passTypeId ??
		form.passTypeId ??
		picked?.lastPassTypeId ??
		form.usualTypeId ??
		usualType()?.id ??
		"";
	const passType = policy.passTypes.find(({ id }) => id === passTypeId);
	const multiDay = (passes[0] ?? passType)?.multiDay ?? false;
	const startDate = form.startDate ?? policy.today;
	const hasChannel = useAccount.getState().me?.canText ?? false;
	const canText = hasChannel && guests.some(({ guestMobile }) => guestMobile.trim() !== "");
	const isCurrentServer = serverIsCurrent();
	const takesList = isCurrentServer && target.kind !== "change";
	const takesWeekdays = isCurrentServer && multiDay && !list && target.kind !== "changeParty";
	const usuallyTexted = picked?.mobile ? picked.lastTextRequested : true;
	const wantsTexts = hasChannel && (form.textRequested ?? usuallyTexted);

	return {
		...{ target, passes, lapsed, list, takesList, takesWeekdays, guests },
		...{ passTypeId, passType, multiDay, startDate, canText, wantsTexts, policy },
		partyName: form.partyName,
		endDate: (multiDay && form.endDate) || startDate,
		weekdays: takesWeekdays ? form.weekdays : null,
		textRequested: canText && wantsTexts,
		note: form.note,
	};
}
