import { SECOND_MS } from "../core/clock";
import { type Context, Undeliverable } from "../core/context";
import type { Transaction } from "../db/database";
import type { MessageKind, OutboxRow } from "../db/tables";
import { claim, outboxTopic, postpone, remove } from "./outbox";

const POLL_MS = SECOND_MS;
const LEASE_MARGIN_MS = 5 * SECOND_MS;
const STOP_GRACE_MS = 3 * SECOND_MS;

export type Outcome = "sent" | "dropped" | "failed";

/** How one kind of message is delivered. Each kind has its own courier, so none delays another. */
export interface Delivery {
	kind: MessageKind;
	atOnce: number;
	timeoutMs: number;
	retryForMs: number;
	longestPauseMs: number;
	send(context: Context, message: OutboxRow, giveUp: AbortSignal): Promise<"sent" | "dropped">;
	/** Runs in the transaction that removes the message. */
	record?(context: Context, tx: Transaction, message: OutboxRow, outcome: Outcome): Promise<void>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
	return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}

export class Courier {
	readonly #underWay = new Map<AbortController, Promise<void>>();
	readonly #running: Promise<void>;
	#wake = (): void => {};
	#stopped = false;

	constructor(
		private readonly context: Context,
		private readonly delivery: Delivery,
	) {
		this.#running = this.#run();
	}

	/** Gives messages under way a moment to finish, and leaves the rest for the next start. */
	async stop(): Promise<void> {
		this.#stopped = true;
		this.#wake();
		await this.#running;
		const grace = setTimeout(
			() => this.#underWay.forEach((_, attempt) => attempt.abort()),
			STOP_GRACE_MS,
		);
		await Promise.all(this.#underWay.values());
		clearTimeout(grace);
	}

	async #run(): Promise<void> {
		const unlisten = this.context.db.signals.listen(outboxTopic(this.delivery.kind), () =>
			this.#wake(),
		);
		const poll = setInterval(() => this.#wake(), POLL_MS);
		while (!this.#stopped) {
			const woken = new Promise<void>((resolve) => (this.#wake = () => void setImmediate(resolve)));
			await this.#takeDueMessages().catch((error) => this.#report(error));
			await woken;
		}
		clearInterval(poll);
		unlisten();
	}

	async #takeDueMessages(): Promise<void> {
		const { db, clock } = this.context;
		const { kind, atOnce, timeoutMs } = this.delivery;
		const count = atOnce - this.#underWay.size;
		if (count === 0) return;
		const leaseMs = timeoutMs + LEASE_MARGIN_MS;
		for (const message of await claim(db.sql, { kind, count, nowMs: clock(), leaseMs })) {
			const attempt = new AbortController();
			const timeout = setTimeout(() => attempt.abort(new Error("No answer in time.")), timeoutMs);
			const delivered = this.#deliver(message, attempt.signal)
				.catch((error) => this.#report(error))
				.finally(() => {
					clearTimeout(timeout);
					this.#underWay.delete(attempt);
					this.#wake();
				});
			this.#underWay.set(attempt, delivered);
		}
	}

	async #deliver(message: OutboxRow, giveUp: AbortSignal): Promise<void> {
		const { context, delivery } = this;
		let outcome: Outcome;
		try {
			outcome = await Promise.race([
				delivery.send(context, message, giveUp),
				rejectOnAbort(giveUp),
			]);
		} catch (error) {
			this.#report(error, message);
			const retryAtMs = error instanceof Undeliverable ? null : this.#retryTime(message);
			if (retryAtMs !== null) return postpone(context.db.sql, message.id, retryAtMs);
			outcome = "failed";
		}
		await context.db.transact(async (tx) => {
			if (await remove(tx.sql, message.id)) await delivery.record?.(context, tx, message, outcome);
		});
	}

	#retryTime({ attempts, firstTriedAt }: OutboxRow): number | null {
		const nowMs = this.context.clock();
		const { retryForMs, longestPauseMs } = this.delivery;
		const deadlineMs = (firstTriedAt ? Date.parse(firstTriedAt) : nowMs) + retryForMs;
		if (nowMs >= deadlineMs) return null;
		const pauseMs = Math.min(2 ** attempts * 250, longestPauseMs);
		return Math.min(nowMs + pauseMs, deadlineMs);
	}

	#report(err: unknown, message?: OutboxRow): void {
		const { kind } = this.delivery;
		this.context.log.warn(
			{ err, kind, messageId: message?.id, attempt: message?.attempts },
			"delivery failed",
		);
	}
}
