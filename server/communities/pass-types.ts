import {
	DEFAULT_PASS_TYPE_LABELS,
	lineOfText,
	LOCALES,
	localPassTypeLabel,
	nameKey,
	type PassType,
} from "@guest-pass/rules";
import * as z from "zod";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { invalid, notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import { raiseCommunityRevision } from "./revision";

const { dayVisitor, houseGuest, contractor } = DEFAULT_PASS_TYPE_LABELS;

const STARTER_TYPES = [
	{ label: dayVisitor, multiDay: false, requiresApproval: false },
	{ label: houseGuest, multiDay: true, requiresApproval: false },
	{ label: contractor, multiDay: true, requiresApproval: true },
];

const label = lineOfText(40);

export const newPassTypeSchema = z.object({
	label,
	multiDay: z.boolean().default(false),
	requiresApproval: z.boolean().default(false),
	active: z.boolean().default(true),
});

export const passTypeChangesSchema = z
	.object({ label, multiDay: z.boolean(), requiresApproval: z.boolean(), active: z.boolean() })
	.partial();

/** Active and retired types alike, oldest first. */
export function listPassTypes(sql: Sql, communityId: string): Promise<PassType[]> {
	return sql
		.selectFrom("passTypes")
		.selectAll()
		.where("communityId", "=", communityId)
		.orderBy("id")
		.execute();
}

function readPassType(sql: Sql, communityId: string, id: string): Promise<PassType> {
	return sql
		.selectFrom("passTypes")
		.selectAll()
		.where("id", "=", id)
		.where("communityId", "=", communityId)
		.executeTakeFirstOrThrow(notFound);
}

/** The types that a resident may choose, in their language. */
export async function listOfferedPassTypes(
	{ db }: Context,
	{ account, community }: Caller,
): Promise<PassType[]> {
	const types = await listPassTypes(db.sql, community.id);
	return types
		.filter(({ active }) => active)
		.map((type) => ({ ...type, label: localPassTypeLabel(type.label, account.locale) }));
}

export async function addStarterPassTypes(tx: Transaction, communityId: string): Promise<void> {
	const types = STARTER_TYPES.map((type) => ({ id: newId(), communityId, ...type, active: true }));
	await tx.sql.insertInto("passTypes").values(types).execute();
}

function readAlike(one: string, other: string): boolean {
	return LOCALES.some(
		(locale) =>
			nameKey(localPassTypeLabel(one, locale)) === nameKey(localPassTypeLabel(other, locale)),
	);
}

/** Residents choose a type by its label alone. The community must be locked. */
async function requireDistinctLabel(tx: Transaction, type: PassType): Promise<void> {
	if (!type.active) return;
	const types = await listPassTypes(tx.sql, type.communityId);
	if (
		types.some(({ id, active, label }) => id !== type.id && active && readAlike(label, type.label))
	)
		throw invalid([{ field: "label", code: "label_taken" }]);
}

export function addPassType(
	{ db }: Context,
	{ community }: Caller,
	details: z.infer<typeof newPassTypeSchema>,
): Promise<PassType> {
	return db.transact(async (tx) => {
		await raiseCommunityRevision(tx, community.id);
		const type = { id: newId(), communityId: community.id, ...details };
		await requireDistinctLabel(tx, type);
		await tx.sql.insertInto("passTypes").values(type).execute();
		return type;
	});
}

export function changePassType(
	{ db }: Context,
	{ community }: Caller,
	id: string,
	changes: z.infer<typeof passTypeChangesSchema>,
): Promise<PassType> {
	return db.transact(async (tx) => {
		await raiseCommunityRevision(tx, community.id);
		const before = await readPassType(tx.sql, community.id, id);
		const type = { ...before, ...changes };
		if (type.label !== before.label || !before.active) await requireDistinctLabel(tx, type);
		const { label, multiDay, requiresApproval, active } = type;
		await tx.sql
			.updateTable("passTypes")
			.set({ label, multiDay, requiresApproval, active })
			.where("id", "=", id)
			.execute();
		return type;
	});
}
