import type { ComponentChildren, VNode } from "preact";
import { nextPagePath } from "../../http/api";
import { usePageContext } from "./page-context";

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
		return <p class="empty">{query.q || query.status ? "Nothing matches that search." : empty}</p>;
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
	children?: ComponentChildren;
}

export function Row({ id, title, href, aside, children }: RowProps): VNode {
	return (
		<li id={id}>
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
