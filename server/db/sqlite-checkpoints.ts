import { createRequire } from "node:module";
import { type MessagePort, Worker } from "node:worker_threads";
import type BetterSqlite from "better-sqlite3";

/** The thread is given this function's text, so it can use nothing from outside it. */
function copyWhenAsked(Sqlite: typeof BetterSqlite, path: string, parent: MessagePort): void {
	const file = new Sqlite(path, { fileMustExist: true });
	file.pragma("synchronous = FULL");
	parent.on("message", () => parent.postMessage(file.pragma("wal_checkpoint(PASSIVE)")));
}

/**
 * Copies commits from SQLite's log into its main file, on a thread of its own. They are durable
 * before that. SQLite would otherwise do the copying inside a commit, while every request waits.
 */
export class Checkpoints {
	#thread: Worker | undefined;
	#running: Promise<void> | undefined;
	#finish = (): void => {};

	constructor(private readonly path: string) {}

	/** Starts one, unless one is running. */
	start(): void {
		this.#running ??= new Promise((resolve) => {
			this.#finish = () => resolve((this.#running = undefined));
			(this.#thread ??= this.#openThread()).postMessage(null);
		});
	}

	async finished(): Promise<void> {
		await this.#running;
	}

	async close(): Promise<void> {
		await this.#running;
		await this.#thread?.terminate();
	}

	#openThread(): Worker {
		const driver = createRequire(import.meta.url).resolve("better-sqlite3");
		const program = `const { parentPort, workerData: { driver, path } } = require("node:worker_threads");
			(${copyWhenAsked})(require(driver), path, parentPort);`;
		return (
			new Worker(program, { eval: true, workerData: { driver, path: this.path } })
				.on("message", () => this.#finish())
				// The log keeps what was not copied, and commits report a full or failing disk.
				.on("error", () => {})
				.on("exit", () => {
					this.#thread = undefined;
					this.#finish();
				})
		);
	}
}
