import { unitKey } from "@guest-pass/rules";
import { sql } from "kysely";
import type { Migration } from "./migration";

const COLUMNS = ["guestName", "guestKey", "hostName", "hostKey", "unit", "unitKey"];
const UNITS_IN_A_STATEMENT = 1000;

/** Older entries take the names that the log showed for them, which were the present ones. */
export const extendEntries: Migration = async (db, text) => {
	for (const column of COLUMNS)
		await sql`alter table entries add ${sql.id(column)} ${text} not null default ''`.execute(db);

	await sql`create temporary table "unitKeys" (
		unit ${text} not null primary key,
		"unitKey" ${text} not null
	)`.execute(db);
	const { rows } = await sql<{ unit: string }>`select distinct unit from accounts`.execute(db);
	const units = rows.map(({ unit }) => sql`(${unit}, ${unitKey(unit)})`);
	while (units.length > 0) {
		const some = sql.join(units.splice(0, UNITS_IN_A_STATEMENT));
		await sql`insert into "unitKeys" values ${some}`.execute(db);
	}

	const statements = [
		sql`update entries set
				"guestName" = passes."guestName",
				"guestKey" = passes."searchKey",
				"hostName" = accounts."displayName",
				"hostKey" = accounts."searchKey",
				unit = accounts.unit,
				"unitKey" = "unitKeys"."unitKey"
			from passes
			join accounts on accounts.id = passes."residentId"
			join "unitKeys" on "unitKeys".unit = accounts.unit
			where passes.id = entries."passId"`,
		sql`drop table "unitKeys"`,
		sql`create index "entriesByUnit" on entries ("communityId", "unitKey", "createdAt", id)`,
		sql`create index "entriesByPass" on entries ("passId")`,
		// For the gate's search. Making a pass does not touch it.
		sql`create index "endedPassesByDate" on passes ("communityId", "endDate")
			where status in ('denied', 'cancelled', 'used', 'expired')`,
	];
	for (const statement of statements) await statement.execute(db);
};
