import type { VNode } from "preact";
import type { Person } from "../../accounts/accounts";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import type { AccountRow } from "../../db/tables";
import {
	findFormerHolder,
	inviteResident,
	personSchema,
	readResident,
} from "../../residents/residents";
import { Form } from "../parts/form";
import { Shell } from "../parts/shell";
import { showNewLinkAt, viewNewLink } from "../staff/new-link";
import type { Site } from "../staff/site";
import { pathOf, PersonFields } from "./resident";

export const INVITE = "/office/invite";

function viewInvite(): VNode {
	return (
		<Shell title="Invite a resident" section="Residents">
			<Form action={INVITE} submit="Send invitation">
				<PersonFields />
			</Form>
		</Shell>
	);
}

function SamePerson({ person, former }: { person: Person; former: AccountRow }): VNode {
	return (
		<Shell title="Is this the same person?" section="Residents">
			<p>
				{former.email} belongs to the deactivated account of <bdi>{former.displayName}</bdi>, unit{" "}
				<bdi>{former.unit}</bdi>. Reactivating it gives back their passes and saved guests. A new
				occupant starts with none.
			</p>
			<div class="actions">
				<Form
					action={`${pathOf(former.id)}/reactivate`}
					submit={`Reactivate ${former.displayName}`}
				/>
				<Form
					action={INVITE}
					submit={`Invite ${person.displayName} as a new occupant`}
					look="button"
					hidden={{ ...person, newOccupant: "yes" }}
				/>
			</div>
		</Shell>
	);
}

export function invitationPages(site: Site, context: Context): void {
	site.page(INVITE, viewInvite);
	site.form(INVITE, viewInvite, async (ctx) => {
		const person = parseFields(personSchema, ctx.typed);
		const former = await findFormerHolder(context, ctx.caller, person.email);
		if (former && !ctx.typed.newOccupant) return <SamePerson person={person} former={former} />;
		const resident = await inviteResident(context, ctx.caller, person);
		return showNewLinkAt(context, ctx, `${pathOf(resident.id)}/invited`, resident);
	});

	site.page(`${pathOf(":id")}/invited`, async (ctx) => {
		const { id, displayName } = await readResident(context, ctx.caller, ctx.id);
		return (
			<Shell title={`${displayName} is invited`} section="Residents">
				{await viewNewLink(context, ctx, "resident")}
				<div class="actions">
					<a class="link" href={INVITE}>
						Invite another
					</a>
					<a class="link" href={pathOf(id)}>
						Open their page
					</a>
				</div>
			</Shell>
		);
	});
}
