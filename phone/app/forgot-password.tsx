import { checkFields, forgotPasswordSchema } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { askForPasswordLink } from "@/api/accounts";
import { EmailField } from "@/components/account/fields";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { AppText } from "@/components/ui/AppText";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/i18n/wording";
import { useSignIn } from "@/stores/session/sign-in";

export default function ForgotPassword(): ReactNode {
	const { t } = useWording();
	const [answer, setAnswer] = useState<string | null>(null);
	const form = useAccountForm(
		{ email: useSignIn().email },
		(typed) => checkFields(forgotPasswordSchema, typed),
		async ({ email }) => {
			const canMail = await askForPasswordLink(email);
			setAnswer(canMail ? t("forgot.sent", { email }) : t("forgot.noMail"));
		},
	);

	if (answer) {
		const leave = (
			<Button
				look="solid"
				label={t("forgot.backToSignIn")}
				onPress={() => router.dismissTo("/sign-in")}
			/>
		);
		return (
			<Screen title={t("signIn.forgot")} back footer={leave}>
				<Alert size="title" tone="text" message={answer} />
			</Screen>
		);
	}
	return (
		<Screen
			title={t("signIn.forgot")}
			back
			footer={<Submit label={t("forgot.send")} {...form.button} />}
		>
			<AppText size="body" tone="dim">
				{t("forgot.intro")}
			</AppText>
			<EmailField {...form.bind("email")} autoFocus enterKeyHint="send" />
		</Screen>
	);
}
