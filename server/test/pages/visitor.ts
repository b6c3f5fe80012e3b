import { afterEach, beforeEach } from "vitest";
import {
	PASSWORD,
	type StandIn,
	startStandIn,
	type TestCommunity,
	type TestResident,
} from "../stand-in";

const TODAY = "2027-03-10";

/** A browser without scripts: it keeps its cookies, and follows no redirect by itself. */
function createVisitor(url: string) {
	const jar = new Map<string, string>();
	const cookie = () => [...jar].map((pair) => pair.join("=")).join("; ");

	async function send(path: string, init: RequestInit, headers: Record<string, string>) {
		const response = await fetch(new URL(path, url), {
			...init,
			redirect: "manual",
			headers: { cookie: cookie(), ...headers },
		});
		const setCookies = response.headers.getSetCookie();
		for (const line of setCookies) {
			const [name, value] = line.split(";")[0].split("=");
			jar.set(name, value);
		}
		const html = await response.text();
		return {
			status: response.status,
			headers: response.headers,
			location: response.headers.get("location"),
			setCookie: setCookies[0] ?? null,
			html,
			text: html.replace(/<template.*?<\/template>|<[^>]*>/g, ""),
		};
	}

	const post = (path: string, fields: Record<string, string> | FormData = {}, headers = {}) => {
		const body = fields instanceof FormData ? fields : new URLSearchParams(fields);
		return send(path, { method: "POST", body }, headers);
	};

	return {
		get: (path: string, headers = {}) => send(path, {}, headers),
		post,
		cookie,
		signIn: (email: string, fields = {}) =>
			post("/office/sign-in", { email, password: PASSWORD, ...fields }),
	};
}

export type Visitor = ReturnType<typeof createVisitor>;

/** Gives each test a community with one resident, and the office signed in to its pages. */
export function useSite(env: Record<string, string> = {}) {
	const site = {
		server: undefined as unknown as StandIn,
		community: undefined as unknown as TestCommunity,
		resident: undefined as unknown as TestResident,
		office: undefined as unknown as Visitor,
		visitor: () => createVisitor(site.server.url),
		sendPass: (guestName: string, type: keyof TestCommunity["types"], details = {}) =>
			site.resident.post("/passes", {
				guestName,
				passTypeId: site.community.types[type].id,
				startDate: TODAY,
				endDate: type === "dayVisitor" ? TODAY : "2027-03-19",
				...details,
			}),
	};
	beforeEach(async () => {
		site.server = await startStandIn({ now: "2027-03-10T17:38:00Z", env });
		site.community = await site.server.addCommunity();
		site.resident = await site.community.addResident();
		site.office = site.visitor();
		await site.office.signIn(site.community.officeEmail);
	});
	afterEach(() => site.server.stop());
	return site;
}

export function hiddenField(html: string, name: string) {
	return new RegExp(`type="hidden" name="${name}" value="([^"]*)"`).exec(html)![1]!;
}
