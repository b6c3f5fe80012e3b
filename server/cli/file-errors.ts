import { getSystemErrorMap } from "node:util";

/** Words a file system's error as "Can't write FILE: permission denied.", and passes others on. */
export function explainFileError(error: NodeJS.ErrnoException, attempt: string): never {
	const reason = error.syscall && error.errno && getSystemErrorMap().get(error.errno)?.[1];
	throw reason ? new Error(`Can't ${attempt}: ${reason}.`, { cause: error }) : error;
}
