import { formatCode, PALETTES } from "@guest-pass/rules";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { CODE_POINTS, textStyle } from "@/theme/tokens";
import { AppText } from "@/components/ui/AppText";
import { Alert } from "@/components/ui/Alert";
import { Touchable } from "@/components/ui/Touchable";
import { copyText } from "@/device/clipboard";
import { keepScreenBright } from "@/device/brightness";
import { useColors, useTheme } from "@/theme/context";
import { useWording } from "@/i18n/wording";
import { useAppState } from "@/stores/session/app-state";

// Eight characters always fit the smallest QR code, which is 21 modules wide.
const MODULES = 21;
const QUIET_MODULES = 4;
/** The width of four of the widest letters, in ems. */
const HALF_CODE_EMS = 4.3;

/** The panel's side: a whole number of points for each module, so that their edges are sharp. */
function usePanelSide(): number {
	const modules = MODULES + 2 * QUIET_MODULES;
	const { contentWidth } = useTheme();
	const room = Math.min(contentWidth, Math.max(useWindowDimensions().height * 0.4, 200), 290);
	return Math.floor(room / modules) * modules;
}

export function CodePanel({ code }: { code: string }): ReactNode {
	const { t } = useWording();
	const side = usePanelSide();
	const { contentWidth, textScale } = useTheme();
	// However large the text, the code breaks only at its space.
	const points = Math.min(CODE_POINTS, contentWidth / HALF_CODE_EMS / textScale);
	const inFront = useAppState((app) => app.inFront);
	const showing = useIsFocused() && inFront;
	useEffect(() => (showing ? keepScreenBright() : undefined), [showing]);
	const [copied, setCopied] = useState<string | null>(null);

	return (
		<View style={styles.code}>
			<View accessible role="img" aria-label={t("pass.qr")}>
				<QRCode
					value={code}
					size={side}
					quietZone={(side / MODULES) * QUIET_MODULES}
					color={PALETTES.light.text}
					backgroundColor={PALETTES.light.page}
				/>
			</View>
			<Touchable
				aria-label={t("pass.code", { spelled: [...code].join(" ") })}
				accessibilityHint={t("pass.copyCode")}
				onPress={async () => setCopied((await copyText(code)) ? code : null)}
			>
				<AppText centred style={[textStyle(points), styles.spaced]}>
					{formatCode(code)}
				</AppText>
			</Touchable>
			<Alert tone="dim" centred message={copied === code ? t("pass.codeCopied") : null} />
		</View>
	);
}

/** Holds the code's place, so that approval fills it in. */
export function AwaitedCodePanel(): ReactNode {
	const { t } = useWording();
	const side = usePanelSide();
	const { dim } = useColors();
	const width = useTheme().cramped ? "100%" : side;
	return (
		<View style={[styles.awaited, { width, minHeight: side, borderColor: dim }]}>
			<AppText size="title" centred>
				{t("pass.noCodeYet")}
			</AppText>
		</View>
	);
}

const styles = StyleSheet.create({
	code: { alignItems: "center", alignSelf: "stretch", gap: 8 },
	spaced: { letterSpacing: 2 },
	awaited: { justifyContent: "center", padding: 16, borderWidth: 1, borderStyle: "dashed" },
});
