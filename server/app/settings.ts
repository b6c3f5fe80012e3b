import { join, resolve } from "node:path";
import ipaddr from "ipaddr.js";
import * as z from "zod";
import { LOG_LEVELS } from "../core/log";
import type { AppIds } from "../pages/web-app";

export interface Settings {
	host: string;
	port: number;
	/** Null until the server listens, unless the operator gave one. */
	publicUrl: string | null;
	dataDir: string;
	/** A `postgres://` URL, or the path of the SQLite file. */
	database: string;
	mail: { smtpUrl: string; from: string } | null;
	texting: { url: string; secret: string } | null;
	trustProxy: number | string[] | null;
	appIds: AppIds;
	logLevel: (typeof LOG_LEVELS)[number];
}

function url(protocol: RegExp, error: string): z.ZodOptional<z.ZodURL> {
	return z.url({ protocol, error, abort: true }).optional();
}

function splitList(list: string): string[] {
	return list.split(/[\s,]+/).filter(Boolean);
}

function isAddressOrRange(text: string): boolean {
	return ipaddr.isValid(text) || ipaddr.isValidCIDR(text);
}

function isBareOrigin(text: string): boolean {
	return new URL(text).href === `${new URL(text).origin}/`;
}

// The lengths are those that Standard Webhooks asks for.
function isSigningSecret(text: string): boolean {
	const key = text.slice("whsec_".length);
	const bytes = Buffer.byteLength(key, "base64");
	return (
		text.startsWith("whsec_") && z.base64().safeParse(key).success && bytes >= 24 && bytes <= 64
	);
}

const PORT_ERROR = "must be a number from 0 to 65535";

const environmentSchema = z.object({
	HOST: z.string().default("127.0.0.1"),
	PORT: z.coerce
		.number(PORT_ERROR)
		.int(PORT_ERROR)
		.min(0, PORT_ERROR)
		.max(65535, PORT_ERROR)
		.default(8080),
	PUBLIC_URL: url(/^https?$/, "must be an http:// or https:// address").refine(
		(text) => text === undefined || isBareOrigin(text),
		"must have no path, as in https://passes.example.com",
	),
	DATA_DIR: z.string().default("data"),
	DATABASE_URL: z
		.string()
		.regex(/^postgres(ql)?:\/\//, "must be a postgres:// address")
		.optional(),
	SMTP_URL: url(/^smtps?$/, "must be an smtp:// or smtps:// address"),
	MAIL_FROM: z.string().includes("@", "must be an email address").optional(),
	TEXT_CHANNEL_URL: url(/^https?$/, "must be an http:// or https:// address").refine(
		(text) => text === undefined || !new URL(text).username,
		"must hold no user name or password, since texts are signed instead",
	),
	TEXT_CHANNEL_SECRET: z
		.string()
		.refine(
			isSigningSecret,
			"must be whsec_ followed by 24 to 64 bytes in base64, as from `openssl rand -base64 32`",
		)
		.optional(),
	TRUST_PROXY: z
		.string()
		.refine(
			(text) => /^\d{1,2}$/.test(text) || splitList(text).every(isAddressOrRange),
			"must be the number of proxies in front, or a list of their addresses",
		)
		.optional(),
	IOS_APP_ID: z
		.string()
		.regex(
			/^\w{10}\.[\w.-]+$/,
			"must be a team id and bundle id, as in ABCDE12345.com.example.passes",
		)
		.optional(),
	ANDROID_PACKAGE: z.string().optional(),
	ANDROID_CERT_SHA256: z
		.string()
		.toUpperCase()
		.refine(
			(list) => splitList(list).every((print) => /^([\dA-F]{2}:){31}[\dA-F]{2}$/.test(print)),
			"must be fingerprints of 32 hex pairs joined by colons",
		)
		.optional(),
	LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`).default("info"),
});
type Environment = z.infer<typeof environmentSchema>;

const NEEDS: [setting: keyof Environment, needed: keyof Environment][] = [
	["SMTP_URL", "MAIL_FROM"],
	["TEXT_CHANNEL_URL", "TEXT_CHANNEL_SECRET"],
	["ANDROID_PACKAGE", "ANDROID_CERT_SHA256"],
	["ANDROID_CERT_SHA256", "ANDROID_PACKAGE"],
];

function readTrustProxy(text: string | undefined): Settings["trustProxy"] {
	if (text === undefined) return null;
	return /^\d+$/.test(text) ? Number(text) : splitList(text);
}

/** Throws one plain line for the first bad setting. It never quotes a value, which may be secret. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
	const given = Object.entries(environment).map(([name, value]) => [
		name,
		value?.trim() || undefined,
	]);
	const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(given));
	if (error) throw new Error(`${error.issues[0]?.path.join()} ${error.issues[0]?.message}.`);
	for (const [setting, needed] of NEEDS) {
		if (env[setting] && !env[needed]) throw new Error(`${setting} needs ${needed} to be set too.`);
	}
	const dataDir = resolve(env.DATA_DIR);
	return {
		host: env.HOST,
		port: env.PORT,
		publicUrl: env.PUBLIC_URL ? new URL(env.PUBLIC_URL).origin : null,
		dataDir,
		database: env.DATABASE_URL ?? join(dataDir, "guest-pass.sqlite"),
		mail: env.SMTP_URL && env.MAIL_FROM ? { smtpUrl: env.SMTP_URL, from: env.MAIL_FROM } : null,
		texting:
			env.TEXT_CHANNEL_URL && env.TEXT_CHANNEL_SECRET
				? { url: env.TEXT_CHANNEL_URL, secret: env.TEXT_CHANNEL_SECRET }
				: null,
		trustProxy: readTrustProxy(env.TRUST_PROXY),
		appIds: {
			ios: env.IOS_APP_ID ?? null,
			android: env.ANDROID_PACKAGE
				? {
						packageName: env.ANDROID_PACKAGE,
						fingerprints: splitList(env.ANDROID_CERT_SHA256 ?? ""),
					}
				: null,
		},
		logLevel: env.LOG_LEVEL,
	};
}

export function publicUrlOf({ publicUrl, host }: Settings, port: number): string {
	if (publicUrl) return publicUrl;
	if (host === "0.0.0.0" || host === "::") return `http://localhost:${port}`;
	return `http://${host.includes(":") ? `[${host}]` : host}:${port}`;
}
