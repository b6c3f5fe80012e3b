import { formatPhoneNumber } from "@guest-pass/rules";
import type { VNode } from "preact";
import { changePreferences } from "../../accounts/preferences";
import { changeCommunity, communityChangesSchema } from "../../communities/communities";
import { listPassTypes } from "../../communities/pass-types";
import { formatIn } from "../../core/clock";
import type { Account, Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import type { CommunityRow } from "../../db/tables";
import { Field, Form, Toggle } from "../parts/form";
import type { PageContext } from "../parts/page-context";
import { Shell } from "../parts/shell";
import { readEdits } from "../staff/edits";
import type { Site } from "../staff/site";
import { passTypeForms, PassTypes, SAVED, SETTINGS } from "./settings-pass-types";
import { countryChoices, timezoneChoices } from "./settings-places";

const OWN_MAIL = `${SETTINGS}/mail`;

type Setting = keyof typeof communityChangesSchema.shape;

/** Each setting as its field shows it. */
function shownSettings(community: CommunityRow): Record<Setting, string> {
	const { name, securityPhone, officePhone, officeHours, directions, timezone, country } =
		community;
	return {
		name,
		securityPhone: securityPhone ? formatPhoneNumber(securityPhone) : "",
		officePhone: officePhone ? formatPhoneNumber(officePhone) : "",
		officeHours: officeHours ?? "",
		directions: directions ?? "",
		timezone,
		country,
		maxPassDays: String(community.maxPassDays),
	};
}

function CommunityForm({ community, nowMs }: { community: CommunityRow; nowMs: number }): VNode {
	const shown = shownSettings(community);
	const setting = (name: Setting): { name: Setting; value: string } => ({
		name,
		value: shown[name],
	});
	const time = formatIn(community.timezone, nowMs, "EEEE, h:mm a");
	return (
		<Form action={SETTINGS} submit="Save settings" editing>
			<Field {...setting("name")} label="Community name" />
			<Field
				{...setting("securityPhone")}
				label="Security number"
				type="tel"
				hint="Residents reach it with Call security."
			/>
			<Field
				{...setting("officePhone")}
				label="Office number"
				type="tel"
				hint="Residents can call it while a pass awaits approval."
			/>
			<Field
				{...setting("officeHours")}
				label="Office hours"
				hint="Shown on a pass that awaits approval, as in “Mon–Fri, 9 to 5”."
			/>
			<Field
				{...setting("directions")}
				label="Directions for guests"
				hint="Shown on each guest's page: which gate to use, and where to park."
			/>
			<Field
				{...setting("country")}
				label="Country"
				choices={countryChoices(community)}
				hint="Phone numbers are read as dialled from here."
			/>
			<Field
				{...setting("timezone")}
				label="Time zone"
				choices={timezoneChoices(community)}
				hint={`Passes begin and end at midnight here. In the saved zone it is ${time}.`}
			/>
			<Field {...setting("maxPassDays")} label="Longest pass, in days" inputMode="numeric" />
		</Form>
	);
}

function OwnMail({ email, mailRequests }: Account): VNode {
	return (
		<>
			<h2>Your mail</h2>
			<Form action={OWN_MAIL} submit="Save mail choice" look="button">
				<p class="dim">Sent to {email}, at most once in 15 minutes.</p>
				<Toggle name="mailRequests" label="Mail me when a request waits" on={mailRequests} />
			</Form>
		</>
	);
}

export function settingsPages(site: Site, context: Context): void {
	async function view({ caller: { account, community } }: PageContext): Promise<VNode> {
		return (
			<Shell title="Settings" section="Settings">
				<CommunityForm community={community} nowMs={context.clock()} />
				<PassTypes types={await listPassTypes(context.db.sql, community.id)} />
				{context.channels.mail && <OwnMail {...account} />}
			</Shell>
		);
	}

	site.page(SETTINGS, view);
	site.form(SETTINGS, view, async ({ caller, typed }) => {
		const { maxPassDays, ...edits } = readEdits(typed, shownSettings(caller.community));
		const changes =
			maxPassDays === undefined ? edits : { ...edits, maxPassDays: Number(maxPassDays) };
		await changeCommunity(context, caller, parseFields(communityChangesSchema, changes));
		return SAVED;
	});
	site.form(OWN_MAIL, view, async ({ caller, typed }) => {
		await changePreferences(context, caller, { mailRequests: "mailRequests" in typed });
		return SAVED;
	});
	passTypeForms(site, context, view);
}
