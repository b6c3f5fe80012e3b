import { getSystemErrorMap } from "node:util";

/** Words a file system's error as "Can't write FILE: permission denied.", and leaves others be. */
export function explainFileError(error: NodeJS.ErrnoException, attempt: string): Error {
	const reason = error.syscall && error.errno && getSystemErrorMap().get(error.errno)?.[1];
	return reason ? new Error(`Can't ${attempt}: ${reason}.`, { cause: error }) : error;
}
