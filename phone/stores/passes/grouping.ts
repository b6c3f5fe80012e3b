/** Groups keep the order of their first items. Hermes has no `Map.groupBy`. */
export function groupBy<Item, Key>(
	items: readonly Item[],
	keyOf: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
	const groups = new Map<Key, [Item, ...Item[]]>();
	for (const item of items) {
		const key = keyOf(item);
		const group = groups.get(key);
		if (group) group.push(item);
		else groups.set(key, [item]);
	}
	return groups;
}

/** A comparison for `sort`, by text fields such as dates. Each settles the ties of the one before. */
export function ascendingBy<Field extends string>(
	...fields: Field[]
): (one: Record<Field, string>, other: Record<Field, string>) => number {
	return (one, other) => {
		for (const field of fields)
			if (one[field] !== other[field]) return one[field] < other[field] ? -1 : 1;
		return 0;
	};
}
