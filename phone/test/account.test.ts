import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { readdirSync } from "node:fs";
import { join } from "node:path";
import {
	closeApp,
	field,
	inTime,
	openApp,
	restartApp,
	savedState,
	see,
	seeScreen,
	signIn,
	submitSignIn,
	synced,
	tap,
	travelTo,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePass, office, realFetch, world } from "./support/world";

async function statusOf(path: string, body: object) {
	const headers = { "Content-Type": "application/json" };
	const init = { method: "POST", headers, body: JSON.stringify(body) };
	return (await realFetch(world.url + path, init)).status;
}

describe("signing in", () => {
	test("checks the fields first, suits password managers, and can show the password", async () => {
		await openApp();
		await submitSignIn("ana@", "");
		await see("Enter a valid email address.");
		await see("Enter your password.");
		expect(network.requests).toEqual([]);
		expect(field("Email").props.autoComplete).toBe("username");
		expect(field("Password").props).toMatchObject({
			autoComplete: "current-password",
			secureTextEntry: true,
		});
		await tap("Show password");
		expect(field("Password").props.secureTextEntry).toBe(false);
	});

	test("a lockout says how long it lasts, and spares a phone that has signed in before", async () => {
		await signIn();
		await tap("Settings");
		await tap("Sign out");
		await seeScreen("Guest Pass");
		const guess = { email: world.email, password: "a wrong guess" };
		while ((await statusOf("/auth/login", guess)) !== 429);

		const deviceToken = phone.keychain.get("guest-pass.device")!;
		phone.keychain.delete("guest-pass.device");
		await submitSignIn();
		await see(/^Too many tries.*\d+ min/);
		phone.keychain.set("guest-pass.device", deviceToken);
		await submitSignIn();
		await seeScreen("Cypress Point");
	});

	test("a reinstalled app opens signed out, though the keychain outlived it", async () => {
		await signIn();
		await closeApp();
		await AsyncStorage.clear();
		await openApp();
		await seeScreen("Guest Pass");
		expect(phone.keychain.has("guest-pass.sign-in")).toBe(false);
	});

	test("keeps its tokens in the keychain only, and requests share one refresh", async () => {
		await signIn();
		const { tokens } = JSON.parse(phone.keychain.get("guest-pass.sign-in")!);
		await closeApp();
		expect(JSON.stringify(await savedState())).not.toContain(tokens.refreshToken);
		await travelTo("2027-03-10T19:00:00Z");
		await openApp();
		await synced();
		expect(network.named(/refresh/)).toHaveLength(1);
	});

	test("a deactivated resident is signed out, and told why", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		await office.post(`/staff/residents/${world.residentId}/deactivate`);
		phone.setAppState("background");
		phone.setAppState("active");
		await see("Your account isn't active. Contact your community office.");
		await waitFor(() => expect([...phone.keychain.keys()]).toEqual(["guest-pass.device"]));
		expect(JSON.stringify(await savedState())).not.toContain("Dana");
	});
});

test("signed out, every screen but those for signing in leads to Sign-in", async () => {
	const files = readdirSync(join(__dirname, "../app"), { recursive: true, encoding: "utf8" });
	const guarded = files.filter((file) => /\.tsx$/.test(file) && !/_layout|password/.test(file));
	expect(guarded).toContain("new-pass.tsx");
	for (const file of guarded) {
		await openApp(`/${file.replace(".tsx", "").replace("[id]", "1")}`);
		await seeScreen("Guest Pass");
		await closeApp();
	}
});

describe("signing out", () => {
	test("offline asks first, and ends the sign-in on the server once it can", async () => {
		await makePass("Dana Ruiz");
		await signIn();
		const { tokens } = JSON.parse(phone.keychain.get("guest-pass.sign-in")!);
		phone.setOnline(false);
		network.refuse();
		await tap("Settings");
		await tap("Sign out");
		await tap("Stay signed in");
		expect(JSON.stringify(await savedState())).toContain("Dana");

		await tap("Sign out");
		await tap("Yes, sign out");
		await waitFor(() => expect(phone.keychain.has("guest-pass.sign-in")).toBe(false));
		await restartApp();
		await seeScreen("Guest Pass");
		expect(JSON.stringify(await savedState())).not.toContain("Dana");
		expect(JSON.stringify(await savedState())).not.toContain(tokens.refreshToken);

		network.restore();
		phone.setOnline(true);
		await inTime(() => expect([...phone.keychain.keys()]).toEqual(["guest-pass.device"]));
		expect(await statusOf("/auth/refresh", { refreshToken: tokens.refreshToken })).toBe(401);
	});

	test("asks too when the phone has a connection and the server is away", async () => {
		await signIn();
		network.refuse();
		await tap("Settings");
		await tap("Sign out");
		await see("Sign out without a connection?");
	});
});

describe("a server of another release", () => {
	test("may send a language, status or field that the app has never heard of", async () => {
		network.rewrite(/^GET \/me/, (me) => ({
			...me,
			parking: { bays: 2 },
			resident: { ...me.resident, locale: "fr", localeChosen: true, status: "on_holiday" },
			deletionRequest: { id: "1", residentId: "2", status: "under_review", createdAt: me.now },
		}));
		await signIn();
		network.refuse();
		await restartApp();
		await seeScreen("Cypress Point");
		await tap("Settings");
		await see("Your request is with the community office.");
	});

	test("may be the first, which knows nothing of mail switches", async () => {
		network.rewrite(/^GET \/me/, ({ resident, community, now }) => {
			const { localeChosen, mailUpdates, mailArrivals, ...oldResident } = resident;
			const { officePhone, officeHours, directions, clockChanges, ...oldCommunity } = community;
			return { resident: oldResident, community: oldCommunity, now };
		});
		await signIn();
		await tap("Settings");
		await see("Ana Peña");
		expect(screen.getAllByRole("switch")).toHaveLength(1);
	});

	test("is not called unreachable when the app cannot read its reply", async () => {
		const logged = jest.spyOn(console, "error").mockImplementation(() => {});
		network.rewrite(/login/, () => ({ tokens: "elsewhere" }));
		await openApp();
		await submitSignIn();
		await see("Something went wrong on our side. Try again.");
		expect(logged).toHaveBeenCalled();
		logged.mockRestore();
	});
});
