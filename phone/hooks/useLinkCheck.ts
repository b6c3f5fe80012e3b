import type { LinkCheck } from "@guest-pass/rules";
import { useEffect, useState } from "react";
import { checkLink } from "@/api/accounts";
import { toProblem } from "@/api/problem";

interface Link {
	usable: boolean;
	/** Null where the server does not know the link, or could not be asked. */
	account: LinkCheck | null;
}

async function askAbout(token: string): Promise<Link> {
	if (!token) return { usable: false, account: null };
	try {
		const account = await checkLink(token);
		return { usable: account.usable, account };
	} catch (error) {
		// If the server cannot say, saving the password will find out.
		return { usable: !["link_expired", "invalid"].includes(toProblem(error).code), account: null };
	}
}

/** What the server says of a set-password link: null until it has answered. */
export function useLinkCheck(token: string): { link: Link | null; markDead(): Promise<void> } {
	const [link, setLink] = useState<Link | null>(null);
	useEffect(() => void askAbout(token).then(setLink), [token]);
	return { link, markDead: async () => setLink({ ...(await askAbout(token)), usable: false }) };
}
