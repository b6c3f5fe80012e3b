import type { PassType } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import { Field } from "@/components/ui/Field";
import { Icon } from "@/components/ui/Icon";
import { ChoicePicker } from "@/device/pickers/ChoicePicker";
import { useTheme } from "@/theme/context";
import type { FieldBinding } from "@/hooks/useFieldErrors";
import { useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";
import { editDraft } from "@/stores/draft/draft";
import { PickedValue } from "./PickedValue";

interface Props extends FieldBinding {
	passType: PassType | undefined;
}

export const TypeField = memo(function TypeField({ passType, ref, error }: Props): ReactNode {
	const { t } = useWording();
	const { theme } = useTheme();
	const passTypes = useAccount((account) => account.passTypes);
	const label = t("form.type");
	const valueText = passType?.label ?? t("form.chooseType");

	return (
		<Field
			label={label}
			error={error}
			hint={passType?.requiresApproval && t("form.needsApproval")}
			hintTone="pending"
		>
			{(aria) => (
				<ChoicePicker
					{...{ ref, label, valueText, theme, ...aria }}
					doneLabel={t("common.done")}
					choices={passTypes}
					value={passType?.id ?? null}
					onChange={(passTypeId) => editDraft({ passTypeId })}
				>
					<PickedValue text={valueText}>
						<Icon name="expand-more" />
					</PickedValue>
				</ChoicePicker>
			)}
		</Field>
	);
});
