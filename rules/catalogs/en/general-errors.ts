export const generalErrors = {
	field: {
		required: "Fill this in.",
		invalid: "This isn't a value that we can use.",
		too_short: "Use at least {{limit}} characters.",
		too_long: "Use at most {{limit}} characters.",
		too_small: "Use {{limit}} or more.",
		too_big: "Use {{limit}} or less.",
	},
	problem: {
		invalid: "Some details need another look.",
		bad_request: "The request couldn't be read.",
		unauthorized: "Sign in again.",
		forbidden: "Your account can't do this.",
		not_found: "We couldn't find that.",
		too_large: "That is too much to send at once.",
		unsupported_type: "That kind of content isn't accepted here.",
		rate_limited: "Too many tries. Try again later.",
		rate_limited_minutes: "Too many tries. Try again in {{minutes}} min.",
		unavailable: "Couldn't reach the server. Try again.",
		storage_full: "The server is out of space, so nothing was saved.",
		phone_storage:
			"This device has no room to keep track of it, or does not allow saving. Free some space and try again.",
		internal: "Something went wrong on our side. Try again.",
	},
};
