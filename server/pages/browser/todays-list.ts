import { matchesWords, readCode, searchKey, searchWords, unitKey } from "@guest-pass/rules";
import { fetchPage, find, findAll, ShiftEnded, UNATTENDED } from "./page";

const REFRESH_MS = 60_000;

let saved: Node | undefined;

/** Keeps today's list, if this page holds it. */
export function saveListFrom(page: ParentNode): void {
	const list =
		page.querySelector(".today") ??
		page.querySelector<HTMLTemplateElement>("#saved-list")?.content.firstChild;
	if (list) saved = list.cloneNode(true);
}

async function refresh(): Promise<void> {
	try {
		saveListFrom(await fetchPage("/gate/today", UNATTENDED));
		find("#sign-in").hidden = true;
		document.querySelector("#verdict:empty + #passes .today")?.replaceWith(saved!.cloneNode(true));
	} catch (error) {
		// The list holds working codes, so it goes with the shift. In an outage it stays as it was.
		if (!(error instanceof ShiftEnded)) return;
		saved = undefined;
		find("#passes").replaceChildren();
		find("#sign-in").hidden = false;
	}
}

export function keepTodaysList(): void {
	saveListFrom(document);
	if (!saved) void refresh();
	setInterval(refresh, REFRESH_MS);
	addEventListener("online", refresh);
}

function search(rows: HTMLElement[], typed: string): HTMLElement[] {
	const [words, code, unit] = [searchWords(typed), readCode(typed), unitKey(typed)];
	const matches = rows.filter(({ dataset: row }) => {
		const keys = [row.guest!, row.host!, row.unit!].map(searchKey);
		return row.code === code || matchesWords(words, ...keys);
	});
	const isHome = ({ dataset: row }: HTMLElement): boolean => unitKey(row.unit!) === unit;
	return [...matches.filter(isHome), ...matches.filter((row) => !isHome(row))];
}

/** What the saved list, which states its own time, has in place of the page at this address. */
export function savedPassesFor({ pathname, searchParams }: URL): Element[] {
	const typed = searchParams.get("code");
	if (!saved || (pathname === "/gate" && !typed)) return [];
	const list = saved.cloneNode(true) as HTMLElement;
	if (pathname === "/gate/today") return [list];

	const rows = findAll("li", list);
	const wanted = typed
		? search(rows, typed)
		: rows.filter((row) => find<HTMLAnchorElement>("a", row).getAttribute("href") === pathname);
	find("ul", list).replaceChildren(...wanted);
	find(".print", list).remove();
	find(".empty", list).textContent = "Nothing on this list matches.";
	return [list];
}
