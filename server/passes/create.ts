import { checkPassRequest, type Pass, type PassDetails, type PassRequest } from "@guest-pass/rules";
import { instant } from "../core/clock";
import type { Account, Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { countEach, throwAnyRefusal } from "../core/limits";
import { Problem, checkedValue } from "../core/problem";
import type { Transaction } from "../db/database";
import type { IdempotencyColumns, Instant, PassRow } from "../db/tables";
import { readOwnGuest } from "../guests/guests";
import { saveInvitedGuests } from "../guests/saving";
import { mailOffice } from "../messages/mail";
import { NOT_TEXTED, queueTexts } from "../messages/texts";
import { idempotencyColumns, NO_KEY, oncePerKey } from "./idempotency";
import { termColumns } from "./store";
import { drawCredentials, NO_PENDING_CHANGE } from "./transitions";
import type { LabelledPass } from "./view";

interface Origin {
	/** Of a request for one pass. */
	idempotency?: IdempotencyColumns;
	/** `guestIds` are those already in it. */
	party?: { id: string; name: string | null; guestIds: string[] };
}

function newPass(
	context: Context,
	resident: Account,
	details: PassDetails,
	guestId: string,
	{ idempotency = NO_KEY, party }: Origin,
	now: Instant,
): PassRow {
	const { passType } = details;
	return {
		id: newId(),
		communityId: resident.communityId,
		residentId: resident.id,
		guestId,
		passTypeId: passType.id,
		multiDay: passType.multiDay,
		partyId: party?.id ?? null,
		partyName: party?.name ?? null,
		status: passType.requiresApproval ? "pending" : "ready",
		changeDenyReason: null,
		denyReason: null,
		endedAs: null,
		update: null,
		decision: null,
		decidedBy: null,
		decidedAt: null,
		entryCount: 0,
		lastEntryAt: null,
		usedAt: null,
		gateDate: null,
		dismissed: false,
		noticeVersion: 1,
		renewalDismissed: false,
		listedUntil: details.endDate,
		version: 1,
		createdAt: now,
		updatedAt: now,
		...termColumns(details),
		...(passType.requiresApproval ? { code: null, linkToken: null } : drawCredentials(context)),
		...NOT_TEXTED,
		...NO_PENDING_CHANGE,
		...idempotency,
	};
}

/** Creates these passes for this resident, who must be locked. Any number take the same few queries. */
export async function createPasses(
	context: Context,
	tx: Transaction,
	resident: Account,
	requested: PassDetails[],
	origin: Origin,
): Promise<LabelledPass[]> {
	const nowMs = context.clock();
	const now = instant(nowMs);
	const usage = { limit: "passes", subject: resident.id, amount: requested.length } as const;
	throwAnyRefusal(await countEach(tx.sql, [usage], nowMs));

	const invitations = requested.map(
		({ passType, guestId, guestName, guestMobile, textRequested }) => ({
			guestId,
			guestName,
			guestMobile,
			textRequested,
			passTypeId: passType.id,
			isOwnReadyPass: !origin.party && !passType.requiresApproval,
		}),
	);
	const guestIds = await saveInvitedGuests(
		tx,
		resident.id,
		invitations,
		now,
		origin.party?.guestIds,
	);
	const passes = requested.map((details, index) =>
		newPass(context, resident, details, guestIds[index]!, origin, now),
	);

	const texts = await queueTexts(
		context,
		tx,
		passes.map((after) => ({ before: null, after })),
	);
	for (const [index, pass] of passes.entries()) {
		Object.assign(pass, texts[index]);
		if (pass.textStatus === "failed") pass.update = "text_failed";
	}

	await tx.sql.insertInto("passes").values(passes).execute();
	if (passes.some(({ status }) => status === "pending"))
		await mailOffice(context, tx, resident.communityId);
	tx.signal(resident.id);
	return passes.map((pass, index) =>
		Object.assign(pass, { passTypeLabel: requested[index]!.passType.label }),
	);
}

/** Makes a pass. The same key never makes two. */
export function createPass(
	context: Context,
	caller: Caller,
	request: PassRequest,
	key?: string,
): Promise<Pass> {
	const idempotency = idempotencyColumns(key, request);
	return oncePerKey(context, caller, idempotency, async (tx, policy) => {
		const details = checkedValue(checkPassRequest(request, policy));
		const [pass] = await createPasses(context, tx, caller.account, [details], { idempotency });
		return pass!;
	});
}

interface SendAgain {
	guestId: string;
	/** The mobile that the resident saw. If given, the guest must still have it. */
	mobile?: string | null | undefined;
}

/** Makes today's pass for a saved guest. */
export function sendAgain(
	context: Context,
	caller: Caller,
	{ guestId, mobile }: SendAgain,
	key?: string,
): Promise<Pass> {
	const idempotency = idempotencyColumns(key, { guestId, mobile });
	return oncePerKey(context, caller, idempotency, async (tx, policy) => {
		const guest = await readOwnGuest(tx, caller.account.id, guestId);
		if (mobile !== undefined && mobile !== guest.mobile) throw new Problem(409, "guest_changed");
		const request = {
			guestId,
			guestName: guest.name,
			passTypeId: guest.lastPassTypeId,
			startDate: policy.today,
			endDate: policy.today,
			guestMobile: guest.mobile,
			textRequested: guest.lastTextRequested,
			note: guest.note,
		};
		const details = checkedValue(checkPassRequest(request, policy, guest.mobile));
		const [pass] = await createPasses(context, tx, caller.account, [details], { idempotency });
		return pass!;
	});
}
