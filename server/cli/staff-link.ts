import { emailField } from "@guest-pass/rules";
import * as z from "zod";
import { makeStaffLink } from "../accounts/members";
import { Problem } from "../core/problem";
import { settingsOfExistingDatabase } from "./existing-database";
import { readOptions } from "./options";
import { withContext } from "./with-context";

export async function staffLink(options: unknown): Promise<void> {
	const { email } = readOptions(z.object({ email: emailField }), options);
	const link = await withContext(settingsOfExistingDatabase(), (context) =>
		makeStaffLink(context, email),
	).catch((error) => {
		if (!(error instanceof Problem)) throw error;
		throw new Error(`--email: No staff account has ${email}, or it is deactivated.`);
	});
	console.log(link);
}
