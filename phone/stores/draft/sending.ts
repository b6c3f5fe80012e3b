import { isOpen, type Pass } from "@guest-pass/rules";
import { toProblem } from "@/api/problem";
import { rememberType } from "./draft";
import { keepPasses } from "@/stores/passes/passes";

export interface Sent {
	pass: Pass;
	/** The pass comes from an earlier try, and is not what this one asked for. */
	earlier: boolean;
}

/** Awaits a request that makes a pass under an idempotency key, and keeps the pass. */
export async function receivePass(reply: Promise<Pass>): Promise<Sent> {
	const sent = await reply.then(
		(pass): Sent => ({ pass, earlier: !isOpen(pass.status) }),
		(error): Sent => {
			const { code, pass } = toProblem(error);
			if (code !== "key_reused" || !pass) throw error;
			return { pass, earlier: true };
		},
	);
	keepPasses([sent.pass]);
	rememberType(sent.pass.passTypeId);
	return sent;
}
