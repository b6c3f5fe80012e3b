import { type DestinationStream, type Logger, pino } from "pino";

export const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

// A driver's error also carries the values that it choked on, which can be a code or a mobile.
function describeError(error: NodeJS.ErrnoException): object {
	return {
		type: error.constructor.name,
		code: error.code,
		message: error.message,
		stack: error.stack,
	};
}

export function createLog(
	level: (typeof LOG_LEVELS)[number],
	destination?: DestinationStream,
): Logger {
	return pino({ level, serializers: { err: describeError } }, destination);
}
