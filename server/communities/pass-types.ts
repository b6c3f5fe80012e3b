import { lineOfText, type PassType } from "@guest-pass/rules";
import * as z from "zod";
import type { Caller, Context } from "../core/context";
import { newId } from "../core/ids";
import { notFound } from "../core/problem";
import type { Transaction } from "../db/database";
import type { Sql } from "../db/engine";
import { prepared } from "../db/prepared";

const STARTER_TYPES = [
	{ label: "Day visitor", multiDay: false, requiresApproval: false },
	{ label: "House guest", multiDay: true, requiresApproval: false },
	{ label: "Contractor", multiDay: true, requiresApproval: true },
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

const findTypes = prepared((sql, { communityIds }: { communityIds: string[] }) =>
	sql.selectFrom("passTypes").selectAll().where("communityId", "in", communityIds).orderBy("id"),
);

/** Active and retired types alike, oldest first. */
export function listPassTypes(sql: Sql, communityIds: string[]): Promise<PassType[]> {
	return findTypes(sql, { communityIds });
}

export async function addStarterPassTypes(tx: Transaction, communityId: string): Promise<void> {
	const types = STARTER_TYPES.map((type) => ({ id: newId(), communityId, ...type, active: true }));
	await tx.sql.insertInto("passTypes").values(types).execute();
}

export async function addPassType(
	{ db }: Context,
	{ community }: Caller,
	details: z.infer<typeof newPassTypeSchema>,
): Promise<PassType> {
	const type = { id: newId(), communityId: community.id, ...details };
	await db.sql.insertInto("passTypes").values(type).execute();
	return type;
}

export function changePassType(
	{ db }: Context,
	{ community }: Caller,
	id: string,
	changes: z.infer<typeof passTypeChangesSchema>,
): Promise<PassType> {
	return db.transact((tx) => {
		// Residents' lists show the label.
		tx.signal(community.id);
		return tx.sql
			.updateTable("passTypes")
			.set(({ ref }) => ({ ...changes, label: changes.label ?? ref("label") }))
			.where("id", "=", id)
			.where("communityId", "=", community.id)
			.returningAll()
			.executeTakeFirstOrThrow(notFound);
	});
}
