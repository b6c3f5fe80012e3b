import { checkFields, forgotPasswordSchema } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { EmailField } from "@/components/account/fields";
import { Alert } from "@/components/ui/Alert";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { Words } from "@/components/ui/Words";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/hooks/useWording";
import { askForPasswordLink } from "@/stores/sign-in";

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
			<Words size="body" tone="dim">
				{t("forgot.intro")}
			</Words>
			<EmailField {...form.bind("email")} autoFocus enterKeyHint="send" />
		</Screen>
	);
}
