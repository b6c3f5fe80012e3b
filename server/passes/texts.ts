import { type Pass, statusOn } from "@guest-pass/rules";
import { type Caller, type Context, todayIn } from "../core/context";
import { invalid, Problem } from "../core/problem";
import { queueTextAgain } from "../messages/texts";
import { idempotencyColumns, oncePerKey } from "./idempotency";
import { lockPass, requireReach, savePass } from "./store";

/** Texts a ready pass to its guest, unless a text is queued already. The same key never sends two. */
export function textPass(
	context: Context,
	caller: Caller,
	id: string,
	key?: string,
): Promise<Pass> {
	return oncePerKey(context, caller, idempotencyColumns(key, { text: id }), async (tx) => {
		const pass = requireReach(caller.account, await lockPass(tx, id));
		const status = statusOn(pass, todayIn(caller.community, context.clock()));
		if (status !== "ready") throw new Problem(409, status);
		if (!pass.guestMobile) throw invalid([{ field: "guestMobile", code: "mobile_required" }]);
		if (pass.textStatus === "queued") return pass;
		const texts = await queueTextAgain(context, tx, pass);
		return savePass(context, tx, pass, { textRequested: true, ...texts });
	});
}
