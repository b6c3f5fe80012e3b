import type { VNode } from "preact";
import type { Context } from "../../core/context";
import { parseFields } from "../../core/problem";
import { pageQuery } from "../../http/api";
import {
	completeDeletion,
	listDeletionRequests,
	type NamedRequest,
} from "../../residents/deletion";
import { Chip } from "../parts/chip";
import { Disclosure, Form } from "../parts/form";
import { Facts, List, Row } from "../parts/list";
import { formatMoment, nameOrErased } from "../parts/pass";
import { Shell } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import type { Site } from "../staff/site";

const DELETIONS = "/office/deletions";

function Completion({ id, displayName, status }: NamedRequest): VNode {
	if (status === "done") return <Chip tone="dim" label="Done" />;
	const action = `${DELETIONS}/${id}/complete`;
	return (
		<Disclosure summary="Delete their data" action={action}>
			<p>
				This closes the account, cancels its open passes, and erases the resident's details and
				their guests'. It can't be undone.
			</p>
			<Form action={action} submit="Yes, delete for good" about={displayName} />
		</Disclosure>
	);
}

export function deletionPages(site: Site, context: Context): void {
	async function view({ caller, query }: PageContext): Promise<VNode> {
		const page = await listDeletionRequests(context, caller, parseFields(pageQuery, query));
		return (
			<Shell title="Deletion requests" section="Deletions">
				<List {...page} empty="No resident has asked to have their data deleted.">
					{(request) => (
						<Row title={nameOrErased(request.displayName)} aside={<Completion {...request} />}>
							<Facts of={[request.unit && `Unit ${request.unit}`, request.email]} />
							<Facts of={[`Asked ${formatMoment(request.createdAt, caller)}`]} />
						</Row>
					)}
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
