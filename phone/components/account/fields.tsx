import { type ReactNode, useState } from "react";
import { IconButton } from "@/components/ui/Button";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";
import { useWording } from "@/i18n/wording";

export function EmailField(props: Omit<TextFieldProps, "label">): ReactNode {
	const { t } = useWording();
	return (
		<TextField
			label={t("signIn.email")}
			inputMode="email"
			autoCapitalize="none"
			autoComplete="username"
			{...props}
		/>
	);
}

export function PasswordField(props: TextFieldProps): ReactNode {
	const { t } = useWording();
	const [shown, setShown] = useState(false);
	const reveal = (
		<IconButton
			icon={shown ? "visibility-off" : "visibility"}
			label={t(shown ? "signIn.hide" : "signIn.show")}
			onPress={() => setShown(!shown)}
		/>
	);
	return (
		<TextField
			secureTextEntry={!shown}
			autoCapitalize="none"
			enterKeyHint="go"
			accessory={reveal}
			{...props}
		/>
	);
}
