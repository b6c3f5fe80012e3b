import * as z from "zod";
import type { Context } from "../../core/context";
import { type Api, flag } from "../../http/api";
import { guessColumns, unreadEmailColumns } from "./columns";
import { haveStreets, importRoster, skippedRows } from "./import";
import { MOST_BYTES, unreadable } from "./limits";
import { readRoster } from "./read";
import { readTable } from "./table";

const FILE_TYPES = [
	"text/csv",
	"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
];

const reportSchema = z.object({
	added: z.int(),
	updated: z.int(),
	unchanged: z.int(),
	errors: z.array(z.object({ row: z.int(), message: z.string() })),
	unreadEmailColumns: z.array(z.string()).describe("Columns that hold emails and were not read"),
});

/** Has a scope to itself, since this is the one route that takes a file and no JSON. */
export function rosterRoutes(api: Api, context: Context): void {
	void api.register(async (scope: Api) => {
		scope.removeAllContentTypeParsers();
		scope.addContentTypeParser(FILE_TYPES, { parseAs: "buffer" }, (_, body, done) =>
			done(null, body),
		);
		scope.post(
			"/staff/residents/import",
			{
				config: { access: "office" },
				bodyLimit: MOST_BYTES,
				schema: {
					summary: "Import a roster",
					description:
						"The body is a `text/csv` file or an .xlsx workbook, with name, email and unit columns.",
					querystring: z.object({ dryRun: flag.describe("Report, and save nothing") }),
					response: { 200: reportSchema },
				},
			},
			async ({ caller, body, query }) => {
				const table = await readTable((body as Buffer | undefined) ?? Buffer.alloc(0));
				const { columns, doubt } = guessColumns(
					table,
					await haveStreets(context.db.sql, caller.community.id),
				);
				if (doubt)
					throw unreadable(
						`${doubt} Change the file's headings, or choose the columns on the office's page.`,
					);
				const report = await importRoster(context, caller, await readRoster(table, columns), query);
				return {
					...report,
					errors: skippedRows(report),
					unreadEmailColumns: unreadEmailColumns(table, columns),
				};
			},
		);
	});
}
