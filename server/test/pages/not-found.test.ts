import { expect, test } from "vitest";
import { openWorld, refusal } from "../world";

test("an unknown address gets a page in a browser, and a problem anywhere else", async () => {
	const { anyone } = await openWorld();
	const visit = (headers) => anyone.send("GET", "/office/nowhere", undefined, headers);

	const page = await visit({ accept: "text/html,*/*;q=0.8", "accept-language": "es-MX" });
	expect(page).toMatchObject({
		status: 404,
		body: expect.stringContaining("no hay ninguna página"),
	});
	expect(page.headers.get("content-security-policy")).toContain("default-src 'none'");
	for (const accept of ["*/*", "application/json", "image/png"])
		expect(await visit({ accept })).toMatchObject(refusal(404, "not_found"));
});
