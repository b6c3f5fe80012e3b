import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";
import jsQR from "jsqr";
import { PNG } from "pngjs";

/** Every rule that axe runs by default: WCAG's, and its own best practices. */
export async function expectAccessible(page: Page, label = page.url()) {
	const { violations } = await new AxeBuilder({ page }).analyze();
	const found = violations.flatMap(({ id, nodes }) =>
		nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`),
	);
	expect.soft(found, `axe on ${label}`).toEqual([]);
}

/** What a scanner pointed at the screen reads, or null. */
export async function readQr(page: Page) {
	const { data, width, height } = PNG.sync.read(await page.screenshot());
	// Many gate scanners cannot read light on dark.
	const options = { inversionAttempts: "dontInvert" } as const;
	return jsQR(new Uint8ClampedArray(data), width, height, options)?.data ?? null;
}

/** Runs in the page. Gives each text that no vertical scrolling can bring wholly into view. */
function findCutOffText() {
	const SLACK = 2;
	const cutOff: string[] = [];
	const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
	while (texts.nextNode()) {
		const text = texts.currentNode;
		const owner = text.parentElement!;
		const range = document.createRange();
		range.selectNode(text);
		const box = range.getBoundingClientRect();
		if (box.width === 0 || !owner.checkVisibility({ opacityProperty: true })) continue;

		let fits = box.left >= -SLACK && box.right <= innerWidth + SLACK;
		let { top, bottom } = box;
		for (let frame: Element | null = owner; frame; frame = frame.parentElement) {
			const { overflowX, overflowY, clipPath, fontSize } = getComputedStyle(frame);
			const edge = frame.getBoundingClientRect();
			// Text for screen readers alone is clipped on purpose.
			if (clipPath !== "none") {
				fits = true;
				break;
			}
			if (overflowX !== "visible")
				fits &&= box.left >= edge.left - SLACK && box.right <= edge.right + SLACK;
			if (overflowY === "auto" || overflowY === "scroll") {
				// What scrolls is in reach if its window is, and has room for a line.
				fits &&= edge.height >= parseFloat(fontSize);
				({ top, bottom } = edge);
			} else if (overflowY !== "visible") {
				fits &&= top >= edge.top - SLACK && bottom <= edge.bottom + SLACK;
			}
		}
		if (!fits) cutOff.push(text.textContent!);
	}
	return cutOff;
}

export async function expectNothingCutOff(page: Page, label = page.url()) {
	await page.evaluate(() => document.fonts.ready);
	await expect.poll(() => page.evaluate(findCutOffText), `text cut off on ${label}`).toEqual([]);
}

/** The visible words that break across lines. */
export function brokenWords(page: Page) {
	return page.evaluate(() => {
		const broken: string[] = [];
		const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
		const range = document.createRange();
		while (texts.nextNode()) {
			const text = texts.currentNode;
			if (!text.parentElement!.checkVisibility() || text.parentElement!.closest("[aria-live]"))
				continue;
			for (const { 0: word, index } of text.textContent!.matchAll(/[\p{L}\d@]+/gu)) {
				range.setStart(text, index);
				range.setEnd(text, index + word.length);
				if (range.getClientRects().length > 1) broken.push(word);
			}
		}
		return broken;
	});
}
