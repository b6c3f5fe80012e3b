import type { ProblemCode } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { ProblemAlert } from "./Alert";
import { Button } from "./Button";

interface Props {
	label: string;
	refusal: ProblemCode | null;
	retryAfterSeconds?: number;
	busy: boolean;
	disabled?: boolean;
	onPress(): unknown;
}

/** A form's main button, with the reason it failed right above, where no keyboard can hide it. */
export function Submit({ refusal, retryAfterSeconds, ...button }: Props): ReactNode {
	return (
		<>
			<ProblemAlert code={refusal} retryAfterSeconds={retryAfterSeconds} />
			<Button look="solid" {...button} />
		</>
	);
}
