import { checkFields } from "@guest-pass/rules";
import buildStringifier, { type Schema } from "fast-json-stringify";
import type { FastifySchemaCompiler, FastifySerializerCompiler } from "fastify";
import * as z from "zod";
import { invalid } from "../core/problem";

type Serializer = (data: unknown) => string;

export const compileValidator: FastifySchemaCompiler<z.ZodType> =
	({ schema }) =>
	(input) => {
		const checked = checkFields(schema, input);
		return checked.ok ? { value: checked.value } : { error: invalid(checked.errors) };
	};

function buildSerializer(schema: z.ZodType): Serializer {
	const jsonSchema = z.toJSONSchema(schema, {
		// This dialect marks a field as nullable, where the others need a slow check of alternatives.
		target: "openapi-3.0",
		unrepresentable: "any",
		// Dates are text already, and a format would make the serializer try to convert them.
		override: ({ jsonSchema }) => delete jsonSchema.format,
	});
	return buildStringifier(jsonSchema as Schema);
}

/** Writes only the fields that a reply's schema names. Built on first use, to keep start-up short. */
export const compileSerializer: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
	let serialize: Serializer | undefined;
	return (data) => (serialize ??= buildSerializer(schema))(data);
};
