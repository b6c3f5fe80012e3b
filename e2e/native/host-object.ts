/** An object of the native side. Any method that `members` lacks does nothing. */
export function hostObject<Members extends object>(members: Members, result?: () => unknown) {
	return new Proxy(members, {
		// Worklets tells a host object by this quirk.
		has: () => true,
		get: (target, key) =>
			key in target || typeof key === "symbol" || key === "then"
				? Reflect.get(target, key)
				: () => result?.(),
	});
}
