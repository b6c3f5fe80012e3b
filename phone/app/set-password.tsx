import { type Checked, checkFields, PASSWORD_LENGTH, setPasswordSchema } from "@guest-pass/rules";
import { Link, Redirect, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { PasswordField } from "@/components/account/fields";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { AppText } from "@/components/ui/AppText";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/i18n/wording";
import { setPassword } from "@/stores/session/sign-in";

type Choice = Parameters<typeof setPassword>[0];

function check(choice: Choice, confirmation: string): Checked<Choice> {
	const checked = checkFields(setPasswordSchema, choice);
	if (!checked.ok || confirmation === choice.password) return checked;
	return { ok: false, errors: [{ field: "confirmation", code: "password_mismatch" }] };
}

export default function SetPassword(): ReactNode {
	const { t } = useWording();
	const token = String(useLocalSearchParams().token ?? "");
	const [saved, setSaved] = useState(false);
	const form = useAccountForm(
		{ password: "", confirmation: "" },
		({ password, confirmation }) => check({ token, password }, confirmation),
		(choice) => setPassword(choice).then(() => setSaved(true)),
	);
	if (saved) return <Redirect href="/" />;

	return (
		<Screen
			title={t("setPassword.title")}
			back
			footer={
				<Submit
					label={t("setPassword.save")}
					refusal={token ? form.refusal : "link_expired"}
					busy={form.busy}
					onPress={form.submit}
				/>
			}
		>
			<PasswordField
				{...form.bind("password")}
				label={t("setPassword.password")}
				hint={t("setPassword.hint", PASSWORD_LENGTH)}
				autoComplete="new-password"
				autoFocus
				enterKeyHint="next"
				onSubmitEditing={() => form.focus("confirmation")}
			/>
			<PasswordField
				{...form.bind("confirmation")}
				label={t("setPassword.confirmation")}
				autoComplete="new-password"
			/>
			{Platform.OS === "web" && (
				<Link
					href={`guestpass://set-password?token=${encodeURIComponent(token)}`}
					style={styles.link}
				>
					<AppText size="body" style={styles.underlined}>
						{t("setPassword.openApp")}
					</AppText>
				</Link>
			)}
		</Screen>
	);
}

const styles = StyleSheet.create({
	link: { paddingVertical: 13 },
	underlined: { textDecorationLine: "underline" },
});
