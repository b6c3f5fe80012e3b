import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { type Tone, useColors } from "@/theme/context";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";
import { AppText } from "./AppText";

const TEXT_SIZES = {
	solid: "action",
	plain: "action",
	outline: "body",
	link: "body",
	corner: "body",
} as const;

interface Props extends TouchableProps {
	label: string;
	look?: keyof typeof TEXT_SIZES;
	tone?: Tone;
	busy?: boolean;
}

export function Button({
	label,
	look = "plain",
	tone = "text",
	busy,
	style,
	...rest
}: Props): ReactNode {
	const colors = useColors();
	const ink = look === "solid" ? "page" : tone;
	const boxed = look === "solid" || look === "outline";

	return (
		<Touchable
			aria-label={label}
			aria-busy={busy}
			{...rest}
			style={[
				styles[look],
				look === "solid" && { backgroundColor: colors[tone] },
				look === "outline" && { borderColor: colors[tone] },
				rest.disabled && styles.disabled,
				style,
			]}
		>
			<AppText
				size={TEXT_SIZES[look]}
				tone={ink}
				centred={boxed}
				style={[
					(look === "link" || look === "corner") && styles.underlined,
					busy && (boxed ? styles.unseen : styles.disabled),
				]}
			>
				{label}
			</AppText>
			{busy && boxed && (
				<ActivityIndicator aria-hidden color={colors[ink]} style={StyleSheet.absoluteFill} />
			)}
		</Touchable>
	);
}

interface IconButtonProps extends TouchableProps {
	icon: IconName;
	label: string;
}

export function IconButton({ icon, label, style, ...rest }: IconButtonProps): ReactNode {
	return (
		<Touchable aria-label={label} {...rest} style={[styles.icon, style]}>
			<Icon name={icon} />
		</Touchable>
	);
}

const styles = StyleSheet.create({
	solid: { minHeight: 56, paddingHorizontal: 12, paddingVertical: 8 },
	outline: { borderWidth: 1, paddingHorizontal: 12, paddingVertical: 6 },
	plain: { paddingVertical: 9 },
	link: {},
	corner: { alignItems: "flex-end" },
	icon: { alignItems: "flex-end" },
	underlined: { textDecorationLine: "underline" },
	disabled: { opacity: 0.4 },
	unseen: { opacity: 0 },
});
