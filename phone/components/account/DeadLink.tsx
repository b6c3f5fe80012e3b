import type { LinkCheck } from "@guest-pass/rules";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { askForPasswordLink } from "@/api/accounts";
import { Alert, ProblemAlert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAction } from "@/hooks/useAction";
import { useWording } from "@/i18n/wording";
import { useSignIn } from "@/stores/session/sign-in";

function NewLinkOffer({ email, canMail }: LinkCheck): ReactNode {
	const { t } = useWording();
	const { busy, problem, run } = useAction();
	const [asked, setAsked] = useState(false);

	if (!canMail) return <AppText size="body">{t("forgot.noMail")}</AppText>;
	if (asked) return <Alert size="body" tone="text" message={t("forgot.sent", { email })} />;
	return (
		<>
			<Button
				label={t("setPassword.newLink")}
				busy={busy}
				onPress={() => run(() => askForPasswordLink(email).then(setAsked))}
			/>
			<ProblemAlert code={problem?.code} />
		</>
	);
}

/** A set-password link that no longer works, and the way on. */
export function DeadLink({ account }: { account: LinkCheck | null }): ReactNode {
	const { t } = useWording();
	const signedIn = useSignIn(({ phase }) => phase === "in");

	function leave(): void {
		if (!signedIn) useSignIn.setState({ email: account?.email ?? "" });
		router.dismissTo(signedIn ? "/" : "/sign-in");
	}
	const footer = (
		<Button look="solid" label={t(signedIn ? "tabs.passes" : "signIn.title")} onPress={leave} />
	);
	// Someone who was only invited has no password to sign in with.
	const canSignIn = signedIn || account?.hasPassword !== false;

	return (
		<Screen title={t("setPassword.title")} back footer={canSignIn && footer}>
			{account?.hasPassword ? (
				<>
					<Alert size="title" tone="text" message={t("setPassword.deadLink", { ...account })} />
					<NewLinkOffer {...account} />
				</>
			) : (
				<>
					<ProblemAlert size="title" tone="text" code="link_expired" />
					{account && <AppText tone="dim">{t("setPassword.account", { ...account })}</AppText>}
				</>
			)}
		</Screen>
	);
}
