import type { Context } from "../core/context";
import type { Api } from "../http/api";
import { webApp, type WebAppOptions } from "./web-app";

export async function pages(scope: Api, _context: Context, options: WebAppOptions): Promise<void> {
	await scope.register((app) => webApp(app, options));
}
