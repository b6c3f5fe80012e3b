export const messages = {
	// The short forms are for names and dates with which the others would not fit one segment.
	guestText: {
		pass: "{{communityName}}: pass for {{guestName}} from {{hostName}}, {{dates}}. Code {{code}}\n{{link}}",
		daysChanged:
			"{{communityName}}: pass for {{guestName}} from {{hostName}} is now {{dates}}. Code {{code}}\n{{link}}",
		passShort:
			"{{communityName}}: {{guestName}} (host {{hostName}}), {{dates}}. {{code}}\n{{link}}",
		daysChangedShort:
			"{{communityName}}: {{guestName}} (host {{hostName}}), now {{dates}}. {{code}}\n{{link}}",
		cancelled:
			"{{communityName}}: the pass for {{guestName}} from {{hostName}}, {{dates}}, is cancelled.",
	},
	guestPage: {
		title: "Guest pass",
		qr: "QR code",
		show: "Show this code at the gate.",
		showLater: "Show this code at the gate. It next works on {{date}}.",
		host: "Invited by {{hostName}}",
		oneEntry: "One entry",
		directions: "Directions",
		addToCalendar: "Add to calendar",
		event: "Visit {{hostName}}",
		eventLink: "Your pass for the gate: {{link}}",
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
		erasure: {
			subject: "Your Guest Pass data has been deleted",
			body: "Hello,\n\nThe office of {{community}} has closed your Guest Pass account and deleted your details, your saved guests and the names on your passes.\n\nThis is the last mail that you will get from Guest Pass.\n",
		},
		greeting: "Hello {{name}},",
		party: "your party",
		news: {
			approved: {
				subject: "Approved: {{name}}, {{dates}}",
				line: "The office of {{community}} approved your request for {{name}}, {{dates}}.",
			},
			denied: {
				subject: "Denied: {{name}}, {{dates}}",
				line: "The office of {{community}} denied your request for {{name}}, {{dates}}.",
			},
			cancelled: {
				subject: "Cancelled by the office: {{name}}, {{dates}}",
				line: "The office of {{community}} cancelled the pass for {{name}}, {{dates}}.",
			},
			unanswered: {
				subject: "Not answered in time: {{name}}, {{dates}}",
				line: "The office of {{community}} didn't answer your request for {{name}}, {{dates}}, before its last day ended.",
			},
			changeApproved: {
				subject: "Change approved: {{name}}, {{dates}}",
				line: "The office of {{community}} approved your change. It now reads: {{name}}, {{dates}}.",
			},
			changeDenied: {
				subject: "Change denied: {{name}}, {{dates}}",
				line: "The office of {{community}} denied your change. What it approved before still holds: {{name}}, {{dates}}.",
			},
			changeUnanswered: {
				subject: "Change not answered in time: {{name}}, {{dates}}",
				line: "The office of {{community}} didn't answer your change for {{name}}, {{dates}}, before the pass ended.",
			},
			textFailed: {
				subject: "Text not sent: {{name}}, {{dates}}",
				line: "The text to {{name}} about the pass for {{dates}} hasn't gone through. You can share the pass yourself.",
				line_party:
					"The texts to one or more guests of {{name}}, {{dates}}, haven't gone through. You can share their passes yourself.",
			},
			arrived: {
				subject: "{{guestName}} has arrived",
				line: "{{guestName}} came through the gate of {{community}} on {{entry}}.",
				line_party:
					"{{guestName}} came through the gate of {{community}} on {{entry}}, the first guest of {{name}}.",
			},
		},
		entry: "{{date}} at {{time}}",
		/** In date-fns notation. */
		timePattern: "h:mm a",
		reason: "Reason: {{reason}}",
		open: "Open the pass: {{link}}",
		open_party: "See each guest: {{link}}",
		turnOff: "You can turn these mails off in the app's Settings.",
		office: {
			subject: "{{community}}: {{number}} awaiting approval",
			intro: "These are waiting for the office of {{community}}:",
			request: "{{name}} · {{type}} · {{dates}} · asked by {{host}}, {{unit}}",
			change: "Change to {{name}} · {{type}} · {{dates}} · asked by {{host}}, {{unit}}",
			party: "{{name}} ({{number}} guests)",
			unnamedParty: "A party",
			open: "Approve or deny them: {{link}}",
			turnOff:
				"This mail comes once in 15 minutes at most. You can turn it off in the office's Settings.",
		},
	},
};
