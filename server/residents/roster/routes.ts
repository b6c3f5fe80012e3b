import * as z from "zod";
import type { Context } from "../../core/context";
import { type Api, flag } from "../../http/api";
import { importRoster } from "./import";
import { MOST_BYTES } from "./records";

const reportSchema = z.object({
	added: z.int(),
	updated: z.int(),
	unchanged: z.int(),
	errors: z.array(z.object({ row: z.int(), message: z.string() })),
});

/** Has a scope to itself, since this is the one route that takes CSV and no JSON. */
export function rosterRoutes(api: Api, context: Context): void {
	void api.register(async (scope: Api) => {
		scope.removeAllContentTypeParsers();
		scope.addContentTypeParser("text/csv", { parseAs: "buffer" }, (_, body, done) =>
			done(null, body),
		);
		scope.post(
			"/staff/residents/import",
			{
				config: { access: "office" },
				bodyLimit: MOST_BYTES,
				schema: {
					summary: "Import a roster",
					description: "The body is a `text/csv` file in UTF-8, with name, email and unit columns.",
					querystring: z.object({ dryRun: flag.describe("Report, and save nothing") }),
					response: { 200: reportSchema },
				},
			},
			({ caller, body, query }) =>
				importRoster(context, caller, (body as Buffer | undefined) ?? Buffer.alloc(0), query),
		);
	});
}
