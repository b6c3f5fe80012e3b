// The server is ESM with native modules, which jest cannot load. So this process runs one for each
// test, and takes the test's orders over HTTP on loopback.
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";
import { PASSWORD, startStandIn } from "../../../server/test/stand-in";

async function startWorld(now: string, options: object) {
	const standIn = await startStandIn({ now, ...options });
	const community = await standIn.addCommunity();
	const resident = await community.addResident();
	const { url, clock, texts, mail, expire, stop } = standIn;
	return {
		describe: () => ({
			url,
			email: resident.email,
			password: PASSWORD,
			residentId: resident.id,
			types: community.types,
		}),
		resident: (method: "get", ...rest: [string]) => resident[method](...rest),
		office: (method: "get", ...rest: [string]) => community.office[method](...rest),
		invite: community.invite,
		addResident: async (person: object) => (await community.addResident(person)).email,
		setClock: clock.set,
		texts: () => texts.received,
		setTextMode: (mode: typeof texts.mode) => void (texts.mode = mode),
		mail: () => mail,
		storedStatus: async (id: string) =>
			(
				await standIn.sql
					.selectFrom("passes")
					.select("status")
					.where("id", "=", id)
					.executeTakeFirstOrThrow()
			).status,
		expire,
		stop,
	};
}

const worlds: any[] = [];

const control = createServer(async (request, response) => {
	const { world, order, args }: any = await json(request);
	response.setHeader("Connection", "close");
	try {
		const result =
			order === "start"
				? worlds.push(await startWorld(args[0], args[1])) - 1
				: await worlds[world][order](...args);
		response.end(JSON.stringify({ result }));
	} catch (error) {
		response.end(JSON.stringify({ error: String(error) }));
	}
});

control.listen(0, "127.0.0.1", () =>
	process.send!(`http://127.0.0.1:${(control.address() as AddressInfo).port}`),
);
process.on("disconnect", () => process.exit());
