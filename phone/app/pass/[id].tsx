import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingPass } from "@/components/pass/MissingPass";
import { PassDetail } from "@/components/pass/PassDetail";
import { usePass } from "@/stores/passes/passes";

export default function PassScreen(): ReactNode {
	const { id, sent } = useLocalSearchParams<{ id: string; sent?: "yes" }>();
	const pass = usePass(id);
	return pass ? (
		<PassDetail key={id} pass={pass} justSent={!!sent} />
	) : (
		<MissingPass key={id} id={id} />
	);
}
