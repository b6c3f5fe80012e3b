import { formatPhoneNumber, type PassType } from "@guest-pass/rules";
import type { VNode } from "preact";
import { changeCommunity, communityChangesSchema } from "../../communities/communities";
import {
	addPassType,
	changePassType,
	listPassTypes,
	newPassTypeSchema,
} from "../../communities/pass-types";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import type { CommunityRow } from "../../db/tables";
import { Disclosure, Field, Form, Toggle } from "../parts/form";
import { Facts, Row } from "../parts/list";
import { Shell } from "../parts/shell";
import type { Typed, PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";

const SETTINGS = "/office/settings";
const TYPES = "/office/pass-types";
const SAVED = `${SETTINGS}?done=saved`;

function CommunityForm({ community }: { community: CommunityRow }): VNode {
	const { name, securityPhone, timezone, country, maxPassDays } = community;
	return (
		<Form action={SETTINGS} submit="Save settings">
			<Field name="name" label="Community name" value={name} />
			<Field
				name="securityPhone"
				label="Security number"
				type="tel"
				value={securityPhone ? formatPhoneNumber(securityPhone) : ""}
				hint="Residents reach it with Call security."
			/>
			<Field
				name="timezone"
				label="Time zone"
				value={timezone}
				suggestions={Intl.supportedValuesOf("timeZone")}
				hint="Passes begin and end at midnight here."
			/>
			<Field
				name="country"
				label="Country"
				value={country}
				hint="Two letters. Phone numbers are read as dialled from here."
			/>
			<Field
				name="maxPassDays"
				label="Longest pass, in days"
				inputMode="numeric"
				value={String(maxPassDays)}
			/>
		</Form>
	);
}

function TypeEditor({ type }: { type?: PassType }): VNode {
	const action = type ? `${TYPES}/${type.id}` : TYPES;
	return (
		<Disclosure summary={type ? "Change" : "Add a pass type"} action={action}>
			<Form action={action} submit="Save pass type" about={type?.label ?? "new"}>
				<Field name="label" label="Label" value={type?.label} />
				<Toggle name="requiresApproval" label="Needs approval" on={!!type?.requiresApproval} />
				<Toggle name="multiDay" label="Can last several days" on={!!type?.multiDay} />
				<Toggle name="active" label="Offered to residents" on={type?.active ?? true} />
			</Form>
		</Disclosure>
	);
}

// A form leaves out the switches that are off.
function readType(typed: Typed): Omit<PassType, "id" | "communityId"> {
	return parseFields(newPassTypeSchema, {
		label: typed.label,
		multiDay: "multiDay" in typed,
		requiresApproval: "requiresApproval" in typed,
		active: "active" in typed,
	});
}

export function settingsPages(site: Site, context: Context): void {
	async function view({ caller: { community } }: PageContext): Promise<VNode> {
		const types = await listPassTypes(context.db.sql, [community.id]);
		return (
			<Shell title="Settings" section="Settings">
				<CommunityForm community={community} />
				<h2>Pass types</h2>
				<ul class="rows">
					{types.map((type) => (
						<Row title={type.label} aside={<TypeEditor type={type} />}>
							<Facts
								of={[
									!type.active && "No longer offered",
									type.multiDay ? "Several days" : "One day",
									type.requiresApproval ? "Needs approval" : "Ready at once",
								]}
							/>
						</Row>
					))}
				</ul>
				<TypeEditor />
			</Shell>
		);
	}

	site.page(SETTINGS, view);
	site.form(SETTINGS, view, async ({ caller, typed }) => {
		const changes = { ...typed, maxPassDays: Number(typed.maxPassDays) };
		await changeCommunity(context, caller, parseFields(communityChangesSchema, changes));
		return SAVED;
	});
	site.form(TYPES, view, async ({ caller, typed }) => {
		await addPassType(context, caller, readType(typed));
		return SAVED;
	});
	site.form(`${TYPES}/:id`, view, async ({ caller, id, typed }) => {
		await changePassType(context, caller, id, readType(typed));
		return SAVED;
	});
}
