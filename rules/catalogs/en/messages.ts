export const messages = {
	// One character outside GSM-7, such as the ó of "código", would halve what a segment holds.
	guestText: {
		pass: "{{communityName}}: pass for {{guestName}}, {{dates}}. Code {{code}}\n{{link}}",
	},
	guestPage: {
		title: "Guest pass",
		qr: "QR code",
		show: "Show this code at the gate.",
		showLater: "Show this code at the gate on the dates above.",
		over: "This pass no longer opens the gate. Ask your host for a new one.",
		unknown: "This link doesn't lead to a pass. Ask your host to send it again.",
	},
	mail: {
		invitation: {
			subject: "{{community}} invites you to Guest Pass",
			body: "Hello {{name}},\n\n{{community}} uses Guest Pass to let guests in at the gate. Choose a password to begin:\n\n{{link}}\n\nThe link works for 7 days.\n",
		},
		reset: {
			subject: "Choose a new Guest Pass password",
			body: "Hello {{name}},\n\nChoose a new password for Guest Pass at {{community}}:\n\n{{link}}\n\nThe link works for one hour. If you didn't ask for it, your password stays as it is.\n",
		},
	},
};
