import * as z from "zod";
import { parseFields } from "../../core/problem";
import type { PageContext } from "../parts/page-context";

const versionField = z.object({ version: z.coerce.number().int().optional() });

/** The version that the page showed when this decision was made. */
export function versionOf({ typed }: PageContext): number | undefined {
	return parseFields(versionField, typed).version;
}
