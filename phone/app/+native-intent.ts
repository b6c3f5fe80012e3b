/** A mailed link is an address of the web build, which the server keeps under /app. */
export function redirectSystemPath({ path }: { path: string }): string {
	return path.replace(/^(https?:\/\/[^/]+)?\/app(?=\/)/, "");
}
