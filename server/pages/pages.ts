import helmet from "@fastify/helmet";
import type { Context } from "../core/context";
import type { Api } from "../http/api";
import { assets } from "./assets";
import { gatePages } from "./gate/routes";
import { guestPage } from "./guest";
import { notFoundPage } from "./not-found";
import { approvalPages } from "./office/approvals";
import { deletionPages } from "./office/deletions";
import { logPages } from "./office/log";
import { memberPages } from "./office/members";
import { passPages } from "./office/passes";
import { residentPages } from "./office/resident";
import { residentListPages } from "./office/residents";
import { rosterPages } from "./office/roster";
import { settingsPages } from "./office/settings";
import { guardStaffPages } from "./staff/guard";
import { signInPages } from "./staff/sign-in";
import { siteFor } from "./staff/site";
import { webApp, type WebAppOptions } from "./web-app";

async function staffPages(scope: Api, context: Context): Promise<void> {
	await guardStaffPages(scope, context);
	signInPages(siteFor(scope, "anyone"), context);
	gatePages(siteFor(scope, "gate"), context);
	logPages(scope, context);
	for (const add of [
		approvalPages,
		residentListPages,
		residentPages,
		rosterPages,
		passPages,
		settingsPages,
		memberPages,
		deletionPages,
	]) {
		add(siteFor(scope, "office"), context);
	}
}

async function renderedPages(scope: Api, context: Context): Promise<void> {
	await scope.register(helmet, {
		contentSecurityPolicy: {
			useDefaults: false,
			directives: {
				"default-src": ["'none'"],
				"script-src": ["'self'"],
				"style-src": ["'self'"],
				"font-src": ["'self'"],
				"connect-src": ["'self'"],
				"img-src": ["'self'", "data:"],
				"base-uri": ["'none'"],
				"form-action": ["'self'"],
				"frame-ancestors": ["'none'"],
			},
		},
		// Under no-referrer, browsers would also hide the origin of our own forms from us.
		referrerPolicy: { policy: "same-origin" },
	});
	await assets(scope);
	guestPage(scope, context);
	notFoundPage(scope);
	await scope.register((staff) => staffPages(staff, context));
}

export async function pages(scope: Api, context: Context, options: WebAppOptions): Promise<void> {
	await scope.register((app) => webApp(app, options));
	await scope.register((rendered) => renderedPages(rendered, context));
}
