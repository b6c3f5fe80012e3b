import { problemMessage, type ProblemCode } from "@guest-pass/rules";
import { type ReactNode, useEffect } from "react";
import { announceAlert } from "@/device/screen-reader";
import { useWording } from "@/hooks/useWording";
import { Words, type WordsProps } from "./Words";

type Props = Omit<WordsProps, "children">;

/** A message that a screen reader says as it appears. With no message it draws nothing. */
export function Alert({
	message,
	...rest
}: Props & { message: string | null | undefined }): ReactNode {
	useEffect(() => {
		if (message) announceAlert(message);
	}, [message]);

	if (!message) return null;
	return (
		<Words role="alert" tone="error" {...rest}>
			{message}
		</Words>
	);
}

export function ProblemAlert({
	code,
	...rest
}: Props & { code: ProblemCode | null | undefined }): ReactNode {
	const { locale } = useWording();
	return <Alert size="body" message={code && problemMessage(code, locale)} {...rest} />;
}
