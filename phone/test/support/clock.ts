const realNow = Date.now;
const realSetTimeout = setTimeout;
const realClearTimeout = clearTimeout;

/**
 * A wait this long ends only when a test lets the time pass, so that a slow machine never runs out
 * a timeout or an Undo. Shorter ones also end by themselves.
 */
const LONG_WAIT_MS = 5000;

let offsetMs = 0;
const timers = new Map<unknown, { leftMs: number; run(): void }>();

/** The phone's clock and timers. */
export const clock = {
	install() {
		Date.now = () => realNow() + offsetMs;
		globalThis.setTimeout = ((work: (...args: []) => void, ms = 0, ...args: []) => {
			function run() {
				clearTimeout(handle);
				work(...args);
			}
			const handle: any = ms < LONG_WAIT_MS ? realSetTimeout(run, ms) : {};
			timers.set(handle, { leftMs: ms, run });
			return handle;
		}) as any;
		globalThis.clearTimeout = (handle: any) => {
			timers.delete(handle);
			realClearTimeout(handle);
		};
	},
	dropTimers: () => timers.clear(),
	set: (time: string) => void (offsetMs = Date.parse(time) - realNow()),
	advance(ms: number) {
		offsetMs += ms;
		const waiting = [...timers].sort(([, one], [, other]) => one.leftMs - other.leftMs);
		for (const [handle, timer] of waiting) {
			timer.leftMs -= ms;
			if (timer.leftMs <= 0 && timers.has(handle)) timer.run();
		}
	},
};
