export const accountErrors = {
	field: {
		email_invalid: "Enter a valid email address.",
		password_required: "Enter your password.",
		password_common: "That password is too common. Choose another.",
		password_mismatch: "The passwords don't match.",
		changed_meanwhile:
			"A colleague changed this meanwhile, so nothing was saved. Save again to replace their change.",
		label_taken: "Another type that residents can choose has this label.",
		timezone_invalid: "Use a time zone name such as America/New_York.",
		country_invalid: "Use a two-letter country code such as US.",
	},
	problem: {
		bad_credentials: "Email or password is incorrect.",
		account_inactive: "Your account isn't active. Contact your community office.",
		link_expired: "Ask your community office to resend your invitation.",
		email_taken: "Someone already has this email.",
		account_deactivated: "This account is deactivated.",
		account_open: "Deactivate this account before you erase it.",
		account_closed: "This account was closed for good.",
		last_office_account: "The last office account can't be deactivated.",
		roster_unreadable: "This file can't be read as a roster.",
	},
};
