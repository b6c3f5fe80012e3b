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

/** A comparison for `sort`, by a text key such as a date. */
export function ascendingBy<Item>(
	keyOf: (item: Item) => string,
): (one: Item, other: Item) => number {
	return (one, other) => {
		const [first, second] = [keyOf(one), keyOf(other)];
		return Number(first > second) - Number(first < second);
	};
}
