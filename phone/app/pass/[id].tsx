import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { MissingPass } from "@/components/pass/MissingPass";
import { PassDetail } from "@/components/pass/PassDetail";
import type { Outcome } from "@/hooks/navigation";
import { usePass } from "@/stores/passes/passes";

export default function PassScreen(): ReactNode {
	const { id, outcome } = useLocalSearchParams<{ id: string; outcome?: Outcome }>();
	const pass = usePass(id);
	return pass ? (
		<PassDetail key={id} pass={pass} outcome={outcome} />
	) : (
		<MissingPass key={id} id={id} />
	);
}
