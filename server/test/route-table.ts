import { openWorld, TEXTED } from "./world";

/** A world with one of each object, and a way to call any JSON route properly on those objects. */
export async function openRouteTable() {
	const world = await openWorld();
	const { community, resident, send, stay, job, types, dayPass, service } = world;
	const gate = await community.addStaff("gate");
	const leaver = await community.addResident();
	const [ready, pending] = [
		await send(stay({ guestMobile: TEXTED.guestMobile })),
		await send(job()),
	];
	const ids = {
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
	};

	const routes = service.routes
		.filter(({ schema, method }) => schema?.summary && method !== "HEAD")
		.map(({ method, url, config, schema }) => {
			const idOf = (kind) =>
				/approve|deny/.test(url) ? pending.id : (ids[kind] ?? expectKnown(url));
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
	return { ...world, gate, resident, routes, ids };
}

function expectKnown(url): never {
	throw new Error(`Add an object for ${url} to the route table's world.`);
}
