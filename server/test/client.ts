export interface Answer {
	status: number;
	headers: Headers;
	body: any;
}

/** Calls the server over HTTP as one account. `send` never throws; the others expect success. */
export function createClient(url: string, renewToken?: () => Promise<string>) {
	let token: string | undefined;

	async function send(
		method: string,
		path: string,
		body?: unknown,
		headers: Record<string, string> = {},
	): Promise<Answer> {
		token ??= await renewToken?.();
		const raw = typeof body === "string" || body instanceof Uint8Array;
		const response = await fetch(new URL(path, url), {
			method,
			redirect: "manual",
			headers: {
				...(token && { authorization: `Bearer ${token}` }),
				...(body !== undefined && { "content-type": "application/json" }),
				...headers,
			},
			body: body === undefined || raw ? (body as string) : JSON.stringify(body),
		});
		const text = await response.text();
		const isJson = text !== "" && response.headers.get("content-type")?.includes("json");
		return {
			status: response.status,
			headers: response.headers,
			body: isJson ? JSON.parse(text) : text,
		};
	}

	const expectingSuccess =
		(method: string) =>
		async (path: string, body?: unknown, headers?: Record<string, string>): Promise<any> => {
			const answer = await send(method, path, body, headers);
			if (answer.status < 300) return answer.body;
			throw new Error(`${method} ${path} gave ${answer.status}: ${JSON.stringify(answer.body)}`);
		};

	return {
		send,
		get: expectingSuccess("GET"),
		post: expectingSuccess("POST"),
		patch: expectingSuccess("PATCH"),
		delete: expectingSuccess("DELETE"),
		/** Makes the next call fetch a new token, as is needed after the clock has jumped. */
		forgetToken: () => void (token = undefined),
	};
}

export type Client = ReturnType<typeof createClient>;
