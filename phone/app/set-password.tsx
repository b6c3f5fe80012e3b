import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { DeadLink } from "@/components/account/DeadLink";
import { PasswordForm } from "@/components/account/PasswordForm";
import { Screen } from "@/components/ui/Screen";
import { Loading } from "@/components/ui/Waiting";
import { useLinkCheck } from "@/hooks/useLinkCheck";
import { useWording } from "@/i18n/wording";

function OpenedLink({ token }: { token: string }): ReactNode {
	const { t } = useWording();
	const { link, markDead } = useLinkCheck(token);
	if (link?.usable) return <PasswordForm token={token} account={link.account} onDead={markDead} />;
	if (link) return <DeadLink account={link.account} />;
	return (
		<Screen title={t("setPassword.title")} back>
			<Loading />
		</Screen>
	);
}

export default function SetPassword(): ReactNode {
	const token = String(useLocalSearchParams().token ?? "");
	return <OpenedLink key={token} token={token} />;
}
