import { expect, test } from "@playwright/test";
import { PASSWORD, startServer } from "../support/server";
import type { Device } from "./modules";
import { launchApp } from "./phone";

function createPhone(platform: Device["platform"], serverUrl: string) {
	const power = new AbortController();
	const device: Device = {
		platform,
		serverUrl,
		storage: new Map(),
		keychain: new Map(),
		errors: [],
		switchedOff: power.signal,
	};
	let views: ReturnType<typeof launchApp>;

	async function once<Found>(what: string, look: () => Found | undefined) {
		const state = () => (look() ? "found" : [...device.errors, ...views.texts()].join("\n"));
		await expect.poll(state, { message: what }).toBe("found");
		return look()!;
	}
	return {
		...device,
		launch: () => void (views = launchApp(device)),
		switchOff: () => power.abort(),
		tap: async (label: string) => views.tap(await once(label, () => views.button(label))),
		type: async (label: string, text: string) =>
			views.type(await once(label, () => views.field(label)), text),
		sees: (text: string) => once(text, () => views.texts().some((shown) => shown.includes(text))),
		draws: (name: string) => once(name, () => views.has(name)),
	};
}

for (const platform of ["ios", "android"] as const) {
	test(`the ${platform} bundle signs in and sends a pass`, async () => {
		const server = await startServer();
		const resident = await (await server.addCommunity()).addResident();
		const phone = createPhone(platform, server.url);
		try {
			phone.launch();
			await phone.type("Email", resident.email);
			await phone.type("Password", PASSWORD);
			await phone.tap("Sign in");
			await phone.sees("No upcoming guests");

			await phone.tap("New pass");
			await phone.type("Guest name", "Dana Ruiz");
			await phone.tap("Send");
			await phone.draws("RNSVGSvgView");

			const passes = await resident.get("/passes");
			expect(passes).toMatchObject([{ guestName: "Dana Ruiz", status: "ready" }]);
			await phone.sees(`${passes[0].code.slice(0, 4)} ${passes[0].code.slice(4)}`);
			expect(phone.errors).toEqual([]);
		} finally {
			phone.switchOff();
			await server.stop();
		}
	});
}
