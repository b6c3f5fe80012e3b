import { toProblem } from "./problem";

/** Gives null where the server has no such thing, and throws any other refusal. */
export async function unlessNotFound<Result>(request: Promise<Result>): Promise<Result | null> {
	try {
		return await request;
	} catch (error) {
		if (toProblem(error).code === "not_found") return null;
		throw error;
	}
}
