import { screen } from "@testing-library/react-native";
import { formatCode } from "@guest-pass/rules";
import { Linking } from "react-native";
import QRCode from "react-native-qrcode-svg";
import {
	button,
	buttonNames,
	chooseType,
	closeApp,
	NO_PASSES,
	openApp,
	openForm,
	pickDate,
	restartApp,
	see,
	seeScreen,
	signIn,
	signInToForm,
	submitSignIn,
	synced,
	tap,
	type,
} from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import {
	approve,
	deny,
	makePass,
	makePastGuest,
	office,
	TODAY,
	upcoming,
	world,
} from "./support/world";

test("1. Rejected sign-in", async () => {
	await openApp();
	await submitSignIn(world.email, "not the password");
	await see("Email or password is incorrect.");
	expect(button("Sign in")).toBeOnTheScreen();
	expect(screen.queryByText("New pass")).toBeNull();
});

test("2. No self sign-up", async () => {
	await openApp();
	expect(buttonNames(/./)).toEqual(["Show password", "Forgot password", "Sign in"]);
	await submitSignIn("stranger@example.com");
	await see("Your account isn't active. Contact your community office.");
});

test("3. Pass that needs no approval", async () => {
	await signIn();
	await see(NO_PASSES);
	await openForm("Dana Ruiz");
	await tap("Send");
	await see("Pass ready");

	const [{ code }] = await upcoming();
	expect(code).toMatch(/^[A-HJ-NP-Z2-9]{8}$/);
	await see(formatCode(code));
	expect(screen.getByRole("img", { name: "QR code" }).findByType(QRCode).props.value).toBe(code);
	await tap("Back");
	await seeScreen("Cypress Point");
	expect(buttonNames(/Ready$/)).toEqual(["Dana Ruiz, Day visitor · Mar 10, Ready"]);
});

test("4. Pass that needs approval", async () => {
	await signInToForm("Harbor Roofing");
	await chooseType("contractor");
	await tap("Send");
	await see("Sent for approval");
	await see("Awaiting approval");
	await see("Code available once approved");
	expect(screen.queryByRole("img")).toBeNull();

	await approve((await upcoming())[0]);
	await see("Ready");
	await see(formatCode((await upcoming())[0].code));
});

test("5. Denied pass", async () => {
	const pass = await makePass("Bay Pools", "contractor");
	await signIn();
	await tap(/^Bay Pools, /);
	await deny(pass, "No work permits on Sunday");
	await see("Denied");
	await see("No work permits on Sunday");
	await tap("Back");
	await see(NO_PASSES);
});

test("6. Text to guest", async () => {
	await signInToForm("Dana Ruiz");
	type("Guest mobile (optional)", "+15551234567");
	expect(screen.getByRole("switch", { name: "Text pass to guest" })).toBeChecked();
	await tap("Send");
	await see(/^Texted at .+ to ••• 4567$/);

	const [pass] = await upcoming();
	expect(pass.textStatus).toBe("sent");
	expect(await world.texts()).toMatchObject([
		{ to: "+15551234567", body: expect.stringContaining(pass.code) },
	]);
});

test("7. Send again", async () => {
	await makePastGuest("Priya Nair", "houseGuest", {
		guestMobile: "+14155550119",
		startDate: "2027-03-20",
		endDate: "2027-03-23",
	});
	await signIn();
	await tap("Past guests");
	await seeScreen("Past guests");
	await tap(/^Send again to Priya Nair/);
	await see("Pass ready");
	expect(await upcoming()).toMatchObject([
		{
			guestName: "Priya Nair",
			passTypeLabel: "House guest",
			guestMobile: "+14155550119",
			startDate: TODAY,
			endDate: TODAY,
		},
	]);
});

test("8. Date validation", async () => {
	await signInToForm("Priya Nair");
	await chooseType("houseGuest");
	const calendar = await pickDate("End date", "2027-04-19");
	expect(calendar.maximumDate).toBeUndefined();
	await tap("Send");
	await see("Passes can last at most 30 days.");
	expect(network.named(/POST \/passes/)).toEqual([]);
});

test("9. Cancel a pass", async () => {
	const pass = await makePass("Dana Ruiz");
	await signIn();
	await tap(/^Dana Ruiz, /);
	await tap("Cancel pass");
	await see("Cancel the pass for Dana Ruiz?");
	expect(await world.storedStatus(pass.id)).toBe("ready");
	await tap("Yes, cancel pass");
	await see(NO_PASSES);
	expect(await world.storedStatus(pass.id)).toBe("cancelled");
});

test("10. Offline view", async () => {
	const pass = await makePass("Dana Ruiz");
	await signIn();
	await closeApp();
	phone.setOnline(false);
	network.reset();
	await openApp();

	await see("Offline – showing saved passes");
	await see(/^Last updated at 3:0\d AM$/);
	expect(button("New pass")).toBeDisabled();
	await tap(/^Dana Ruiz, /);
	await see(formatCode(pass.code));
	expect(button("Cancel pass")).toBeDisabled();
	expect(network.requests).toEqual([]);
});

test("11. Call security", async () => {
	await signIn();
	await tap("Call security");
	await see("Your community hasn't set a security number.");
	expect(Linking.openURL).not.toHaveBeenCalled();

	await office.patch("/staff/community", { securityPhone: "+14155550100" });
	await restartApp();
	await synced();
	await tap("Call security");
	expect(Linking.openURL).toHaveBeenCalledWith("tel:+14155550100");
});

test("12. Nightly expiry", async () => {
	const pass = await makePass("Dana Ruiz");
	await signIn();
	await see("Ready");
	await world.setClock("2027-03-11T08:01:00Z");
	await world.expire();
	expect(await world.storedStatus(pass.id)).toBe("expired");
	await see(NO_PASSES);
});
