import { listCommunities } from "../communities/communities";
import { settingsOfExistingDatabase } from "./existing-database";
import { withContext } from "./with-context";

export async function communityList(): Promise<void> {
	const communities = await withContext(settingsOfExistingDatabase(), ({ db }) =>
		listCommunities(db.sql),
	);
	if (communities.length === 0) console.error("No communities yet. See: guest-pass community add");
	const zoneWidth = Math.max(...communities.map(({ timezone }) => timezone.length));
	for (const { id, country, timezone, name } of communities) {
		console.log([id, country, timezone.padEnd(zoneWidth), name].join("  "));
	}
}
