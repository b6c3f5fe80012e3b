import { readSettings } from "../app/settings";
import { addCommunity, newCommunitySchema } from "../communities/communities";
import { Problem } from "../core/problem";
import { readOptions } from "./options";
import { withContext } from "./with-context";

export async function communityAdd(options: unknown): Promise<void> {
	const details = readOptions(newCommunitySchema, options);
	const { community, link } = await withContext(readSettings(process.env), (context) =>
		addCommunity(context, details),
	).catch((error) => {
		if (!(error instanceof Problem && error.code === "email_taken")) throw error;
		throw new Error(`--office-email: A staff account already has ${details.officeEmail}.`);
	});
	console.log(`Added ${community.name}. ${details.officeEmail} has 7 days to set a password at:`);
	console.log(link);
}
