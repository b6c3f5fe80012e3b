import { Socket } from "node:net";
import ipaddr from "ipaddr.js";
import { createTransport } from "nodemailer";
import { SECOND_MS } from "../core/clock";
import { type Channel, type Mail, Undeliverable } from "../core/context";

const CONNECTING_MS = 30 * SECOND_MS;

interface SmtpError {
	code?: string;
	command?: string;
	response?: string;
	responseCode?: number;
}

function isLoopback(hostname: string): boolean {
	const address = hostname.replace(/^\[|\]$/g, "");
	if (ipaddr.isValid(address)) return ipaddr.process(address).range() === "loopback";
	return hostname.toLowerCase() === "localhost";
}

/** The password and the links travel in clear only within this machine, or by the operator's choice. */
export function requiresTls(smtpUrl: string): boolean {
	const { hostname, searchParams } = new URL(smtpUrl);
	return !isLoopback(hostname) && searchParams.get("requireTLS") !== "false";
}

/** Many servers keep their objections to the sender until RCPT TO, so the command alone says little. */
function refusesRecipient({ command, response = "", responseCode = 0 }: SmtpError): boolean {
	if (command !== "RCPT TO" || ![501, 550, 551, 553, 556].includes(responseCode)) return false;
	// RFC 3463: 5.1 is about addresses, of which 7 and 8 are the sender's, and 5.2.1 a closed mailbox.
	const status = /^\d{3}[ -](5\.\d+\.\d+)/.exec(response)?.[1];
	if (status && status !== "5.0.0") return /^5\.(1\.(?![78]$)\d+|2\.1)$/.test(status);
	return !/sender|relay|auth|quota|limit|blocked|spam/i.test(response.replace(/\S+@\S+/g, ""));
}

export function createMailChannel(smtpUrl: string, from: string): Channel<Mail> {
	const requireTLS = requiresTls(smtpUrl);
	const domain = /@([\w.-]+)>?$/.exec(from)?.[1] ?? "guest-pass.invalid";

	return async ({ id, to, subject, body }, giveUp) => {
		giveUp.throwIfAborted();
		// Nodemailer takes no signal, so hanging up needs a socket of our own.
		const socket = new Socket();
		giveUp.addEventListener("abort", () => socket.destroy());
		const transport = createTransport({
			url: smtpUrl,
			socket,
			requireTLS,
			connectionTimeout: CONNECTING_MS,
			greetingTimeout: CONNECTING_MS,
		});
		try {
			await transport.sendMail({
				from,
				to: { name: "", address: to },
				subject,
				text: body,
				messageId: `<${id}@${domain}>`,
				// Keeps out-of-office replies away (RFC 3834).
				headers: { "Auto-Submitted": "auto-generated" },
			});
		} catch (error) {
			const { code, command, responseCode } = error as SmtpError;
			const Failure = refusesRecipient(error as SmtpError) ? Undeliverable : Error;
			// The server's own words can quote the message, link and all.
			const cause = [code, command, responseCode].filter(Boolean).join(" ");
			throw new Failure(`The mail server failed: ${cause}`);
		}
	};
}
