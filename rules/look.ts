/** The colours of the app and of the server's pages. Status is the only hue. */
export const PALETTES = {
	dark: {
		page: "#000000",
		text: "#FFFFFF",
		dim: "#A3A3A3",
		headerTop: "#1F1F1F",
		ready: "#4ADE80",
		pending: "#FBBF24",
		error: "#F87171",
	},
	light: {
		page: "#FFFFFF",
		text: "#000000",
		dim: "#595959",
		headerTop: "#E8E8E8",
		ready: "#166534",
		pending: "#92400E",
		error: "#B91C1C",
	},
} as const;
