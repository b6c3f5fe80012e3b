import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import {
	chmodSync,
	chownSync,
	existsSync,
	mkdtempSync,
	readdirSync,
	readFileSync,
	rmSync,
	writeFileSync,
} from "node:fs";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";

const DEBIAN_VERSIONS = "/usr/lib/postgresql";

export interface ThrowawayPostgres {
	/** The superuser's address for the database `postgres`. */
	url: string;
	/** Ends the server as a crash would, and keeps its data. */
	crash(): Promise<void>;
	/** Starts it again on the same port. */
	resume(): Promise<void>;
	/** Ends the server and deletes its data, unless that is kept. */
	stop(): Promise<void>;
}

function findBinaries(): string {
	const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
	const folder = [
		...(process.env.PATH ?? "").split(delimiter),
		...versions.sort((a, b) => Number(b) - Number(a)).map((v) => join(DEBIAN_VERSIONS, v, "bin")),
	].find((candidate) => existsSync(join(candidate, "initdb")));
	if (!folder) throw new Error("Install PostgreSQL, or put the folder with its initdb on PATH.");
	return folder;
}

// PostgreSQL and pgbouncer refuse to run as root.
export function ordinaryUser(): { uid: number; gid: number } | undefined {
	if (process.getuid?.() !== 0) return undefined;
	const id = (flag: string): number => Number(execFileSync("id", [flag, "nobody"]));
	return { uid: id("-u"), gid: id("-g") };
}

export async function freePort(): Promise<number> {
	const probe = createServer().listen(0, "127.0.0.1");
	await once(probe, "listening");
	const { port } = probe.address() as AddressInfo;
	await once(probe.close(), "close");
	return port;
}

function untilReady(server: ChildProcess): Promise<void> {
	return new Promise((resolve, reject) => {
		let log = "";
		server.once("close", () => reject(new Error(`PostgreSQL did not start:\n${log}`)));
		server.stderr!.on("data", function read(chunk) {
			log += chunk;
			if (!log.includes("ready to accept connections")) return;
			server.stderr!.off("data", read).resume();
			resolve();
		});
	});
}

/**
 * Starts a server on loopback. `settings` are those of postgresql.conf. It is empty, unless
 * `keepIn` names a folder, whose data then outlives it.
 */
export async function startPostgres(
	settings: Record<string, string | number> = {},
	keepIn?: string,
): Promise<ThrowawayPostgres> {
	const binaries = findBinaries();
	const user = ordinaryUser();
	const folder = keepIn ?? mkdtempSync(join(tmpdir(), "guest-pass-postgres-"));
	if (user) chownSync(folder, user.uid, user.gid);
	const options = { ...user, cwd: folder, env: { ...process.env, LC_ALL: "C" } };
	if (!existsSync(join(folder, "data"))) {
		chmodSync(folder, 0o700);
		writeFileSync(join(folder, "password"), randomUUID());
		execFileSync(
			join(binaries, "initdb"),
			["-D", "data", "-U", "postgres", "-E", "UTF8", "-A", "password", "--pwfile=password", "-N"],
			options,
		);
	}
	const password = readFileSync(join(folder, "password"), "utf8");

	const port = await freePort();
	const flags = Object.entries({
		port,
		listen_addresses: "127.0.0.1",
		unix_socket_directories: "",
		...settings,
	}).map(([name, value]) => `--${name}=${value}`);

	let server: ChildProcess;
	const resume = (): Promise<void> => {
		server = spawn(join(binaries, "postgres"), ["-D", "data", ...flags], {
			...options,
			stdio: ["ignore", "ignore", "pipe"],
		});
		return untilReady(server);
	};
	const quit = (): boolean => server.kill("SIGQUIT");
	const crash = async (): Promise<void> => {
		if (quit()) await once(server, "close");
	};
	process.once("exit", quit);
	await resume();

	return {
		url: `postgres://postgres:${password}@127.0.0.1:${port}/postgres`,
		crash,
		resume,
		async stop() {
			process.off("exit", quit);
			await crash();
			if (!keepIn) rmSync(folder, { recursive: true });
		},
	};
}
