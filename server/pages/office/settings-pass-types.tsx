import type { PassType } from "@guest-pass/rules";
import type { VNode } from "preact";
import {
	addPassType,
	changePassType,
	listPassTypes,
	newPassTypeSchema,
	passTypeChangesSchema,
} from "../../communities/pass-types";
import type { Context } from "../../core/context";
import { notFound, parseFields } from "../../core/problem";
import { Disclosure, Field, Form, Toggle } from "../parts/form";
import { Facts, Row } from "../parts/list";
import type { Typed } from "../parts/page-context";
import { Shell } from "../parts/shell";
import { readEdits, switchValue } from "../staff/edits";
import type { Site, View } from "../staff/site";

export const SETTINGS = "/office/settings";
export const SAVED = `${SETTINGS}?done=saved`;
const TYPES = "/office/pass-types";

// A form leaves out the switches that are off.
const ALL_OFF = { multiDay: "", requiresApproval: "", active: "" };

function readSwitches(fields: Typed): object {
	return Object.fromEntries(
		Object.entries(fields).map(([name, value]) => [name, name in ALL_OFF ? !!value : value]),
	);
}

function TypeEditor({ type }: { type?: PassType }): VNode {
	const action = type ? `${TYPES}/${type.id}` : TYPES;
	return (
		<Disclosure summary={type ? "Change" : "Add a pass type"} action={action}>
			<Form action={action} submit="Save pass type" about={type?.label ?? "new"} editing={!!type}>
				<Field name="label" label="Label" value={type?.label} />
				<Toggle name="requiresApproval" label="Needs approval" on={!!type?.requiresApproval} />
				<Toggle name="multiDay" label="Can last several days" on={!!type?.multiDay} />
				<Toggle name="active" label="Offered to residents" on={type?.active ?? true} />
			</Form>
		</Disclosure>
	);
}

export function PassTypes({ types }: { types: PassType[] }): VNode {
	return (
		<>
			<h2>Pass types</h2>
			{!types.some(({ active }) => active) && (
				<p class="notice error">No type is offered, so residents can't send passes.</p>
			)}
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
		</>
	);
}

function RetireLast({ type, typed }: { type: PassType; typed: Typed }): VNode {
	return (
		<Shell title="Stop all new passes?" section="Settings">
			<p>
				<bdi>{type.label}</bdi> is the last type on offer. Without it, residents can't send passes.
				Those already sent keep working.
			</p>
			<div class="actions">
				<Form
					action={`${TYPES}/${type.id}`}
					submit="Yes, stop offering it"
					hidden={{ ...typed, confirmed: "yes" }}
				/>
				<a class="link" href={SETTINGS}>
					Keep offering it
				</a>
			</div>
		</Shell>
	);
}

export function passTypeForms(site: Site, context: Context, view: View): void {
	site.form(TYPES, view, async ({ caller, typed }) => {
		const details = parseFields(newPassTypeSchema, readSwitches({ ...ALL_OFF, ...typed }));
		await addPassType(context, caller, details);
		return SAVED;
	});

	site.form(`${TYPES}/:id`, view, async ({ caller, id, typed }) => {
		const types = await listPassTypes(context.db.sql, caller.community.id);
		const type = types.find((type) => type.id === id);
		if (!type) throw notFound();
		const edits = readEdits(
			{ ...ALL_OFF, ...typed },
			{
				label: type.label,
				multiDay: switchValue(type.multiDay),
				requiresApproval: switchValue(type.requiresApproval),
				active: switchValue(type.active),
			},
		);
		const changes = parseFields(passTypeChangesSchema, readSwitches(edits));
		const isLast = type.active && !types.some((other) => other.active && other !== type);
		if (isLast && changes.active === false && !typed.confirmed)
			return <RetireLast type={type} typed={typed} />;
		await changePassType(context, caller, id, changes);
		return SAVED;
	});
}
