import { invalid } from "../../core/problem";
import type { Typed } from "../parts/page-context";

/** Names the hidden field that holds what a field showed when its form was opened. */
export function originalOf(name: string): string {
	return `${name}.original`;
}

/** What a browser sends for a switch. */
export function switchValue(on: boolean): string {
	return on ? "on" : "";
}

/** A form leaves out the switches that are off, which read as "". */
export function isEdited(typed: Typed, name: string): boolean {
	return (typed[name] ?? "") !== typed[originalOf(name)];
}

/**
 * Only the fields that this person changed, so that a form left open undoes no one else's change.
 * Refuses if someone else has changed one of the same fields.
 */
export function readEdits(typed: Typed, current: Record<string, string>): Typed {
	const edited = Object.keys(current).filter((name) => name in typed && isEdited(typed, name));
	const contested = edited.filter((name) => {
		const original = typed[originalOf(name)] ?? current[name];
		return current[name] !== original && current[name] !== typed[name];
	});
	if (contested.length > 0)
		throw invalid(contested.map((field) => ({ field, code: "changed_meanwhile" })));
	return Object.fromEntries(edited.map((name) => [name, typed[name]]));
}
