import { createTransport } from "nodemailer";
import { SECOND_MS } from "../core/clock";
import { type Channel, type Mail, Undeliverable } from "../core/context";

const SILENCE_MS = 15 * SECOND_MS;

interface SmtpError {
	code?: string;
	responseCode?: number;
}

export function createMailChannel(smtpUrl: string, from: string): Channel<Mail> {
	const transport = createTransport({
		url: smtpUrl,
		connectionTimeout: SILENCE_MS,
		greetingTimeout: SILENCE_MS,
		socketTimeout: SILENCE_MS,
	});
	return async ({ to, subject, body }) => {
		try {
			await transport.sendMail({ from, to: { name: "", address: to }, subject, text: body });
		} catch (error) {
			const { code, responseCode = 0 } = error as SmtpError;
			// A wrong SMTP password is the operator's to mend, so that mail waits rather than dies.
			const Failure = responseCode >= 500 && code !== "EAUTH" ? Undeliverable : Error;
			// The server's own words can quote the message, link and all.
			throw new Failure(`The mail server failed: ${code} ${responseCode || ""}`.trim());
		}
	};
}
