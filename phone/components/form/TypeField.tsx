import { localPassTypeLabel, type PassType } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { ChoicePicker } from "@/device/pickers/ChoicePicker";
import type { FieldBinding } from "@/hooks/useFieldErrors";
import { useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";
import { useTheme } from "@/theme/context";
import { PickedValue } from "./PickedValue";

interface Props extends Partial<FieldBinding> {
	passType: PassType | undefined;
	disabled?: boolean;
	onChange(id: string): void;
}

export function TypeField({ passType, error, ...picker }: Props): ReactNode {
	const { t, locale } = useWording();
	const { theme } = useTheme();
	const passTypes = useAccount((account) => account.passTypes);
	const choices = passTypes.map(({ id, label }) => ({
		id,
		label: localPassTypeLabel(label, locale),
	}));
	const label = t("form.type");
	const valueText = choices.find(({ id }) => id === passType?.id)?.label ?? t("form.chooseType");

	return (
		<Field
			label={label}
			error={error}
			hint={passType?.requiresApproval && t("form.needsApproval")}
			hintTone="pending"
		>
			{(aria) => (
				<ChoicePicker
					{...{ ...picker, ...aria, label, valueText, theme, choices }}
					doneLabel={t("common.done")}
					value={passType?.id ?? null}
				>
					<PickedValue text={valueText}>
						<Icon name="expand-more" />
					</PickedValue>
				</ChoicePicker>
			)}
		</Field>
	);
}
