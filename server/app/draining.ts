import type { Socket } from "node:net";
import { SECOND_MS } from "../core/clock";
import type { Api } from "../http/api";

const PATIENCE_MS = 10 * SECOND_MS;

/** Makes closing the server wait for the requests in flight, and for nothing else. */
export function drainOnClose(app: Api, stopping: AbortSignal): void {
	const sockets = new Set<Socket>();
	app.server.on("connection", (socket: Socket) => {
		sockets.add(socket.once("close", () => sockets.delete(socket)));
	});

	app.addHook("onSend", (_, reply, payload, done) => {
		if (stopping.aborted) reply.header("connection", "close");
		done(null, payload);
	});

	app.addHook("preClose", async () => {
		// Browsers connect ahead of need, and Node does not count those connections as idle.
		for (const socket of sockets) if (socket.bytesRead === 0) socket.destroy();
		setTimeout(() => app.server.closeAllConnections(), PATIENCE_MS).unref();
	});
}
