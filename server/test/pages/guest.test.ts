import { expect, test } from "vitest";
import { useSite } from "./visitor";

const site = useSite();

test("a guest sees the pass and its code, and nothing private", async () => {
	site.server.nextCodes.push("K7M2Q9XA");
	const details = { note: "Key under the mat", guestMobile: "+14155550177" };
	const { link } = await site.sendPass("Priya Nair", "houseGuest", details);
	const { text, html, headers } = await site.visitor().get(link);

	expect(text).toContain("Cypress PointPriya NairMar 10–19ReadyK7M2 Q9XA");
	expect(html).not.toMatch(/under the mat|5550177|Ana Peña|12B|@example|<script/);
	expect(headers.get("cache-control")).toBe("no-store");
	expect(headers.get("x-robots-tag")).toContain("noindex");
});

test("the code goes when the pass is cancelled, or its last day ends", async () => {
	const cancelled = await site.sendPass("Dana Ruiz", "dayVisitor");
	const lapsed = await site.sendPass("Lee Park", "dayVisitor");
	await site.resident.post(`/passes/${cancelled.id}/cancel`);
	site.server.clock.set("2027-03-11T08:00:01Z");
	for (const [{ link, code }, status] of [
		[cancelled, "Cancelled"],
		[lapsed, "Expired"],
	]) {
		const { html } = await site.visitor().get(link);
		expect(html).toContain(status);
		expect(html).not.toMatch(new RegExp(`<img|${code.slice(0, 4)} ${code.slice(4)}`));
	}
});

test("the page opens in the language of the text, and offers the other", async () => {
	await site.resident.patch("/me", { locale: "es" });
	const { link } = await site.sendPass("Dana Ruiz", "dayVisitor");
	expect((await site.visitor().get(link)).html).toMatch(
		/<html lang="es".*10 mar.*Listo.*\?lang=en/,
	);
	expect((await site.visitor().get(`${link}?lang=en`)).text).toContain(
		"Show this code at the gate.",
	);
});

test("an unknown link says what to do, in the visitor's language", async () => {
	const page = await site.visitor().get("/p/nothing%00", { "accept-language": "es-MX" });
	expect(page.status).toBe(404);
	expect(page.text).toContain("Este enlace no lleva a ningún pase.");
});
