import { type Catalog, isOpen, partyChangeSchema, passChangeSchema } from "@guest-pass/rules";
import * as z from "zod";
import * as api from "@/api/pass-actions";
import type { Pass } from "@/api/replies";
import { type KeyedAction, type KeyedDefinition, keyedAction } from "@/stores/actions/keyed";
import type { Action, ActionResult } from "@/stores/actions/record";
import { keepPasses, usePassStore } from "./passes";

interface Definition<Input> extends Pick<
	KeyedDefinition<Input>,
	"kind" | "input" | "subject" | "onDone"
> {
	/** How the outcome is worded. */
	wording: keyof Catalog["outcome"]["of"];
	/** The guest's or the party's name, or null for a party that has none. */
	name(input: Input): string | null;
	request(input: Input, key: string): Promise<Pass[]>;
	/** Given the passes that an earlier try made or changed, as they now stand. */
	suffices(passes: Pass[]): boolean;
	/** A pass on the phone that already shows the action to have landed. */
	proof?(input: Input): Pass | undefined;
	/** Its result is one pass, even where that belongs to a party. */
	onePass?: boolean;
}

/** The passes that an action's result names, as far as the phone has them. */
export function passesOf({ passId, partyId }: ActionResult): Pass[] {
	const { passes } = usePassStore.getState();
	return passes.filter((pass) => (partyId ? pass.partyId === partyId : pass.id === passId));
}

/** Defines a keyed action whose replies are passes, and keeps those. */
export function passAction<Input>(definition: Definition<Input>): KeyedAction<Input> {
	function keep(passes: Pass[]): ActionResult | null {
		keepPasses(passes);
		const [first] = passes;
		if (!first) return null;
		return { passId: first.id, partyId: definition.onePass ? null : first.partyId };
	}

	const action = keyedAction({
		...definition,
		perform: async (input, key) => keep(await definition.request(input, key))!,
		async findOut(input, key, refusal) {
			// These two also work with a server that cannot settle keys.
			const known = refusal?.pass?.partyId === null ? refusal.pass : definition.proof?.(input);
			return keep(known ? [known] : await api.settleKey(key));
		},
		suffices: (earlier) => definition.suffices(passesOf(earlier)),
		describe: (input, stage, t) =>
			t(`outcome.of.${definition.wording}.${stage}`, {
				name: definition.name(input) ?? t("outcome.yourParty"),
			}),
	});

	/** "Not done" goes once the passes show it done, and "sent" once they have all ended. */
	function isOvertaken(input: Input, { result }: Action): boolean {
		const isProven = definition.proof?.(input) !== undefined;
		if (!result) return isProven;
		const passes = passesOf(result);
		return !isProven && passes.length > 0 && !passes.some(({ status }) => isOpen(status));
	}
	usePassStore.subscribe(() => action.forget(isOvertaken));
	return action;
}

const target = z.object({ id: z.string(), name: z.string().nullable() });
export type Target = z.infer<typeof target>;

/** An action on one pass or party that exists. */
function actionOn<Input extends Target>(
	definition: Omit<Definition<Input>, "subject" | "name">,
): KeyedAction<Input> {
	return passAction({ ...definition, subject: ({ id }) => id, name: ({ name }) => name });
}

// A change or a cancellation names the state that it wants, so a further one does no harm.
const never = (): boolean => false;
const isCancelled = ({ status }: Pass): boolean => status === "cancelled";

export const passChange = actionOn({
	kind: "change-pass",
	wording: "change",
	onePass: true,
	input: target.extend({ change: passChangeSchema }),
	request: ({ id, change }, key) => api.changePass(id, change, key),
	suffices: never,
});

export const partyChange = actionOn({
	kind: "change-party",
	wording: "change",
	input: target.extend({ change: partyChangeSchema }),
	request: ({ id, change }, key) => api.changeParty(id, change, key),
	suffices: never,
});

export const passCancellation = actionOn({
	kind: "cancel-pass",
	wording: "cancel",
	onePass: true,
	input: target,
	request: ({ id }, key) => api.cancelPass(id, key),
	proof: ({ id }) => passesOf({ passId: id, partyId: null }).find(isCancelled),
	suffices: never,
});

export const partyCancellation = actionOn({
	kind: "cancel-party",
	wording: "cancelParty",
	input: target,
	request: ({ id }, key) => api.cancelParty(id, key),
	proof({ id }) {
		const passes = usePassStore.getState().passes.filter(({ partyId }) => partyId === id);
		return passes.some(({ status }) => isOpen(status)) ? undefined : passes.find(isCancelled);
	},
	suffices: never,
});

export const passText = actionOn({
	kind: "text-pass",
	wording: "text",
	onePass: true,
	input: target,
	request: ({ id }, key) => api.textPass(id, key),
	suffices: () => true,
});
