import { PASSWORD, tokenOf } from "./stand-in";
import { openWorld } from "./world";

/** A world with shorthands for the routes that sign a resident in. */
export async function openAccounts(options?) {
	const world = await openWorld(options);
	const post = (route, body, headers?) =>
		world.anyone.send("POST", `/auth/${route}`, body, headers);
	const login = (email = world.resident.email, password = PASSWORD, from?, deviceToken?) =>
		post("login", { email, password, deviceToken }, from && { "x-forwarded-for": from });
	return {
		...world,
		post,
		login,
		refresh: ({ refreshToken }) => post("refresh", { refreshToken }),
		follow: (link, password = PASSWORD) => post("set-password", { token: tokenOf(link), password }),
		me: async ({ accessToken }) =>
			(await world.anyone.send("GET", "/me", undefined, { authorization: `Bearer ${accessToken}` }))
				.status,
	};
}
