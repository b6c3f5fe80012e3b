import { problemMessage, type ProblemCode } from "@guest-pass/rules";
import { type ReactNode, useEffect } from "react";
import { announceAlert } from "@/device/screen-reader";
import { useWording } from "@/i18n/wording";
import { AppText, type AppTextProps } from "./AppText";

type Props = Omit<AppTextProps, "children">;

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
		<AppText role="alert" tone="error" {...rest}>
			{message}
		</AppText>
	);
}

interface ProblemProps extends Props {
	code: ProblemCode | null | undefined;
	retryAfterSeconds?: number;
}

export function ProblemAlert({ code, retryAfterSeconds, ...rest }: ProblemProps): ReactNode {
	const { locale } = useWording();
	const message = code && problemMessage(code, locale, retryAfterSeconds);
	return <Alert size="body" message={message} {...rest} />;
}
