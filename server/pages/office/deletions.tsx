import type { VNode } from "preact";
import type { Caller, Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import { pageQuery } from "../../http/api";
import {
	completeDeletion,
	listDeletionRequests,
	type NamedRequest,
} from "../../residents/deletion";
import { readResident } from "../../residents/residents";
import { Chip } from "../parts/chip";
import { Facts, List, Row } from "../parts/list";
import { formatMoment, nameOrErased } from "../parts/pass";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";
import { viewErasure } from "./resident-erasure";

const DELETIONS = "/office/deletions";

export function deletionPages(site: Site, context: Context): void {
	async function viewRequest(caller: Caller, request: NamedRequest): Promise<VNode> {
		const { id, residentId, status, displayName, unit, email, createdAt } = request;
		const aside =
			status === "done" ? (
				<Chip tone="dim" label="Done" />
			) : (
				await viewErasure(
					context,
					await readResident(context, caller, residentId),
					`${DELETIONS}/${id}/complete`,
				)
			);
		return (
			<Row title={nameOrErased(displayName)} aside={aside}>
				<Facts of={[unit && `Unit ${unit}`, email]} />
				<Facts of={[`Asked ${formatMoment(createdAt, caller)}`]} />
			</Row>
		);
	}

	async function view({ caller, query }: PageContext): Promise<VNode> {
		const page = await listDeletionRequests(context, caller, parseFields(pageQuery, query));
		const rows = await Promise.all(page.items.map((request) => viewRequest(caller, request)));
		return (
			<Shell title="Deletion requests" section="Deletions">
				<List
					items={rows}
					next={page.next}
					empty="No resident has asked to have their data deleted."
				>
					{(row) => row}
				</List>
			</Shell>
		);
	}

	site.page(DELETIONS, view);
	site.form(`${DELETIONS}/:id/complete`, view, async ({ caller, id }) => {
		await completeDeletion(context, caller, id);
		return `${DELETIONS}?done=erased`;
	});
}
