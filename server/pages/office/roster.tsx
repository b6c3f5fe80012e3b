import type { FastifyRequest } from "fastify";
import type { VNode } from "preact";
import type { Context } from "../../core/context";
import { Problem } from "../../core/problem";
import {
	type Columns,
	guessColumns,
	type Guess,
	missingColumns,
	unreadEmailColumns,
} from "../../residents/roster/columns";
import {
	type Answers,
	haveStreets,
	importRoster,
	type Question,
	type RosterReport,
	skippedRows,
} from "../../residents/roster/import";
import { MOST_BYTES, tooLarge } from "../../residents/roster/limits";
import { readRoster } from "../../residents/roster/read";
import { readTable, type Table } from "../../residents/roster/table";
import { Field, Form } from "../parts/form";
import type { PageContext, Typed } from "../parts/page-context";
import { Shell } from "../parts/shell";
import type { Site } from "../staff/site";
import { ColumnFields, columnsKey, readColumns, wordColumns } from "./roster-columns";
import { Changes, counted, Counts, Skipped } from "./roster-report";

const ROSTER = "/office/roster";
const IMPORT = "/office/roster/import";
const MOST_QUESTIONS = 100;
const ANSWER = "answer:";

// The previewed file comes back in a hidden field, so the server keeps nothing between the steps.
const LIMITS = {
	parts: MOST_QUESTIONS + 50,
	files: 1,
	fileSize: MOST_BYTES,
	fieldSize: Math.ceil(MOST_BYTES / 3) * 4 + 1,
};
const LONGEST_CHOICE = 4000;

interface Upload extends Guess {
	file: Buffer;
	table: Table;
	typed: Typed;
}

async function readForm(request: FastifyRequest): Promise<Pick<Upload, "file" | "typed">> {
	let file: Buffer | undefined;
	const typed: Typed = {};
	try {
		for await (const part of request.parts({ limits: LIMITS })) {
			if (part.type === "file") file = await part.toBuffer();
			else if (part.fieldname === "file") file = Buffer.from(String(part.value), "base64");
			else if (String(part.value).length > LONGEST_CHOICE) break;
			else typed[part.fieldname] = String(part.value);
		}
	} catch (error) {
		throw (error as { statusCode?: number }).statusCode === 413
			? tooLarge()
			: new Problem(400, "bad_request");
	}
	if (!file) throw new Problem(400, "bad_request");
	return { file, typed };
}

async function readUpload({ db }: Context, { request, caller }: PageContext): Promise<Upload> {
	const { file, typed } = await readForm(request);
	const table = await readTable(file);
	if (typed.email1 === undefined) {
		const guess = guessColumns(table, await haveStreets(db.sql, caller.community.id));
		return { file, table, typed, ...guess };
	}
	const columns = readColumns(typed);
	const missing = missingColumns(columns).join(" and ");
	return {
		file,
		table,
		typed,
		columns,
		doubt: missing ? `Each resident needs a column for the ${missing}.` : null,
	};
}

function answersIn(typed: Typed): Answers {
	const answers = Object.entries(typed).filter(([name]) => name.startsWith(ANSWER));
	return Object.fromEntries(answers.map(([name, answer]) => [name.slice(ANSWER.length), answer]));
}

function viewUpload(): VNode {
	return (
		<Shell title="Import a roster" section="Residents">
			<p>
				Choose an Excel workbook or a CSV file with columns for name, email and unit. You'll see
				what would change before anything is saved. An import never deactivates or reactivates
				anyone.
			</p>
			<Form action={ROSTER} submit="Preview" multipart>
				<div class="field">
					<label for="file">Roster file</label>
					<input id="file" name="file" type="file" accept=".xlsx,.csv,.tsv,.txt,text/csv" />
				</div>
			</Form>
		</Shell>
	);
}

function viewColumnChoice({ file, table, columns, doubt }: Upload): VNode {
	return (
		<Shell title="Choose the columns" section="Residents">
			<p>{doubt} Choose the columns to read.</p>
			<Form action={ROSTER} submit="Preview" hidden={{ file: file.toString("base64") }} multipart>
				<ColumnFields table={table} columns={columns} />
			</Form>
		</Shell>
	);
}

function SamePerson({ row, person, namesake }: Question): VNode {
	return (
		<Field
			name={ANSWER + person.email}
			label={`Row ${row}: is ${person.email} the same ${namesake.displayName} of unit ${namesake.unit} as ${namesake.email}?`}
			choices={{
				"": "Skip this row",
				[namesake.id]: "The same person: change their email",
				new: "Someone else: add an account",
			}}
		/>
	);
}

function ColumnsRead({ table, columns }: { table: Table; columns: Columns }): VNode {
	const unread = unreadEmailColumns(table, columns);
	return (
		<>
			<div class="field">
				<p class="dim">{wordColumns(table, columns)}</p>
				{unread.length > 0 && <p>Not read, though it holds emails: “{unread.join("”, “")}”.</p>}
			</div>
			<details class="field">
				<summary class="button">Change the columns</summary>
				<div class="disclosed">
					<ColumnFields table={table} columns={columns} />
					<button class="button" formAction={ROSTER}>
						Preview again
					</button>
				</div>
			</details>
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

	async function viewPreview({ caller }: PageContext, upload: Upload): Promise<VNode> {
		const { file, table, columns, doubt } = upload;
		if (doubt) return viewColumnChoice(upload);
		const report = await importRoster(context, caller, await readRoster(table, columns), {
			dryRun: true,
		});
		const { changes, questions } = report;
		const asked = questions.slice(0, MOST_QUESTIONS);
		const hasWork = changes.length + questions.length > 0;
		const importLabel =
			questions.length > 0 ? "Import" : `Import ${counted(changes.length, "resident")}`;
		return (
			<Shell title="Check the roster" section="Residents">
				<Counts {...report} />
				<p>
					{hasWork ? "Nothing is saved yet. " : "This file changes nothing. "}
					{wordInvitations(report, "will go out")}
				</p>
				<Form
					action={hasWork ? IMPORT : ROSTER}
					submit={hasWork ? importLabel : "Check again"}
					hidden={{ file: file.toString("base64"), previewed: columnsKey(columns) }}
					multipart
				>
					<ColumnsRead table={table} columns={columns} />
					{asked.map((question) => (
						<SamePerson {...question} />
					))}
				</Form>
				<a class="link" href={ROSTER}>
					Choose another file
				</a>
				<Skipped rows={skippedRows({ ...report, questions: questions.slice(MOST_QUESTIONS) })} />
				<Changes {...report} />
			</Shell>
		);
	}

	site.page(ROSTER, viewUpload);

	site.form(ROSTER, viewUpload, async (page) => viewPreview(page, await readUpload(context, page)));

	site.form(IMPORT, viewUpload, async (page) => {
		const upload = await readUpload(context, page);
		const { table, columns, doubt, typed } = upload;
		// Nothing is imported from columns whose result the office has not seen.
		if (doubt || typed.previewed !== columnsKey(columns)) return viewPreview(page, upload);
		const report = await importRoster(context, page.caller, await readRoster(table, columns), {
			dryRun: false,
			answers: answersIn(typed),
		});
		return (
			<Shell title="Roster imported" section="Residents">
				<Counts {...report} />
				<p>{wordInvitations(report, "will now go out")}</p>
				<a class="button" href="/office/residents">
					See residents
				</a>
				<Skipped rows={skippedRows(report)} />
			</Shell>
		);
	});
}
