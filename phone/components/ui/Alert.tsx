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

export function ProblemAlert({
	code,
	...rest
}: Props & { code: ProblemCode | null | undefined }): ReactNode {
	const { locale } = useWording();
	return <Alert size="body" message={code && problemMessage(code, locale)} {...rest} />;
}
