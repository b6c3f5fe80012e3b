import { MINUTE_MS, SECOND_MS } from "../core/clock";
import { type Context, Undeliverable } from "../core/context";
import type { MessageKind, OutboxRow } from "../db/tables";
import { type Delivery, type Outcome, TryLater } from "./delivery";
import { claim, findLate, LEASE_MS, markLate, postpone, remove, renew } from "./leases";
import { outboxSignal } from "./outbox";

const POLL_MS = SECOND_MS;
const LATE_AFTER_MS = MINUTE_MS;
const STOP_GRACE_MS = 3 * SECOND_MS;

interface Attempt {
	controller: AbortController;
	finished: Promise<void>;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
	return new Promise((_, reject) => signal.addEventListener("abort", () => reject(signal.reason)));
}

/** Sends one kind of message from the outbox, so that no kind delays another. */
export class Courier<Kind extends MessageKind> {
	readonly #underWay = new Map<string, Attempt>();
	readonly #running: Promise<void>;
	#wake = (): void => {};
	#stopped = false;
	#renewedAtMs = 0;
	#checkedLateAtMs = 0;

	constructor(
		private readonly context: Context,
		private readonly delivery: Delivery<Kind>,
	) {
		this.#running = this.#run();
	}

	/** Gives messages under way a moment to finish, and leaves the rest for the next start. */
	async stop(): Promise<void> {
		this.#stopped = true;
		this.#wake();
		await this.#running;
		const attempts = [...this.#underWay.values()];
		const grace = setTimeout(
			() => attempts.forEach(({ controller }) => controller.abort()),
			STOP_GRACE_MS,
		);
		await Promise.all(attempts.map(({ finished }) => finished));
		clearTimeout(grace);
	}

	async #run(): Promise<void> {
		const { signals } = this.context.db;
		const unlisten = signals.listen(outboxSignal(this.delivery.kind), () => this.#wake());
		const poll = setInterval(() => this.#wake(), POLL_MS);
		while (!this.#stopped) {
			const woken = new Promise<void>((resolve) => (this.#wake = () => void setImmediate(resolve)));
			try {
				await this.#renewLeases();
				await this.#startDueMessages();
				await this.#recordLateMessages();
			} catch (error) {
				this.#report(error);
			}
			await woken;
		}
		clearInterval(poll);
		unlisten();
	}

	async #renewLeases(): Promise<void> {
		const nowMs = this.context.clock();
		if (Math.abs(nowMs - this.#renewedAtMs) < LEASE_MS / 3) return;
		if (this.#underWay.size > 0)
			await renew(this.context.db.sql, [...this.#underWay.keys()], nowMs);
		this.#renewedAtMs = nowMs;
	}

	async #startDueMessages(): Promise<void> {
		const { db, clock } = this.context;
		const { kind, atOnce, timeoutMs } = this.delivery;
		const except = [...this.#underWay.keys()];
		const count = atOnce - except.length;
		if (count <= 0) return;
		for (const message of await claim(db.sql, { kind, count, except, nowMs: clock() })) {
			const controller = new AbortController();
			const timeout = setTimeout(
				() => controller.abort(new Error("No answer in time.")),
				timeoutMs,
			);
			const finished = this.#deliver(message, controller.signal)
				.catch((error) => this.#report(error))
				.finally(() => {
					clearTimeout(timeout);
					this.#underWay.delete(message.id);
					this.#wake();
				});
			this.#underWay.set(message.id, { controller, finished });
		}
	}

	// Apart from the tries, since one of them can hang, or be put off, past the minute.
	async #recordLateMessages(): Promise<void> {
		const { db, clock } = this.context;
		const nowMs = clock();
		if (!this.delivery.record || Math.abs(nowMs - this.#checkedLateAtMs) < POLL_MS / 2) return;
		this.#checkedLateAtMs = nowMs;
		for (const message of await findLate(db.sql, this.delivery.kind, nowMs - LATE_AFTER_MS)) {
			await this.#record(message, "late");
		}
	}

	async #deliver(message: OutboxRow<Kind>, giveUp: AbortSignal): Promise<void> {
		const { context, delivery } = this;
		const result = await Promise.race([
			delivery.send(context, message, giveUp),
			rejectOnAbort(giveUp),
		]).catch((error: unknown) => {
			this.#report(error, message);
			return this.#afterFailure(message, error);
		});
		if (typeof result === "string") await this.#record(message, result);
		else await postpone(context.db.sql, message.id, result.notBeforeMs);
	}

	#afterFailure(
		{ attempts, firstTriedAt }: OutboxRow<Kind>,
		error: unknown,
	): Outcome | { notBeforeMs: number } {
		if (error instanceof Undeliverable) return "refused";
		const nowMs = this.context.clock();
		const { retryForMs, longestPauseMs } = this.delivery;
		const deadlineMs = Date.parse(firstTriedAt!) + retryForMs;
		const earliestMs = nowMs + (error instanceof TryLater ? error.afterMs : 0);
		if (earliestMs >= deadlineMs) return "failed";
		const backedOffMs = nowMs + Math.min(2 ** attempts * 250, longestPauseMs);
		return { notBeforeMs: Math.min(Math.max(backedOffMs, earliestMs), deadlineMs) };
	}

	async #record(message: OutboxRow<Kind>, outcome: Outcome): Promise<void> {
		const { context, delivery } = this;
		await context.db.transact(async (tx) => {
			await delivery.lock?.(tx, message.subjectId);
			const stillQueued = await (outcome === "late" ? markLate : remove)(tx.sql, message.id);
			if (stillQueued) await delivery.record?.(context, tx, message, outcome);
		});
	}

	#report(err: unknown, message?: OutboxRow<Kind>): void {
		const { kind } = this.delivery;
		this.context.log.warn(
			{ err, kind, messageId: message?.id, attempt: message?.attempts },
			"delivery failed",
		);
	}
}
