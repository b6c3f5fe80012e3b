import swagger from "@fastify/swagger";
import { problemSchema } from "@guest-pass/rules";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import * as z from "zod";
import { version } from "../../package.json";
import type { Context } from "../core/context";
import type { Api } from "../http/api";

const PROBLEM = {
	description: "An RFC 9457 problem",
	content: { "application/problem+json": { schema: problemSchema } },
};
z.globalRegistry.add(problemSchema, { id: "Problem" });

/** Describes the routes that are added after it and have a summary, from their own schemas. */
export async function describeApi(app: Api, context: Context): Promise<void> {
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Guest Pass", version },
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
		},
		transform(document) {
			const { schema = {}, route } = document;
			const access = route.config?.access ?? "anyone";
			const described = {
				...schema,
				hide: !schema.summary,
				tags: [access],
				security: access === "anyone" ? [] : [{ bearer: [] }],
				response: { ...(schema.response as object), default: PROBLEM },
			};
			return jsonSchemaTransform({ ...document, schema: described });
		},
		transformObject: jsonSchemaTransformObject,
	});
	app.get("/openapi.json", { config: { access: "anyone" } }, async () => ({
		...app.swagger(),
		servers: [{ url: context.publicUrl }],
	}));
}
