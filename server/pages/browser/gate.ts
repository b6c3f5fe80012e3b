import { restoreOutcomes, sendAdmission, setOutcomeAside } from "./admissions";
import { offerCamera } from "./camera";
import { copyTemplate, fetchPage, find, findAll, say, ShiftEnded } from "./page";
import { keepTodaysList, savedPassesFor, saveListFrom } from "./todays-list";

const STALE_AFTER_MS = 45_000;
const SLOW_AFTER_MS = 2000;

/** Draws every answer in place, so that no keystroke, camera or list is lost to a page load. */
export function runGate(field: HTMLInputElement): void {
	const verdict = find("#verdict");
	const passes = find("#passes");
	let latest = 0;
	let askedAt = Date.now();

	function show(panels: Iterable<Element>, lists: Iterable<Element>): void {
		setOutcomeAside();
		verdict.replaceChildren(...panels);
		passes.replaceChildren(...lists);
	}

	/** Shows what the server has at a gate address, or else what the saved list says. */
	async function open(address: string): Promise<void> {
		const mine = ++latest;
		// A later request is about the car in front.
		const ifLatest = (draw: () => void): void => (mine === latest ? draw() : undefined);
		const saved = (): Element[] => savedPassesFor(new URL(address, location.href));
		askedAt = Date.now();
		field.value = "";
		field.focus();
		say("problem", "");
		show([copyTemplate("#checking")], []);
		const slow = setTimeout(ifLatest, SLOW_AFTER_MS, () => passes.replaceChildren(...saved()));
		try {
			const page = await fetchPage(address);
			saveListFrom(page);
			ifLatest(() => show(find("#verdict", page).children, find("#passes", page).children));
		} catch (error) {
			if (error instanceof ShiftEnded) location.assign(error.signInUrl);
			else ifLatest(() => show([copyTemplate("#unreachable")], saved()));
		}
		clearTimeout(slow);
	}

	function markSection(): void {
		for (const link of findAll<HTMLAnchorElement>("nav a"))
			link.ariaCurrent = link.pathname === location.pathname ? "page" : null;
	}

	/** The address names only the section, so that a reload repeats no look-up. */
	function goTo(address: string): void {
		const section = address === "/gate/today" ? address : "/gate";
		history[section === location.pathname ? "replaceState" : "pushState"](null, "", section);
		markSection();
		void open(address);
	}

	function lookUp(code: string): void {
		goTo(`/gate?${new URLSearchParams({ code })}`);
	}

	// By the clock and not by a timer, which stands still while a tablet sleeps.
	function retireStaleVerdict(): void {
		const panel = verdict.querySelector(".checked");
		if (panel && Math.abs(Date.now() - askedAt) > STALE_AFTER_MS)
			panel.replaceWith(copyTemplate("template", panel));
	}
	setInterval(retireStaleVerdict, 1000);
	document.addEventListener("visibilitychange", retireStaleVerdict);

	find("main").addEventListener("submit", (event) => {
		event.preventDefault();
		if (event.target !== field.form) void sendAdmission(event.target as HTMLFormElement);
		// Some scanners end with two Enters.
		else if (field.value) lookUp(field.value);
		field.focus();
	});
	// A stray space would hide the verdict, as the start of the next code does.
	field.addEventListener("input", () => {
		if (!field.value.trim()) field.value = "";
	});

	// A scanner types wherever the focus is, and its Enter must never land on Admit.
	document.addEventListener("keydown", ({ key, ctrlKey, metaKey }) => {
		if (/^\S$/u.test(key) && !ctrlKey && !metaKey) field.focus();
	});
	document.addEventListener("click", (event) => {
		const target = event.target as Element;
		const link = target.closest("a[href^='/gate']");
		if (link && !event.ctrlKey && !event.metaKey) {
			event.preventDefault();
			goTo(link.getAttribute("href")!);
		}
		if (target.closest(".print")) print();
		if (event.detail > 0 && !getSelection()?.toString()) field.focus({ preventScroll: true });
	});
	addEventListener("popstate", () => {
		markSection();
		void open(location.pathname + location.search);
	});

	restoreOutcomes();
	keepTodaysList();
	offerCamera(field, lookUp);
}
