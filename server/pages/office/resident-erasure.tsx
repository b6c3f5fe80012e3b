import type { VNode } from "preact";
import type { Context } from "../../core/context";
import type { AccountRow } from "../../db/tables";
import { findRelatedAccounts } from "../../residents/erasure";
import { Disclosure, Form } from "../parts/form";

function Mention({ id, displayName, unit, email }: AccountRow): VNode {
	return (
		<a href={`/office/residents/${id}`}>
			<bdi>{displayName}</bdi>, unit <bdi>{unit}</bdi>, {email}
		</a>
	);
}

/** Says all that erasing this resident does, and then offers it. */
export async function viewErasure(
	{ db }: Context,
	account: AccountRow,
	action: string,
): Promise<VNode> {
	const { earlier, others } = await findRelatedAccounts(db.sql, account);
	return (
		<Disclosure summary="Delete their data" action={action}>
			<p>
				This closes the account, cancels its open passes, and erases the resident's details and
				their guests'. It can't be undone.
			</p>
			{earlier.map((other) => (
				<p>
					Their earlier account is erased too: <Mention {...other} />
				</p>
			))}
			{others.map((other) => (
				<p>
					A similar account stays. If it is theirs too, erase it on its own page:{" "}
					<Mention {...other} />
				</p>
			))}
			<Form action={action} submit="Yes, delete for good" about={account.displayName} />
		</Disclosure>
	);
}
