import helmet from "@fastify/helmet";
import fastifyStatic from "@fastify/static";
import { SET_PASSWORD_PATHS } from "../accounts/password-links";
import type { Api } from "../http/api";

export interface AppIds {
	ios: string | null;
	android: { packageName: string; fingerprints: string[] } | null;
}

export interface WebAppOptions {
	webRoot: string;
	appIds: AppIds;
}

const config = { access: "anyone" } as const;

const MAILED_PATHS = [SET_PASSWORD_PATHS.resident, "/app/pass/*", "/app/party/*"];

/** The files that let a mailed link open the installed app. */
function universalLinks(app: Api, { ios, android }: AppIds): void {
	if (ios) {
		app.get("/.well-known/apple-app-site-association", { config }, async () => ({
			applinks: {
				details: [{ appIDs: [ios], components: MAILED_PATHS.map((path) => ({ "/": path })) }],
			},
			webcredentials: { apps: [ios] },
		}));
	}
	if (android) {
		app.get("/.well-known/assetlinks.json", { config }, async () => [
			{
				relation: [
					"delegate_permission/common.handle_all_urls",
					"delegate_permission/common.get_login_creds",
				],
				target: {
					namespace: "android_app",
					package_name: android.packageName,
					sha256_cert_fingerprints: android.fingerprints,
				},
			},
		]);
	}
}

/** Serves the resident's app, built for the web, at /app/. */
export async function webApp(app: Api, { webRoot, appIds }: WebAppOptions): Promise<void> {
	await app.register(helmet, {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				"default-src": ["'self'"],
				// react-native-web writes its styles into the page as it runs.
				"style-src": ["'self'", "'unsafe-inline'"],
				"img-src": ["'self'", "data:"],
				"object-src": ["'none'"],
				"base-uri": ["'none'"],
				"form-action": ["'self'"],
				"frame-ancestors": ["'none'"],
			},
		},
	});
	await app.register(fastifyStatic, {
		root: webRoot,
		serve: false,
		preCompressed: true,
		suppressWarning: true,
	});

	for (const path of ["/", "/app"])
		app.get(path, { config }, (_, reply) => reply.redirect("/app/"));

	app.get<{ Params: { "*": string } }>("/app/*", { config }, ({ params }, reply) => {
		const path = params["*"];
		// What Expo puts in these folders is named by its content, so it never changes.
		if (/^(_expo|assets)\//.test(path))
			return reply.sendFile(path, { immutable: true, maxAge: "1y" });
		// Home's address is /app, which lies outside the worker's own folder.
		if (path === "service-worker.js") reply.header("Service-Worker-Allowed", "/app");
		return reply.sendFile(/\.\w+$/.test(path) ? path : "index.html");
	});
	universalLinks(app, appIds);
}
