import type { Page, Route } from "@playwright/test";

export const isApi = (url: URL) => !url.pathname.startsWith("/app/");
export const CREATE = "**/passes";
export const SEND_AGAIN = "**/send-again";

/** The app's files still load, as they do on a phone, where they are installed. */
export async function refuseApi(page: Page) {
	await page.route(isApi, (route) => route.abort("connectionrefused"));
}

/** Holds from the next load of the page. */
export async function enterAirplaneMode(page: Page) {
	await refuseApi(page);
	await page.addInitScript(() => Object.defineProperty(navigator, "onLine", { value: false }));
}

/** The server carries out the next such request, and the connection then breaks. */
export async function loseNextReply(page: Page, address: string) {
	await page.route(
		address,
		async (route) => {
			await route.fetch();
			await route.abort("connectionreset");
		},
		{ times: 1 },
	);
}

/** The server carries out the next such request, and its reply waits to be released. */
export async function holdNextReply(page: Page, address: string) {
	let report: (release: () => Promise<void>) => void;
	const held = new Promise<() => Promise<void>>((resolve) => (report = resolve));
	const hold = async (route: Route) => {
		const response = await route.fetch();
		report(() => route.fulfill({ response }));
	};
	await page.route(address, hold, { times: 1 });
	return { saved: held, release: async () => (await held)() };
}

/** Gathers the addresses that the page hands to other programs, such as the dialer. */
export async function catchHandOffs(page: Page) {
	const addresses: string[] = [];
	await page.exposeFunction("handOff", (address: string) => addresses.push(address));
	await page.addInitScript(() =>
		navigation.addEventListener("navigate", (event) => {
			if (event.destination.url.startsWith("http")) return;
			event.preventDefault();
			(window as any).handOff(event.destination.url);
		}),
	);
	return addresses;
}
