import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/Button";
import { TextField, type TextFieldProps } from "@/components/ui/TextField";

export function EmailField(props: Omit<TextFieldProps, "label">): ReactNode {
	const { t } = useTranslation();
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
	const { t } = useTranslation();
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
