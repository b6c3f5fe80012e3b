import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";
import { Worker } from "node:worker_threads";
import pLimit from "p-limit";

// The build puts this file beside the bundled server too.
const WORKER = new URL("sqlite-worker.js", import.meta.url);
const WRITE_WAIT_MS = 10_000;
// A checkpoint that waits for a reader holds up writes meanwhile.
const CHECKPOINT_WAIT_MS = 20;
const EMPTYING_TRIES = 20;
const EMPTYING_RETRY_MS = 50;
export const LONG_LOG_PAGES = 16_000;

export interface Job {
	/** Several are one transaction. */
	statements: string[];
	lockWaitMs: number;
}

interface Checkpoint {
	busy: number;
	log: number;
	checkpointed: number;
}

/** A second connection to SQLite's file, on a thread of its own, for work that no request waits for. */
export class Background {
	readonly #inTurn = pLimit(1);
	#worker: Worker | undefined;
	#closed = false;

	constructor(readonly path: string) {}

	#ask(job: Job): Promise<unknown> {
		return this.#inTurn(async () => {
			if (this.#closed) throw new Error("The database is closed.");
			this.#worker ??= new Worker(WORKER, { workerData: this.path });
			this.#worker.postMessage(job);
			const [{ result, failure }] = await once(this.#worker, "message").catch((error) => {
				this.#worker = undefined;
				throw error;
			});
			if (failure) throw new Error(failure);
			return result;
		});
	}

	#checkpoint(mode: "PASSIVE" | "FULL" | "TRUNCATE"): Promise<Checkpoint> {
		const statements = [`pragma wal_checkpoint(${mode})`];
		return this.#ask({ statements, lockWaitMs: CHECKPOINT_WAIT_MS }) as Promise<Checkpoint>;
	}

	get isIdle(): boolean {
		return this.#inTurn.activeCount === 0;
	}

	async write(...statements: string[]): Promise<void> {
		await this.#ask({ statements, lockWaitMs: WRITE_WAIT_MS });
	}

	/** Copies the log into the main file. Gives false if it has grown long behind a backup. */
	async copyLog(): Promise<boolean> {
		const { log, checkpointed } = await this.#checkpoint("PASSIVE");
		if (log - checkpointed > LONG_LOG_PAGES) return false;
		// The log starts again only once all of it is copied, which steady writes never allow.
		if (log > LONG_LOG_PAGES) await this.#checkpoint("FULL");
		return true;
	}

	/** Gives false if a backup is still reading what the log replaces. */
	async emptyLog(): Promise<boolean> {
		for (let tries = 0; tries < EMPTYING_TRIES; tries++) {
			await this.#checkpoint("PASSIVE");
			if (!(await this.#checkpoint("TRUNCATE")).busy) return true;
			await sleep(EMPTYING_RETRY_MS);
		}
		return false;
	}

	close(): Promise<void> {
		return this.#inTurn(async () => {
			if (this.#worker && !this.#closed) {
				this.#worker.postMessage(null);
				await once(this.#worker, "exit");
			}
			this.#closed = true;
		});
	}
}
