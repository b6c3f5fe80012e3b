import type { ReactNode } from "react";
import { View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { Toggle } from "@/components/ui/Toggle";
import { useWording } from "@/i18n/wording";
import { type MailSwitch, useAccount, useMailSwitch } from "@/stores/session/account";

function Switch({ name }: { name: MailSwitch }): ReactNode {
	const { t } = useWording();
	const [on, setOn] = useMailSwitch(name);
	return <Toggle label={t(`settings.${name}`)} on={on} onChange={setOn} />;
}

export function MailSwitches(): ReactNode {
	const { t } = useWording();
	if (!useAccount(({ me }) => me?.canMail)) return null;
	return (
		<View role="group" aria-label={t("settings.mail")}>
			<AppText tone="dim">{t("settings.mail")}</AppText>
			<Switch name="mailUpdates" />
			<Switch name="mailArrivals" />
		</View>
	);
}
