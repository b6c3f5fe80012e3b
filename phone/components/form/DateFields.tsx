import { addCalendarDays, type CalendarDate, spanInDays } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { AppText } from "@/components/ui/AppText";
import { DatePicker } from "@/device/pickers/DatePicker";
import { useTheme } from "@/theme/context";
import type { FieldBinding } from "@/hooks/useFieldErrors";
import type { PassForm } from "@/hooks/usePassForm";
import { localDate, useWording } from "@/i18n/wording";
import { useDay } from "@/stores/session/day";
import { editDraft, moveStart } from "@/stores/draft/draft";
import { PickedValue } from "./PickedValue";

const NARROWEST_DATE = 150;

interface DateFieldProps extends FieldBinding {
	label: string;
	hint?: string | false;
	value: CalendarDate;
	earliest: CalendarDate;
	onChange(date: CalendarDate): void;
}

const DateField = memo(function DateField({ hint, error, ...picker }: DateFieldProps): ReactNode {
	const { t, locale, weekday } = useWording();
	const { theme, textScale } = useTheme();
	const flexBasis = NARROWEST_DATE * textScale;
	const valueText = weekday(picker.value);

	return (
		<View style={[styles.date, { flexBasis }]}>
			<Field label={picker.label} hint={hint} error={error}>
				{(aria) => (
					<DatePicker
						{...{ ...picker, ...aria, valueText, locale, theme }}
						doneLabel={t("common.done")}
					>
						<PickedValue text={valueText} />
					</DatePicker>
				)}
			</Field>
		</View>
	);
});

function moveEnd(endDate: CalendarDate): void {
	editDraft({ endDate });
}

export function DateFields({
	form: { dates, passType, community, bind },
}: {
	form: PassForm;
}): ReactNode {
	const { t, time, weekday } = useWording();
	const { today, dayEndsAt, inLastHour } = useDay();
	const days = t("form.days", { count: spanInDays(dates) });
	const multiDay = passType?.multiDay ?? false;

	return (
		<View style={styles.group}>
			<View style={styles.dates}>
				<DateField
					{...bind("startDate")}
					label={t("form.start")}
					hint={!multiDay && days}
					value={dates.startDate}
					earliest={today}
					onChange={moveStart}
				/>
				{multiDay && (
					<DateField
						{...bind("endDate")}
						label={t("form.end")}
						hint={days}
						value={dates.endDate}
						earliest={dates.startDate}
						onChange={moveEnd}
					/>
				)}
			</View>
			{localDate(new Date().toISOString()) !== today && (
				<AppText tone="dim">
					{t("form.whoseDate", { community: community.name, date: weekday(today) })}
				</AppText>
			)}
			{inLastHour && dates.endDate === today && (
				<View>
					<AppText tone="pending">{t("form.endsSoon", { when: time(dayEndsAt) })}</AppText>
					<Button
						look="link"
						label={t("form.useTomorrow")}
						onPress={() => moveStart(addCalendarDays(today, 1))}
					/>
				</View>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	group: { gap: 8 },
	dates: { flexDirection: "row", flexWrap: "wrap", gap: 20 },
	date: { flexGrow: 1, flexShrink: 1 },
});
