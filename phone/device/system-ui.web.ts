import { type Locale, PALETTES } from "@guest-pass/rules";

export function applySystemUi(theme: keyof typeof PALETTES, locale: Locale): void {
	const root = document.documentElement;
	root.lang = locale;
	root.dataset.theme = theme;
	document.querySelector("[name=theme-color]")?.setAttribute("content", PALETTES[theme].headerTop);
}

export function setWindowTitle(title: string): void {
	document.title = `${title} · Guest Pass`;
}
