import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import pg from "pg";
import { Signals } from "./signals";

const CHANNEL = "guest_pass";
const RECONNECT_MS = 500;
// A connection that only listens would never find out that its link has gone silent.
const HEARTBEAT_MS = 2000;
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
	const unsent = new Set<string>();
	let closing = false;
	let endPause = (): void => {};

	const signals = new Signals((topics) => {
		topics.forEach((topic) => unsent.add(topic));
		endPause();
	});

	function pause(ms: number): Promise<void> {
		return new Promise((resolve) => {
			const timer = setTimeout(resolve, ms);
			endPause = () => resolve(clearTimeout(timer));
		});
	}

	async function sendSome(client: pg.Client): Promise<void> {
		const topics = [...unsent].slice(0, TOPICS_PER_NOTIFICATION);
		topics.forEach((topic) => unsent.delete(topic));
		await client.query("select pg_notify($1, $2)", [CHANNEL, [instance, ...topics].join(" ")]);
		await sleep(GATHER_MS);
	}

	async function relayUntilLost(): Promise<void> {
		// After an error the next query fails, which ends the loop below.
		const client = new pg.Client(config).on("error", () => endPause());
		client.on("notification", ({ payload = "" }) => {
			const [sender, ...topics] = payload.split(" ");
			if (sender !== instance) signals.wake(topics);
		});
		try {
			await client.connect();
			await client.query(`listen ${CHANNEL}`);
			// Whatever was signalled while we were away is lost, so everyone looks again.
			signals.wake();
			for (;;) {
				while (unsent.size > 0) await sendSome(client);
				if (closing) return;
				await pause(HEARTBEAT_MS);
				if (unsent.size === 0 && !closing) await client.query("select 1");
			}
		} finally {
			// On a silent link, the goodbye would never be answered.
			void client.end();
		}
	}

	const running = (async () => {
		while (!closing) {
			// Requests report an outage; here there is only waiting for its end.
			await relayUntilLost().catch(() => sleep(RECONNECT_MS));
		}
	})();

	return {
		signals,
		close() {
			closing = true;
			endPause();
			return running;
		},
	};
}
