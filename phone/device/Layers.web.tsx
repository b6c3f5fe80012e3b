import { Navigator, router } from "expo-router";
import { Fragment, type ReactNode, startTransition, useEffect, useMemo, useState } from "react";
import { afterPaint } from "./after-paint";
import type { ScreenStackProps } from "./navigators";

type State = ReturnType<typeof Navigator.useContext>["state"];

/** Only a stack has preloaded routes. */
function loadedRoutes(state: State & { preloadedRoutes?: State["routes"] }): State["routes"] {
	return [...state.routes, ...(state.preloadedRoutes ?? [])];
}

interface LayerProps {
	place: "front" | "covered" | "preloaded";
	children: ReactNode;
}

/** A screen that opens covered is drawn once it comes to the front, and then keeps its layout. */
function Layer({ place, children }: LayerProps): ReactNode {
	const [shown, setShown] = useState(false);
	const [visit, setVisit] = useState(0);
	if (place === "front" && !shown) setShown(true);
	// The browser's Back makes a screen preloaded again, and its next visit must begin afresh.
	if (place === "preloaded" && shown) {
		setShown(false);
		setVisit(visit + 1);
	}
	return (
		<div className="layer" aria-hidden={place !== "front"}>
			<Fragment key={visit}>{(shown || place !== "covered") && children}</Fragment>
		</div>
	);
}

/** A navigator's screens. A tap waits neither for one to be preloaded nor for one to be removed. */
export function Layers({ likelyNext }: Pick<ScreenStackProps, "likelyNext">): ReactNode {
	const { state, descriptors, describe } = Navigator.useContext();
	const loaded = useMemo(
		() =>
			loadedRoutes(state).map((route) => ({
				...route,
				open: route.key in descriptors,
				screen: (descriptors[route.key] ?? describe(route, true)).render(),
			})),
		[state, descriptors, describe],
	);
	const next = likelyNext.find(
		(name) => state.routeNames.includes(name) && !loaded.some((route) => route.name === name),
	);
	const [settled, settle] = useState(loaded);
	useEffect(
		() =>
			afterPaint(() => {
				startTransition(() => settle(loaded));
				if (next) router.prefetch(`/${next}`);
			}),
		[loaded, next],
	);

	const front = state.routes[state.index]?.key;
	const layers = [
		...loaded.filter(({ open }) => open),
		...settled.filter(({ key }) => !(key in descriptors)),
	];
	// In a fixed order, since an element that moves loses its layout.
	layers.sort((one, other) => (one.key < other.key ? -1 : 1));
	return (
		<div className="layers">
			{layers.map(({ key, open, screen }) => (
				<Layer key={key} place={key === front ? "front" : open ? "covered" : "preloaded"}>
					{screen}
				</Layer>
			))}
		</div>
	);
}
