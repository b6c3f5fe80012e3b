import { runInThisContext } from "node:vm";

/** jest-expo's fetch is a stub, so Node's comes from outside the sandbox. */
export const realFetch: typeof fetch = runInThisContext("fetch");
export const RealResponse: typeof Response = runInThisContext("Response");

/** 10 in the morning in Los Angeles, where the community is, and the next day in the phone's zone. */
export const NOW = "2027-03-10T18:00:00Z";
export const TODAY = "2027-03-10";

let id: number;

async function order(name: string, ...args: unknown[]): Promise<any> {
	const body = JSON.stringify({ world: id, order: name, args });
	const { result, error } = await (
		await realFetch(process.env.SERVERS_URL!, { method: "POST", body })
	).json();
	if (error) throw new Error(error);
	return result;
}

function client(who: string) {
	const by =
		(method: string) =>
		(...args: [path: string, body?: unknown]) =>
			order(who, method, ...args);
	return { get: by("get"), post: by("post"), patch: by("patch"), delete: by("delete") };
}

/** The resident on another device. */
export const resident = client("resident");
/** The office, which may also do what the gate does. */
export const office = client("office");

/** The real server, with one community and one active resident. Each test gets its own. */
export const world = {
	url: "",
	email: "",
	password: "",
	residentId: "",
	types: {} as Record<"dayVisitor" | "houseGuest" | "contractor", { id: string }>,
	/** `options` are the stand-in's. A test that needs some stops its server and starts another. */
	async start(options = {}) {
		id = await order("start", NOW, options);
		Object.assign(world, await order("describe"));
	},
	stop: () => order("stop"),
	/** Any texting channel turns the stand-in's recorders off, and no test here reaches this one. */
	async restartWithoutMail() {
		await world.stop();
		const TEXT_CHANNEL_SECRET = `whsec_${"A".repeat(44)}`;
		await world.start({ env: { TEXT_CHANNEL_URL: world.url, TEXT_CHANNEL_SECRET } });
	},
	invite: () => order("invite"),
	addResident: (person: object): Promise<string> => order("addResident", person),
	setClock: (time: string) => order("setClock", time),
	texts: (): Promise<{ to: string; body: string }[]> => order("texts"),
	setTextMode: (mode: "accept" | "refuse" | "fail") => order("setTextMode", mode),
	mail: () => order("mail"),
	storedStatus: (passId: string) => order("storedStatus", passId),
	expire: () => order("expire"),
};

type TypeName = keyof typeof world.types;

export function makePass(guestName: string, type: TypeName = "dayVisitor", more = {}) {
	const pass = { guestName, passTypeId: world.types[type].id, startDate: TODAY, ...more };
	return resident.post("/passes", { endDate: pass.startDate, ...pass });
}

/** Saves a guest who has no open pass. */
export async function makePastGuest(guestName: string, type?: TypeName, more = {}) {
	const pass = await makePass(guestName, type, more);
	return resident.post(`/passes/${pass.id}/cancel`);
}

export const upcoming = (): Promise<any[]> => resident.get("/passes?upcoming=true");
export const approve = (pass: any) => office.post(`/staff/passes/${pass.id}/approve`);
export const admit = (pass: any) => office.post(`/staff/passes/${pass.id}/admit`);
export const deny = (pass: any, reason: string) =>
	office.post(`/staff/passes/${pass.id}/deny`, { reason });
export const changeType = (type: TypeName, changes: object) =>
	office.patch(`/staff/pass-types/${world.types[type].id}`, changes);
