import type { ReactNode } from "react";
import { Confirmation } from "@/components/ui/Confirmation";
import { useWording } from "@/i18n/wording";
import { signOut } from "@/stores/session/sign-in";

export default function SignOut(): ReactNode {
	const { t } = useWording();
	return (
		<Confirmation
			title={t("settings.signOut")}
			question={t("signOut.question")}
			consequence={t("signOut.consequence")}
			confirmLabel={t("signOut.confirm")}
			keepLabel={t("signOut.keep")}
			onConfirm={() => signOut()}
		/>
	);
}
