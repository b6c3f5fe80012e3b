type Listener = () => void;

/**
 * Tells whoever waits on a topic, such as a resident's id, to look again. A signal carries no data
 * and may be repeated, so a lost one costs time and never correctness.
 */
export class Signals {
	readonly #listeners = new Map<string, Set<Listener>>();

	/** `relay` passes topics on to other processes. */
	constructor(private readonly relay?: (topics: readonly string[]) => void) {}

	listen(topic: string, listener: Listener): () => void {
		const listeners = this.#listeners.get(topic) ?? new Set();
		this.#listeners.set(topic, listeners.add(listener));
		return () => {
			if (listeners.delete(listener) && listeners.size === 0) this.#listeners.delete(topic);
		};
	}

	publish(topics: readonly string[]): void {
		this.wake(topics);
		this.relay?.(topics);
	}

	/** Wakes this process's listeners: those of the given topics, or else all. */
	wake(topics: readonly string[] = [...this.#listeners.keys()]): void {
		for (const topic of topics) this.#listeners.get(topic)?.forEach((listener) => listener());
	}
}
