const { fork } = require("node:child_process");

module.exports = async () => {
	// Far from the test community, so that a date taken from the phone's zone shows.
	process.env.TZ = "Asia/Tokyo";
	// setup.ts closes the app itself, as the system would.
	process.env.RNTL_SKIP_AUTO_CLEANUP = "true";
	const child = fork(require.resolve("./servers.mts"), { execArgv: ["--import", "tsx"] });
	globalThis.serversProcess = child;
	process.env.SERVERS_URL = await new Promise((resolve, reject) => {
		child.once("message", resolve);
		child.once("exit", () => reject(new Error("The test servers did not start.")));
	});
};
