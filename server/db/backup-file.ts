import { createReadStream, createWriteStream } from "node:fs";
import { rename, rm, stat } from "node:fs/promises";
import { pipeline as connect } from "node:stream";
import { pipeline } from "node:stream/promises";
import { createGunzip, createGzip } from "node:zlib";
import split from "split2";
import * as z from "zod";

// A backup is gzipped lines of JSON: a header, then batches of rows, parents before children.
const FORMAT = "guest-pass-backup";
const FORMAT_VERSION = 1;
const LONGEST_LINE = 16 * 1024 * 1024;

const headerSchema = z.object({
	format: z.literal(FORMAT),
	formatVersion: z.int(),
	schemaVersion: z.int().min(1),
	createdAt: z.string(),
	rowCount: z.int(),
});
export type Header = z.infer<typeof headerSchema>;

const batchSchema = z.object({
	table: z.string(),
	columns: z.array(z.string()),
	rows: z.array(z.array(z.union([z.string(), z.number(), z.boolean(), z.null()]))).min(1),
});
export type Batch = z.infer<typeof batchSchema>;

async function* readLines(path: string): AsyncGenerator<unknown> {
	// A failure anywhere destroys the last stream, and so reaches whoever reads it.
	yield* connect(
		createReadStream(path),
		createGunzip({ chunkSize: 256 * 1024 }),
		split(JSON.parse, { maxLength: LONGEST_LINE }),
		() => {},
	);
}

/** Throws `refusal` if the file's content is at fault, and otherwise the system's own error. */
function refuse(error: unknown, refusal: string): never {
	throw (error as NodeJS.ErrnoException).syscall ? error : new Error(refusal, { cause: error });
}

export async function readHeader(path: string): Promise<Header> {
	const lines = readLines(path);
	const header = await lines
		.next()
		.then(({ value }) => headerSchema.parse(value))
		.catch((error) => refuse(error, `${path} is not a Guest Pass backup, or it is damaged.`))
		.finally(() => lines.return(null));
	if (header.formatVersion > FORMAT_VERSION) throw newerBackup(path);
	return header;
}

export function newerBackup(path: string): Error {
	return new Error(`${path} was made by a later release. Install a newer guest-pass.`);
}

/** Ends without an error only if gzip's checksum holds and every row of the header's count came. */
export async function* readBatches(path: string, { rowCount }: Header): AsyncGenerator<Batch> {
	const damaged = `${path} is cut off or damaged.`;
	const lines = readLines(path);
	let count = 0;
	try {
		await lines.next();
		for await (const line of lines) {
			const batch = batchSchema.parse(line);
			count += batch.rows.length;
			yield batch;
		}
	} catch (error) {
		refuse(error, damaged);
	}
	if (count !== rowCount) throw new Error(damaged);
}

// A slip of the hand must not put a backup in place of, say, the database itself.
async function requireReplaceable(path: string): Promise<void> {
	const existing = await stat(path).catch(() => null);
	if (!existing || (existing.isFile() && existing.size === 0)) return;
	const isBackup = existing.isFile() && (await readHeader(path).catch(() => null));
	if (!isBackup) throw new Error(`${path} exists and is not a backup. Choose another name.`);
}

/** The file appears whole and synced, or not at all, and only its owner can read it. */
export async function writeBackupFile(
	path: string,
	header: Omit<Header, "format" | "formatVersion">,
	batches: AsyncIterable<Batch>,
	signal?: AbortSignal,
): Promise<void> {
	async function* lines(): AsyncGenerator<string> {
		yield `${JSON.stringify({ format: FORMAT, formatVersion: FORMAT_VERSION, ...header })}\n`;
		for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
	}
	await requireReplaceable(path);
	const draft = `${path}.${process.pid}.partial`;
	try {
		const file = createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true });
		await pipeline(lines, createGzip(), file, { signal });
		await rename(draft, path);
	} finally {
		await rm(draft, { force: true });
	}
}
