import { availableParallelism } from "node:os";
import { hash, verify } from "@node-rs/argon2";
import pLimit from "p-limit";

// The library's default algorithm is argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };

/** Hashing takes turns and leaves half the cores free, so a burst of sign-ins never stalls the gate. */
export const inTurn = pLimit(Math.max(1, Math.min(3, Math.floor(availableParallelism() / 2))));

// Keyboards differ in how they encode a letter such as ñ.
function canonical(password: string): string {
	return password.normalize("NFKC");
}

export function hashPassword(password: string): Promise<string> {
	return hash(canonical(password), COST);
}

export function verifyPassword(passwordHash: string, password: string): Promise<boolean> {
	return verify(passwordHash, canonical(password));
}

export async function isCommonPassword(password: string): Promise<boolean> {
	const { dictionary } = await import("@zxcvbn-ts/language-common");
	const folded = canonical(password).toLowerCase();
	// The list leaves out runs and repeats, which its makers detect by pattern.
	const isRun = ["01234567890", "9876543210", "abcdefghijklmnopqrstuvwxyz"].some((run) =>
		run.includes(folded),
	);
	return isRun || /^(.{1,2})\1+$/su.test(folded) || dictionary["passwords-common"].includes(folded);
}
