import {
	type Checked,
	checkFields,
	type LinkCheck,
	PASSWORD_LENGTH,
	setPasswordSchema,
} from "@guest-pass/rules";
import { Link, Redirect } from "expo-router";
import { type ReactNode, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { toProblem } from "@/api/problem";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { AppText } from "@/components/ui/AppText";
import { useAccountForm } from "@/hooks/useAccountForm";
import { useWording } from "@/i18n/wording";
import { setPassword } from "@/stores/session/sign-in";
import { PasswordField } from "./fields";

type Choice = Parameters<typeof setPassword>[0];

function check(choice: Choice, confirmation: string): Checked<Choice> {
	const checked = checkFields(setPasswordSchema, choice);
	if (!checked.ok || confirmation === choice.password) return checked;
	return { ok: false, errors: [{ field: "confirmation", code: "password_mismatch" }] };
}

interface Props {
	token: string;
	account: LinkCheck | null;
	/** The link ran out while the form was open. */
	onDead(): Promise<void>;
}

export function PasswordForm({ token, account, onDead }: Props): ReactNode {
	const { t } = useWording();
	const [saved, setSaved] = useState(false);
	const form = useAccountForm(
		{ password: "", confirmation: "" },
		({ password, confirmation }) => check({ token, password }, confirmation),
		async (choice) => {
			try {
				await setPassword(choice);
				setSaved(true);
			} catch (error) {
				if (toProblem(error).code !== "link_expired") throw error;
				await onDead();
			}
		},
	);
	if (saved) return <Redirect href="/" />;

	return (
		<Screen
			title={t("setPassword.title")}
			back
			footer={<Submit label={t("setPassword.save")} {...form.button} />}
		>
			{account && (
				<AppText size="body" tone="dim">
					{t("setPassword.account", { ...account })}
				</AppText>
			)}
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
