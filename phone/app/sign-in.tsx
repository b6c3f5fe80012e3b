import { checkFields, signInSchema } from "@guest-pass/rules";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { EmailField, PasswordField } from "@/components/account/fields";
import { PrivacyLink } from "@/components/account/PrivacyLink";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { AppText } from "@/components/ui/AppText";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/i18n/wording";
import { signIn, useSignIn } from "@/stores/session/sign-in";

export default function SignIn(): ReactNode {
	const { t } = useWording();
	const { refusal, email } = useSignIn();
	const form = useAccountForm(
		{ email, password: "" },
		(typed) => checkFields(signInSchema, typed),
		signIn,
	);

	return (
		<Screen
			title="Guest Pass"
			footer={
				<Submit
					label={t("signIn.title")}
					{...form.button}
					refusal={form.button.refusal ?? refusal}
				/>
			}
		>
			<AppText size="body" tone="dim">
				{t("signIn.intro")}
			</AppText>
			<EmailField
				{...form.bind("email")}
				autoFocus
				enterKeyHint="next"
				onSubmitEditing={() => form.focus("password")}
			/>
			<PasswordField
				{...form.bind("password")}
				label={t("signIn.password")}
				autoComplete="current-password"
			/>
			<Button
				look="link"
				label={t("signIn.forgot")}
				onPress={() => {
					useSignIn.setState({ email: form.bind("email").value });
					router.navigate("/forgot-password");
				}}
			/>
			<PrivacyLink />
		</Screen>
	);
}
