import { PASSWORD } from "./stand-in";
import { openWorld, TEXTED } from "./world";

/** A world with one of each object, and a way to call any route properly on those objects. */
export async function openRouteTable() {
	const world = await openWorld();
	const { community, resident, send, stay, job, types, dayPass, service } = world;
	const gate = await community.addStaff("gate");
	const leaver = await community.addResident();
	const [ready, pending] = [
		await send(stay({ guestMobile: TEXTED.guestMobile })),
		await send(job()),
	];
	const party = await resident.post("/parties", { ...job(), guests: [{ guestName: "Abe Cole" }] });
	const ids = {
		parties: party.id,
		passes: ready.id,
		guests: ready.guestId,
		"pass-types": types.dayVisitor.id,
		residents: (await community.invite()).id,
		members: (await community.addStaff("gate")).id,
		"deletion-requests": (await leaver.post("/deletion-requests")).id,
		codes: ready.code,
	};

	// One body fits every route, since each ignores the fields that it has no use for.
	const body = {
		...dayPass(),
		reason: "No",
		locale: "es",
		label: "Caterer",
		displayName: "Lee Park",
		email: "lee@example.com",
		unit: "3",
		role: "gate",
		password: "a long enough phrase",
		token: "none",
		refreshToken: "none",
		name: "Renamed",
		guests: [{ guestName: "Bea Diaz" }],
		passes: [],
		key: "unused",
	};

	const params = {
		...ids,
		staff: ids.members,
		deletions: ids["deletion-requests"],
		p: ready.link.split("/").at(-1),
	};
	const all = service.routes
		.filter(({ method }) => method !== "HEAD")
		.map(({ method, url, config, schema }) => {
			const idOf = (kind) =>
				/approve|deny/.test(url) && kind !== "parties"
					? pending.id
					: (params[kind] ?? expectKnown(url));
			return {
				name: `${method} ${url}`,
				method: method as string,
				url,
				schema: schema as any,
				access: config.access,
				path: url.replace(/([\w-]+)\/:\w+/, (_, kind) => `${kind}/${idOf(kind)}`),
				body: method === "GET" ? undefined : body,
			};
		});
	const routes = all.filter(({ schema }) => schema?.summary);
	const pages = all.filter(({ schema }) => !schema?.summary);

	/** Like a client, but with a staff page's cookie, and with bodies sent as forms. */
	async function browserOf(email?: string) {
		let cookie = "";
		const send = (method, path, fields?) =>
			world.anyone.send(method, path, fields && String(new URLSearchParams(fields)), {
				cookie,
				...(fields && { "content-type": "application/x-www-form-urlencoded" }),
			});
		if (email) {
			const { headers } = await send("POST", "/office/sign-in", { email, password: PASSWORD });
			[cookie] = headers.get("set-cookie").split(";");
		}
		return { send, useToken: (token) => (cookie = `shift=${token}`) };
	}

	return { ...world, gate, resident, routes, pages, ids, browserOf };
}

function expectKnown(url): never {
	throw new Error(`Add an object for ${url} to the route table's world.`);
}
