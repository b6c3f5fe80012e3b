import { describe, expect, test } from "vitest";
import { makeStaffLink } from "../accounts/members";
import { Undeliverable } from "../core/context";
import { openAccounts } from "./accounts-world";
import { PASSWORD, tokenOf } from "./stand-in";
import { eventually, refusal, times } from "./world";

const linkIn = ({ body }) => /http\S+/.exec(body)[0];

describe("the office's own accounts", () => {
	test("an invited one does not let the only one that can sign in leave", async () => {
		const { office } = await openAccounts();
		const { member } = await office.get("/staff/me");
		const invited = await office.post("/staff/members", {
			displayName: "Lee",
			email: "lee@example.com",
			role: "office",
		});
		expect(await office.send("POST", `/staff/members/${member.id}/deactivate`)).toMatchObject(
			refusal(409, "last_office_account"),
		);
		await office.post(`/staff/members/${invited.id}/deactivate`);
	});

	test("the operator can let a deactivated one back in only where none can sign in", async () => {
		const { community, office, service, sql, anyone } = await openAccounts();
		const leaver = await community.addStaff("office");
		await office.post(`/staff/members/${leaver.id}/deactivate`);
		await expect(makeStaffLink(service.context, leaver.email)).rejects.toThrow("not_found");

		await sql
			.updateTable("accounts")
			.set({ status: "deactivated" })
			.where("role", "=", "office")
			.execute();
		const token = tokenOf(await makeStaffLink(service.context, community.officeEmail));
		await anyone.post("/staff/auth/set-password", { token, password: PASSWORD });
		await anyone.post("/staff/auth/login", { email: community.officeEmail, password: PASSWORD });
	});
});

describe("changing a resident's email", () => {
	test("invites the new address, if they were only invited", async () => {
		const { community, office, mail, follow } = await openAccounts();
		const { id } = await community.invite();
		const { link } = await office.patch(`/staff/residents/${id}`, { email: "new@example.com" });
		expect(link).toContain("/app/set-password");
		const mailed = await eventually(() =>
			linkIn(mail.findLast(({ to }) => to === "new@example.com")),
		);
		expect((await follow(mailed)).status).toBe(200);
	});

	test("shuts out whoever had the account", async () => {
		const { office, resident, login, me, refresh, follow } = await openAccounts();
		const before = (await login()).body;
		const { link } = await office.patch(`/staff/residents/${resident.id}`, {
			email: "new@example.com",
		});
		expect([
			await me(before),
			(await refresh(before)).status,
			(await login("new@example.com")).status,
		]).toEqual([401, 401, 403]);
		expect(await me((await follow(link)).body)).toBe(200);
	});

	test("to another spelling of itself changes nothing", async () => {
		const { community, office } = await openAccounts();
		const resident = await community.addResident({ email: "leo@peña.example" });
		const changes = { email: "Leo@xn--pea-8ma.example", unit: "40" };
		expect(await office.patch(`/staff/residents/${resident.id}`, changes)).not.toHaveProperty(
			"link",
		);
		expect((await resident.get("/me")).resident.unit).toBe("40");
	});
});

test("reactivating someone who never set a password invites them again", async () => {
	const { community, office, follow } = await openAccounts();
	const { id } = await community.invite();
	await office.post(`/staff/residents/${id}/deactivate`);
	const { link } = await office.post(`/staff/residents/${id}/reactivate`);
	expect((await follow(link)).status).toBe(200);
});

test("invitations that were not mailed are listed, and all resent in one action", async () => {
	const { community, office, service, mail, addCommunity } = await openAccounts();
	const { channels } = service.context;
	const accept = channels.mail;
	channels.mail = (message, giveUp) =>
		message.to.startsWith("refused")
			? Promise.reject(new Undeliverable("550"))
			: accept(message, giveUp);
	const elsewhere = await addCommunity();
	await elsewhere.invite({ email: "refused@example.com" });
	await times(3, (index) => community.invite({ email: `refused${index}@example.com` }));
	await community.invite({ email: "taken@example.com" });
	const outcomes = async (query, by = office) =>
		(await by.get(`/staff/residents?${query}`)).map(({ invitationMail }) => invitationMail);
	await eventually(async () => {
		expect(await outcomes("unreached=true")).toEqual(["refused", "refused", "refused"]);
		expect(await outcomes("q=taken")).toEqual(["sent"]);
		expect(await outcomes("", elsewhere.office)).toEqual(["refused"]);
	});

	channels.mail = accept;
	mail.length = 0;
	const answers = await times(2, () => office.post("/staff/residents/resend-invitations"));
	expect(answers[0].resent + answers[1].resent).toBe(3);
	await eventually(async () =>
		expect(await outcomes("q=refused")).toEqual(["sent", "sent", "sent"]),
	);
	expect(mail).toHaveLength(3);
});

describe("erasure", () => {
	test("is open to the office once a resident is deactivated", async () => {
		const { office, resident, send } = await openAccounts();
		await send();
		const act = (action) => office.send("POST", `/staff/residents/${resident.id}/${action}`);
		expect(await act("erase")).toMatchObject(refusal(409, "account_open"));
		await resident.post("/deletion-requests");
		await act("deactivate");
		expect((await act("erase")).body).toMatchObject({ displayName: "", email: "", unit: "" });
		expect(await office.get("/staff/passes")).toMatchObject([
			{ guestName: "", status: "cancelled" },
		]);
		expect(await office.get("/staff/deletion-requests")).toMatchObject([{ status: "done" }]);
	});

	test("takes the same person's earlier accounts, and no one else's", async () => {
		const { community, office, resident, send, addCommunity } = await openAccounts();
		const { email } = resident;
		const former = async (person, at = community) => {
			const { id } = await at.invite(person);
			await at.office.post(`/staff/residents/${id}/deactivate`);
			return id;
		};
		await send();
		await office.post(`/staff/residents/${resident.id}/deactivate`);
		await former({ email: "typo@example.com", unit: "40" });
		const occupant = await former({ email, displayName: "Lee Park" });
		const namesake = await former({ unit: "7" });
		const elsewhere = await addCommunity();
		await former({ email }, elsewhere);

		const current = await community.addResident({ email, displayName: "ana pena", unit: "40" });
		const { id } = await current.post("/deletion-requests");
		await office.post(`/staff/deletion-requests/${id}/complete`);
		expect(await office.get("/staff/residents")).toMatchObject([
			{ id: namesake },
			{ id: occupant },
		]);
		expect(await office.get("/staff/passes")).toMatchObject([{ guestName: "" }]);
		expect(await elsewhere.office.get("/staff/residents")).toHaveLength(1);
	});
});

test("the residents' search takes words in any order, and puts a whole unit first on any page", async () => {
	const { community, office } = await openAccounts();
	for (const [displayName, unit] of [
		["Abe Cole", "112"],
		["Cy O’Dea", "B-204"],
		["Bea Diaz", "B-2041"],
		["Yan Wu", "Unit 12"],
		["Zoe Lin", "12"],
	]) {
		await community.invite({ displayName, unit, email: `${displayName.slice(0, 2)}@example.com` });
	}
	async function found(q) {
		const names = [];
		for (let path = `/staff/residents?limit=2&q=${encodeURIComponent(q)}`; path;) {
			const { body, headers } = await office.send("GET", path);
			names.push(...body.map(({ displayName }) => displayName));
			path = /(\/staff.*)>/.exec(headers.get("link") ?? "")?.[1];
		}
		return names;
	}
	for (const q of ["12", "Unit 12"])
		expect(await found(q)).toEqual(["Yan Wu", "Zoe Lin", "Abe Cole", "Ana Peña"]);
	for (const q of ["B204", "unit b 204"]) expect(await found(q)).toEqual(["Cy O’Dea", "Bea Diaz"]);
	expect(await found("odea, cy")).toEqual(["Cy O’Dea"]);
});

test("no two types on offer read alike, in either language", async () => {
	const { office, types } = await openAccounts();
	const add = (label) => office.send("POST", "/staff/pass-types", { label });
	const change = ({ id }, changes) => office.send("PATCH", `/staff/pass-types/${id}`, changes);
	const taken = { status: 422, body: { errors: [{ field: "label", code: "label_taken" }] } };
	expect(await add("day  VISITOR")).toMatchObject(taken);
	expect(await add("Contratista")).toMatchObject(taken);
	expect(await change(types.houseGuest, { label: "Contractor" })).toMatchObject(taken);
	expect((await times(3, () => add("Movers"))).map(({ status }) => status).sort()).toEqual([
		201, 422, 422,
	]);

	await change(types.dayVisitor, { active: false });
	expect((await add("Day visitor")).status).toBe(201);
	expect(await change(types.dayVisitor, { active: true })).toMatchObject(taken);
});
