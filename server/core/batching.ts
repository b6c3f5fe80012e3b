import { DatabaseUnavailable } from "../db/engine";
import type { Context } from "./context";
import { Problem } from "./problem";

const MOST_IN_A_BATCH = 32;
const MOST_BATCHES_AT_ONCE = 2;

/** Gives one outcome for each item, in order. A `Problem` refuses that item alone. */
type BatchWork<Item, Result> = (context: Context, items: Item[]) => Promise<(Result | Problem)[]>;

interface Call<Item, Result> {
	item: Item;
	resolve(result: Result): void;
	reject(error: unknown): void;
}

class Batcher<Item, Result> {
	#waiting: Call<Item, Result>[] = [];
	#running = 0;
	#scheduled = false;

	constructor(
		private readonly work: (items: Item[]) => Promise<(Result | Problem)[]>,
		private readonly keepApart?: (item: Item) => string,
	) {}

	add(item: Item): Promise<Result> {
		return new Promise((resolve, reject) => {
			this.#waiting.push({ item, resolve, reject });
			this.#schedule();
		});
	}

	// Waits for no timer: only for the requests that this turn of the event loop has already read.
	#schedule(): void {
		if (this.#scheduled || this.#running === MOST_BATCHES_AT_ONCE) return;
		if (this.#waiting.length === 0) return;
		this.#scheduled = true;
		setImmediate(() => {
			this.#scheduled = false;
			void this.#run(this.#take());
		});
	}

	#take(): Call<Item, Result>[] {
		const { keepApart } = this;
		if (!keepApart) return this.#waiting.splice(0, MOST_IN_A_BATCH);
		const taken = new Map<string, Call<Item, Result>>();
		this.#waiting = this.#waiting.filter((call) => {
			const key = keepApart(call.item);
			const fits = taken.size < MOST_IN_A_BATCH && !taken.has(key);
			if (fits) taken.set(key, call);
			return !fits;
		});
		return [...taken.values()];
	}

	async #run(calls: Call<Item, Result>[]): Promise<void> {
		this.#running++;
		this.#schedule();
		try {
			const outcomes = await this.work(calls.map(({ item }) => item));
			calls.forEach(({ resolve, reject }, index) => {
				const outcome = outcomes[index] as Result | Problem;
				if (outcome instanceof Problem) reject(outcome);
				else resolve(outcome);
			});
		} catch (error) {
			// In an outage, those still waiting would each sit out a time limit before hearing the same.
			if (error instanceof DatabaseUnavailable) calls.push(...this.#waiting.splice(0));
			calls.forEach(({ reject }) => reject(error));
		}
		this.#running--;
		this.#schedule();
	}
}

/**
 * Lets calls that arrive together share their queries and their commit. Nothing is cached: a batch
 * starts after all of its calls were made. Items with the same `keepApart` key never share one.
 */
export function batched<Item, Result>(
	work: BatchWork<Item, Result>,
	keepApart?: (item: Item) => string,
): (context: Context, item: Item) => Promise<Result> {
	const batchers = new WeakMap<Context, Batcher<Item, Result>>();
	return (context, item) => {
		const batcher =
			batchers.get(context) ?? new Batcher((items) => work(context, items), keepApart);
		batchers.set(context, batcher);
		return batcher.add(item);
	};
}
