import type { ComponentChildren, VNode } from "preact";
import { nextPagePath } from "../../http/api";
import { usePageContext } from "./page-context";

const SEARCH_FIELDS = ["q", "status", "unit", "from", "to"];

interface ListProps<Item> {
	items: Item[];
	next?: string | null;
	/** What to say in place of an empty list. */
	empty: string;
	children(item: Item): VNode;
}

export function List<Item>({ items, next, empty, children }: ListProps<Item>): VNode {
	const { request, query } = usePageContext();
	if (items.length === 0) {
		const searched = SEARCH_FIELDS.some((name) => query[name]);
		return <p class="empty">{searched ? "Nothing matches that search." : empty}</p>;
	}
	return (
		<>
			<ul class="rows">{items.map(children)}</ul>
			{next && (
				<a class="button" href={nextPagePath(request, next)}>
					Next page
				</a>
			)}
		</>
	);
}

interface RowProps {
	id?: string;
	title: string;
	href?: string;
	/** Stands at the row's end: a chip, or buttons. */
	aside?: ComponentChildren;
	/** For the script, as `data-` attributes. */
	data?: Record<string, string | null>;
	children?: ComponentChildren;
}

export function Row({ id, title, href, aside, data = {}, children }: RowProps): VNode {
	const attributes = Object.entries(data).map(([name, value]) => [`data-${name}`, value]);
	return (
		<li id={id} {...Object.fromEntries(attributes)}>
			<div class="about">
				<p class="name">{href ? <a href={href}>{title}</a> : title}</p>
				{children}
			</div>
			{aside && <div class="actions">{aside}</div>}
		</li>
	);
}

/** A dim line of facts. Each is isolated, so that a right-to-left name cannot reorder the rest. */
export function Facts({ of }: { of: (string | false | null | undefined)[] }): VNode {
	return (
		<p class="dim">
			{of.filter(Boolean).map((fact, index) => (
				<>
					{index > 0 && " · "}
					<bdi>{fact}</bdi>
				</>
			))}
		</p>
	);
}
