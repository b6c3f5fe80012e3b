import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "./postgres";

const postgres = await startPostgres({ fsync: "off", max_connections: 300 });
const tests = spawn("vitest", ["run", "--project=!rules", ...process.argv.slice(2)], {
	stdio: "inherit",
	env: { ...process.env, TEST_POSTGRES_URL: postgres.url },
});
for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => tests.kill(signal));
try {
	const [code] = await once(tests, "exit");
	process.exitCode = code ?? 1;
} finally {
	await postgres.stop();
}
