import { formatDateRange } from "@guest-pass/rules";
import type { ComponentChildren, VNode } from "preact";
import type { StaffPass } from "../../passes/staff-view";
import { Icon, type Tone, TONE_ICONS } from "../parts/chip";
import { nameOrErased, partyTitle } from "../parts/pass";

interface PanelProps {
	/** Without one, the panel stays black. */
	tone?: Tone | undefined;
	words: string;
	class?: string;
	/** Makes it the outcome of an Admit, which the script keeps until it has been seen. */
	outcome?: string;
	children?: ComponentChildren;
}

export function Panel({ tone, words, outcome, children, ...props }: PanelProps): VNode {
	const classes = ["panel", tone && `filled on-${tone}`, props.class];
	return (
		<div class={classes.filter(Boolean).join(" ")} data-outcome={outcome}>
			<h2>
				{tone && <Icon name={TONE_ICONS[tone]} />}
				{words}
			</h2>
			{children}
		</div>
	);
}

export function Guest({ name }: { name: string }): VNode {
	return <p class="who">{nameOrErased(name)}</p>;
}

export function Particulars({ pass, today }: { pass: StaffPass; today: string }): VNode {
	const facts = {
		Host: pass.host.displayName,
		Unit: pass.host.unit,
		Party: partyTitle(pass),
		Type: pass.passTypeLabel,
		Dates: formatDateRange(pass, "en", today),
		Note: pass.note,
	};
	return (
		<>
			{pass.host.status === "deactivated" && <p class="flag">The host's account is deactivated.</p>}
			<dl>
				{Object.entries(facts).map(
					([term, value]) =>
						value && (
							<div class={term === "Note" ? "note" : undefined}>
								<dt>{term}</dt>
								<dd>{value}</dd>
							</div>
						),
				)}
			</dl>
		</>
	);
}
