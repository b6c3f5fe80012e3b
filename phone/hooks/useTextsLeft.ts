import { useEffect, useState } from "react";
import { fetchAllowance } from "@/api/pass-actions";

/** How many texts the resident may still send today. Null until it is `needed` and known. */
export function useTextsLeft(needed: boolean): number | null {
	const [textsLeft, setTextsLeft] = useState<number | null>(null);
	useEffect(() => {
		if (!needed) return;
		fetchAllowance().then(
			({ texts }) => setTextsLeft(texts),
			() => {},
		);
	}, [needed]);
	return needed ? textsLeft : null;
}
