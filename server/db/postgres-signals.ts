import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { Signals } from "./signals";

const CHANNEL = "guest_pass";
const RECONNECT_MS = 500;
// A notification holds under 8,000 bytes, and a topic is at most an id.
const TOPICS_PER_NOTIFICATION = 200;
const GATHER_MS = 10;

interface Relay {
	signals: Signals;
	close(): Promise<void>;
}

/**
 * Carries signals between the instances that share a database. They are sent after the commit,
 * on a connection of their own, because NOTIFY inside a transaction makes all commits queue up.
 */
export function relaySignals(config: pg.ClientConfig): Relay {
	const instance = randomUUID();
	const closing = new AbortController();
	const unsent = new Set<string>();
	let listener: pg.Client | undefined;
	let sending: Promise<void> | undefined;

	async function sendAll(through: pg.Client): Promise<void> {
		while (unsent.size > 0) {
			const topics = [...unsent].slice(0, TOPICS_PER_NOTIFICATION);
			topics.forEach((topic) => unsent.delete(topic));
			await through.query("select pg_notify($1, $2)", [CHANNEL, [instance, ...topics].join(" ")]);
			await sleep(GATHER_MS);
		}
	}

	function send(topics: readonly string[]): void {
		topics.forEach((topic) => unsent.add(topic));
		if (!listener) return;
		// Without the signal, a held request ends within seconds and its successor sees the change.
		sending ??= sendAll(listener)
			.catch(() => {})
			.finally(() => (sending = undefined));
	}

	const signals = new Signals(send);

	async function listenUntilLost(): Promise<void> {
		const client = new pg.Client(config);
		const lost = new Promise<void>((resolve) =>
			client.on("error", () => resolve()).on("end", resolve),
		);
		client.on("notification", ({ payload = "" }) => {
			const [sender, ...topics] = payload.split(" ");
			if (sender !== instance) signals.wake(topics);
		});
		try {
			await client.connect();
			await client.query(`listen ${CHANNEL}`);
			listener = client;
			// Whatever was signalled while we were away is lost, so everyone looks again.
			signals.wake();
			send([]);
			await Promise.race([lost, closed]);
			await sending;
		} finally {
			listener = undefined;
			await client.end();
		}
	}

	const closed = new Promise((resolve) => closing.signal.addEventListener("abort", resolve));
	const running = (async () => {
		while (!closing.signal.aborted) {
			// Requests report an outage; here there is only waiting for its end.
			await listenUntilLost().catch(() => {});
			await sleep(RECONNECT_MS, null, { signal: closing.signal }).catch(() => {});
		}
	})();

	return {
		signals,
		close() {
			closing.abort();
			return running;
		},
	};
}
