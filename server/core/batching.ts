import { DatabaseUnavailable } from "../db/engine";
import type { Context } from "./context";
import { Problem } from "./problem";

const MOST_IN_A_BATCH = 32;
const MOST_BATCHES_AT_ONCE = 2;

/** Gives one outcome for each item, repeats too, in order. A `Problem` refuses that item alone. */
type ReadMany<Item, Result> = (context: Context, items: Item[]) => Promise<(Result | Problem)[]>;

interface Call<Item, Result> {
	item: Item;
	resolve(result: Result): void;
	reject(error: unknown): void;
}

/** Each length of list is a statement of its own to plan, so the last item is repeated to one of few. */
function padded<Item>(items: Item[]): Item[] {
	const length = 2 ** Math.ceil(Math.log2(items.length));
	return items.concat(Array(length - items.length).fill(items.at(-1)));
}

class Batcher<Item, Result> {
	readonly #waiting: Call<Item, Result>[] = [];
	#running = 0;
	#scheduled = false;

	constructor(private readonly read: (items: Item[]) => Promise<(Result | Problem)[]>) {}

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
			if (this.#waiting.length > 0) void this.#run(this.#waiting.splice(0, MOST_IN_A_BATCH));
		});
	}

	async #run(calls: Call<Item, Result>[]): Promise<void> {
		this.#running++;
		this.#schedule();
		try {
			const outcomes = await this.read(padded(calls.map(({ item }) => item)));
			calls.forEach(({ resolve, reject }, index) => {
				const outcome = outcomes[index] as Result | Problem;
				if (outcome instanceof Problem) reject(outcome);
				else resolve(outcome);
			});
		} catch (error) {
			// In an outage, those still waiting would each sit out a time limit before hearing the same.
			const alsoFailed = error instanceof DatabaseUnavailable ? this.#waiting.splice(0) : [];
			for (const { reject } of [...calls, ...alsoFailed]) reject(error);
		}
		this.#running--;
		this.#schedule();
	}
}

/**
 * Lets reads that arrive together share their queries. Nothing is cached: a batch starts after all
 * of its calls were made. It is not for writes, where one caller's trouble would become everyone's.
 */
export function batched<Item, Result>(
	read: ReadMany<Item, Result>,
): (context: Context, item: Item) => Promise<Result> {
	const batchers = new WeakMap<Context, Batcher<Item, Result>>();
	return (context, item) => {
		const batcher = batchers.get(context) ?? new Batcher((items) => read(context, items));
		batchers.set(context, batcher);
		return batcher.add(item);
	};
}
