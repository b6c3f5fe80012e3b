import { checkFields, forgotPasswordSchema } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { EmailField } from "@/components/account/fields";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { AppText } from "@/components/ui/AppText";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/i18n/wording";
import { askForPasswordLink } from "@/stores/session/sign-in";

export default function ForgotPassword(): ReactNode {
	const { t } = useWording();
	const [sentTo, setSentTo] = useState<string | null>(null);
	const form = useAccountForm(
		{ email: "" },
		(typed) => checkFields(forgotPasswordSchema, typed),
		(asked) => askForPasswordLink(asked).then(() => setSentTo(asked.email)),
	);

	if (sentTo) {
		const leave = (
			<Button
				look="solid"
				label={t("forgot.backToSignIn")}
				onPress={() => router.dismissTo("/sign-in")}
			/>
		);
		return (
			<Screen title={t("signIn.forgot")} back footer={leave}>
				<Alert size="title" tone="text" message={t("forgot.sent", { email: sentTo })} />
			</Screen>
		);
	}
	return (
		<Screen
			title={t("signIn.forgot")}
			back
			footer={
				<Submit
					label={t("forgot.send")}
					refusal={form.refusal}
					busy={form.busy}
					onPress={form.submit}
				/>
			}
		>
			<AppText size="body" tone="dim">
				{t("forgot.intro")}
			</AppText>
			<EmailField {...form.bind("email")} autoFocus enterKeyHint="send" />
		</Screen>
	);
}
