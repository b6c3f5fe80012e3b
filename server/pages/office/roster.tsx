import type { FastifyRequest } from "fastify";
import type { VNode } from "preact";
import type { Context } from "../../core/context";
import { Problem } from "../../core/problem";
import { importRoster, type RosterReport } from "../../residents/roster/import";
import { MOST_BYTES, tooLarge } from "../../residents/roster/records";
import { Form } from "../parts/form";
import { Facts, Row } from "../parts/list";
import { Shell } from "../parts/shell";
import type { Site } from "../staff/site";

const ROSTER = "/office/roster";
const IMPORT = "/office/roster/import";
const MOST_CHANGES_SHOWN = 100;

// The previewed file comes back in a hidden field, so the server keeps nothing between the steps.
const LIMITS = { parts: 1, fileSize: MOST_BYTES, fieldSize: Math.ceil(MOST_BYTES / 3) * 4 + 1 };

async function readUpload(request: FastifyRequest): Promise<Buffer> {
	try {
		for await (const part of request.parts({ limits: LIMITS })) {
			if (part.type === "file") return await part.toBuffer();
			return Buffer.from(String(part.value), "base64");
		}
	} catch (error) {
		if ((error as { statusCode?: number }).statusCode === 413) throw tooLarge();
	}
	throw new Problem(400, "bad_request");
}

function counted(count: number, noun: string): string {
	return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

function viewUpload(): VNode {
	return (
		<Shell title="Import a roster" section="Residents">
			<p>
				Choose a CSV file with columns for name, email and unit. You'll see what would change before
				anything is saved. An import never deactivates or reactivates anyone.
			</p>
			<Form action={ROSTER} submit="Preview" multipart>
				<div class="field">
					<label for="file">Roster file</label>
					<input id="file" name="file" type="file" accept=".csv,.tsv,.txt,text/csv" />
				</div>
			</Form>
		</Shell>
	);
}

function Tally({ added, updated, unchanged, errors }: RosterReport): VNode {
	const counts = { New: added, Changed: updated, Unchanged: unchanged, Skipped: errors.length };
	return (
		<dl class="tally">
			{Object.entries(counts).map(([name, count]) => (
				<div>
					<dt>{name}</dt>
					<dd>{count.toLocaleString("en")}</dd>
				</div>
			))}
		</dl>
	);
}

function Skipped({ errors }: RosterReport): VNode | null {
	if (errors.length === 0) return null;
	return (
		<>
			<h2>Skipped rows</h2>
			<p class="dim">Correct these in your file and import it again. No one is invited twice.</p>
			<ul class="error">
				{errors.map(({ row, message }) => (
					<li>{`Row ${row}: ${message}`}</li>
				))}
			</ul>
		</>
	);
}

function Changes({ changes }: RosterReport): VNode {
	return (
		<>
			<h2>
				{changes.length > MOST_CHANGES_SHOWN && `The first ${MOST_CHANGES_SHOWN} of `}
				{counted(changes.length, "change")}
			</h2>
			<ul class="rows">
				{changes.slice(0, MOST_CHANGES_SHOWN).map(({ person, before }) => (
					<Row title={person.displayName}>
						<Facts of={[`Unit ${person.unit}`, person.email]} />
						<Facts of={before ? [`Was ${before.displayName}`, `Unit ${before.unit}`] : ["New"]} />
					</Row>
				))}
			</ul>
		</>
	);
}

export function rosterPages(site: Site, context: Context): void {
	function wordInvitations({ added }: RosterReport, verb: string): string | false {
		if (added === 0) return false;
		return context.channels.mail
			? `${counted(added, "invitation")} ${verb} by mail.`
			: "This server sends no mail, so copy each new resident's invitation from their page.";
	}

	site.page(ROSTER, viewUpload);

	site.form(ROSTER, viewUpload, async ({ request, caller }) => {
		const file = await readUpload(request);
		const report = await importRoster(context, caller, file, { dryRun: true });
		const hasChanges = report.changes.length > 0;
		return (
			<Shell title="Check the roster" section="Residents">
				<Tally {...report} />
				<p>
					{hasChanges ? "Nothing is saved yet. " : "This file changes nothing. "}
					{wordInvitations(report, "will go out")}
				</p>
				<p class="dim">Read from the columns {report.headings.join(", ")}.</p>
				<div class="actions">
					{hasChanges && (
						<Form
							action={IMPORT}
							submit={`Import ${counted(report.changes.length, "resident")}`}
							hidden={{ file: file.toString("base64") }}
							multipart
						/>
					)}
					<a class="link" href={ROSTER}>
						Choose another file
					</a>
				</div>
				<Skipped {...report} />
				{hasChanges && <Changes {...report} />}
			</Shell>
		);
	});

	site.form(IMPORT, viewUpload, async ({ request, caller }) => {
		const report = await importRoster(context, caller, await readUpload(request), {
			dryRun: false,
		});
		return (
			<Shell title="Roster imported" section="Residents">
				<Tally {...report} />
				<p>{wordInvitations(report, "will now go out")}</p>
				<a class="button" href="/office/residents">
					See residents
				</a>
				<Skipped {...report} />
			</Shell>
		);
	});
}
