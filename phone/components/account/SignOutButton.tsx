import { router, useNavigation } from "expo-router";
import type { ReactNode } from "react";
import { Button } from "@/components/ui/Button";
import { useAction } from "@/hooks/useAction";
import { useWording } from "@/i18n/wording";
import { isSafeToSignOut, signOut } from "@/stores/session/sign-in";

/** Signs out at once where nothing is lost by it, and otherwise asks first. */
export function SignOutButton(): ReactNode {
	const { t } = useWording();
	const navigation = useNavigation();
	const { busy, run } = useAction();

	async function leave(): Promise<void> {
		const safe = await isSafeToSignOut();
		if (!navigation.isFocused()) return;
		if (safe) await signOut();
		else router.navigate("/sign-out");
	}

	return <Button label={t("settings.signOut")} busy={busy} onPress={() => run(leave)} />;
}
