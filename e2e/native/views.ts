import { hostObject } from "./host-object";

export interface NativeView {
	tag: number;
	name: string;
	props: Record<string, any>;
	children: NativeView[];
	handle: unknown;
}

const SAFE_AREA = {
	frame: { x: 0, y: 0, width: 390, height: 844 },
	insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Stands in for Fabric: keeps the tree that React commits, and sends it a finger's events. */
export function createViews() {
	let roots: NativeView[] = [];
	let dispatch: (handle: unknown, type: string, event: object) => void;

	const copy = (view: NativeView, children: NativeView[], props = {}) =>
		hostObject({
			...view,
			children: [...children],
			props: { ...view.props, ...props },
		});
	const uiManager = hostObject({
		createNode(tag: number, name: string, _root: number, props: object, handle: unknown) {
			const view = hostObject({ tag, name, props: props ?? {}, children: [], handle });
			// Nothing is drawn until the safe area has been reported.
			if (name === "RNCSafeAreaProvider")
				setTimeout(() => send(view, "topInsetsChange", SAFE_AREA));
			return view;
		},
		cloneNode: (view: NativeView) => copy(view, view.children),
		cloneNodeWithNewChildren: (view: NativeView) => copy(view, []),
		cloneNodeWithNewProps: (view: NativeView, props: object) => copy(view, view.children, props),
		cloneNodeWithNewChildrenAndProps: (view: NativeView, props: object) => copy(view, [], props),
		createChildSet: () => [],
		appendChild: (parent: NativeView, child: NativeView) => parent.children.push(child),
		appendChildToSet: (set: NativeView[], child: NativeView) => set.push(child),
		completeRoot: (_root: number, set: NativeView[]) => void (roots = set),
		registerEventHandler: (handler: typeof dispatch) => void (dispatch = handler),
		unstable_getCurrentEventPriority: () => 0,
	});

	const flatten = (views: NativeView[]): NativeView[] =>
		views.flatMap((view) => [view, ...flatten(view.children)]);
	const textOf = (view: NativeView) =>
		flatten([view])
			.filter(({ name }) => name === "RCTRawText")
			.map(({ props }) => props.text)
			.join("")
			.replaceAll("\u00a0", " ");
	const send = (view: NativeView, type: string, event: object) =>
		dispatch(view.handle, type, { target: view.tag, ...event });
	let clock = 0;

	return {
		uiManager,
		/** Every piece of text that is mounted. */
		texts: () =>
			flatten(roots)
				.filter(({ name }) => name === "RCTText")
				.map(textOf),
		has: (name: string) => flatten(roots).some((view) => view.name.startsWith(name)),
		/** The last match, since the screen in front is mounted last. */
		button: (label: string) =>
			flatten(roots).findLast(
				(view) =>
					/button|tab/.test(view.props.role ?? view.props.accessibilityRole) &&
					(view.props.accessibilityLabel ?? textOf(view)) === label,
			),
		field: (label: string) =>
			flatten(roots).findLast(
				({ name, props }) => name.includes("TextInput") && props.accessibilityLabel === label,
			),
		tap(view: NativeView) {
			clock += 1000;
			const touch = { identifier: 0, target: view.tag, pageX: clock, pageY: 0, timestamp: clock };
			send(view, "topTouchStart", { ...touch, touches: [touch], changedTouches: [touch] });
			send(view, "topTouchEnd", { ...touch, touches: [], changedTouches: [touch] });
		},
		type: (view: NativeView, text: string) => send(view, "topChange", { text, eventCount: 1 }),
	};
}
