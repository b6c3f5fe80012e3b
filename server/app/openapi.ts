import swagger from "@fastify/swagger";
import { problemSchema } from "@guest-pass/rules";
import Fastify from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import * as z from "zod";
import { version } from "../../package.json";
import type { Context } from "../core/context";
import { compileSerializer, compileValidator } from "../http/compilers";
import { jsonApi } from "./json-api";

const PROBLEM = {
	description: "An RFC 9457 problem",
	content: { "application/problem+json": { schema: problemSchema } },
};
z.globalRegistry.add(problemSchema, { id: "Problem" });

/** Describes the JSON routes from their own schemas, by adding them to a server that never listens. */
export async function describeApi(context: Context): Promise<object> {
	const app = Fastify();
	app.setValidatorCompiler(compileValidator);
	app.setSerializerCompiler(compileSerializer);
	await app.register(swagger, {
		openapi: {
			openapi: "3.1.0",
			info: { title: "Guest Pass", version },
			servers: [{ url: context.publicUrl }],
			components: { securitySchemes: { bearer: { type: "http", scheme: "bearer" } } },
		},
		transform(document) {
			const { schema = {}, route } = document;
			const access = route.config?.access ?? "anyone";
			const described = {
				...schema,
				tags: [access],
				security: access === "anyone" ? [] : [{ bearer: [] }],
				response: { ...(schema.response as object), default: PROBLEM },
			};
			return jsonSchemaTransform({ ...document, schema: described });
		},
		transformObject: jsonSchemaTransformObject,
	});
	await app.register(async (api) => jsonApi(api, context));
	await app.ready();
	return app.swagger();
}
