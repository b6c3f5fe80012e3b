import { create } from "zustand";

const USUAL_ROOT_SIZE = 16;

export const FONT_FAMILY: string = "PublicSans-Regular, system-ui, sans-serif";

// Text shows in the system's face until this arrives, and stays so if it never does.
const FILE = require("@expo-google-fonts/public-sans/400Regular/PublicSans_400Regular.ttf");
document.fonts.add(new FontFace("PublicSans-Regular", `url("${FILE}")`, { display: "swap" }));

export function textUnits(points: number): number {
	// react-native-web takes any CSS length, though React Native's types name only numbers.
	return `${points / USUAL_ROOT_SIZE}rem` as unknown as number;
}

function measureScale(): number {
	return parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_ROOT_SIZE;
}

const useScale = create(measureScale);

// No event tells of a new root font size, but a box of 1rem changes with it.
const ruler = document.createElement("div");
ruler.style.cssText = "position:fixed;top:0;width:1rem;visibility:hidden";
document.body.append(ruler);
new ResizeObserver(() => useScale.setState(measureScale(), true)).observe(ruler);

export function useSystemTextScale(): number {
	return useScale();
}
