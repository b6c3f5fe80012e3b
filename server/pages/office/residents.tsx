import type { VNode } from "preact";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import { pageQuery, searchQuery } from "../../http/api";
import { inviteResident, personSchema, searchResidents } from "../../residents/residents";
import { AccountChip, HandOver } from "../parts/account";
import { Form, Search } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import { Shell } from "../parts/shell";
import type { Site } from "../staff/site";
import { PersonFields } from "./resident";

const INVITE = "/office/invite";

function viewInvite(): VNode {
	return (
		<Shell title="Invite a resident" section="Residents">
			<Form action={INVITE} submit="Send invitation">
				<PersonFields />
			</Form>
		</Shell>
	);
}

export function residentListPages(site: Site, context: Context): void {
	const listQuery = pageQuery.extend(searchQuery.shape);

	site.page("/office/residents", async ({ caller, query }) => {
		const page = await searchResidents(context, caller, parseFields(listQuery, query));
		const actions = (
			<>
				<a class="primary" href={INVITE}>
					Invite a resident
				</a>
				<a class="button" href="/office/roster">
					Import a roster
				</a>
			</>
		);
		return (
			<Shell title="Residents" section="Residents" actions={actions}>
				<Search label="Name, unit or email" />
				<List {...page} empty="No residents yet. Invite one, or import a roster.">
					{({ id, displayName, unit, email, status }) => (
						<Row
							title={displayName}
							href={`/office/residents/${id}`}
							aside={<AccountChip status={status} />}
						>
							<Facts of={[`Unit ${unit}`]} />
							<Facts of={[email]} />
						</Row>
					)}
				</List>
			</Shell>
		);
	});

	site.page(INVITE, viewInvite);
	site.form(INVITE, viewInvite, async ({ caller, typed }) => {
		const resident = await inviteResident(context, caller, parseFields(personSchema, typed));
		return (
			<Shell title={`${resident.displayName} is invited`} section="Residents">
				<HandOver account={resident} context={context} />
				<a class="link" href={INVITE}>
					Invite another
				</a>
			</Shell>
		);
	});
}
