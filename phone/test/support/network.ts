import { realFetch, RealResponse } from "./world";

type Handler = (pass: () => Promise<Response>, signal: AbortSignal) => Promise<Response>;

let rules: { pattern: RegExp; handler: Handler; once: boolean }[] = [];

/** What lies between the app and the server. A request is named like "POST /passes". */
export const network = {
	requests: [] as { name: string; headers: Record<string, string>; open: boolean; atMs: number }[],

	reset() {
		network.restore();
		network.requests = [];
	},
	restore: () => void (rules = []),
	named: (pattern: RegExp) => network.requests.filter(({ name }) => pattern.test(name)),
	once: (pattern: RegExp, handler: Handler) => void rules.push({ pattern, handler, once: true }),
	always: (pattern: RegExp, handler: Handler) => void rules.push({ pattern, handler, once: false }),
	refuse: (pattern = /./) =>
		network.always(pattern, () => Promise.reject(new TypeError("Refused"))),

	/** Changes every such reply's body, as a server of another release would have sent it. */
	rewrite(pattern: RegExp, change: (body: any) => unknown) {
		network.always(pattern, async (pass) => {
			const response = await pass();
			if (response.status !== 200) return response;
			const body = JSON.stringify(change(await response.json()));
			return new RealResponse(body, { headers: response.headers });
		});
	},

	/** The server acts on the next such request, and its reply never arrives. */
	loseReply(pattern: RegExp) {
		network.once(pattern, (pass) => pass().then(() => Promise.reject(new TypeError("Lost"))));
	},

	/** The server acts on the next such request, and its reply waits for `release`. */
	holdReply(pattern: RegExp) {
		let release!: () => void;
		const released = new Promise<void>((resolve) => (release = resolve));
		const answered = new Promise<void>((resolve) => {
			network.once(pattern, async (pass, signal) => {
				const response = await pass();
				resolve();
				await Promise.race([
					released,
					new Promise((_, reject) => signal.addEventListener("abort", reject)),
				]);
				return response;
			});
		});
		return { answered, release };
	},
};

export async function appFetch(url: string, init: any): Promise<Response> {
	const name = `${init.method ?? "GET"} ${url.replace(/^http:\/\/[^/]+/, "")}`;
	const request = { name, headers: init.headers ?? {}, open: true, atMs: Date.now() };
	network.requests.push(request);
	const rule = rules.find(({ pattern }) => pattern.test(name));
	if (rule?.once) rules = rules.filter((other) => other !== rule);

	const pass = () => realFetch(url, init);
	try {
		return await (rule ? rule.handler(pass, init.signal) : pass());
	} finally {
		request.open = false;
	}
}
