import { addCalendarDays, type CalendarDate, isSameSchedule, spanInDays } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Field } from "@/components/ui/Field";
import { DatePicker } from "@/device/pickers/DatePicker";
import type { PassForm } from "@/hooks/usePassForm";
import { localDate, useWording } from "@/i18n/wording";
import { pickEnd, pickStart } from "@/stores/draft/edits";
import { useAccount } from "@/stores/session/account";
import { useDay } from "@/stores/session/day";
import { useTheme } from "@/theme/context";
import { ErrorAnchor } from "./ErrorAnchor";
import { PickedValue } from "./PickedValue";
import { WeekdaysField } from "./WeekdaysField";

const NARROWEST_DATE = 150;

interface DateFieldProps {
	form: PassForm;
	field: "startDate" | "endDate";
	label: string;
	hint: string | false;
	earliest: CalendarDate;
}

function DateField({ form, field, label, hint, earliest }: DateFieldProps): ReactNode {
	const { t, locale, weekday } = useWording();
	const { theme, textScale } = useTheme();
	const { ref, error } = form.bind(field);
	const value = form.view[field];
	const valueText = weekday(value);

	return (
		<ErrorAnchor
			form={form}
			field={field}
			style={[styles.date, { flexBasis: NARROWEST_DATE * textScale }]}
		>
			<Field label={label} hint={hint} error={error}>
				{(aria) => (
					<DatePicker
						{...{ ...aria, ref, label, value, valueText, earliest, locale, theme }}
						doneLabel={t("common.done")}
						disabled={form.locked}
						onChange={(date) => form.edit(field === "startDate" ? pickStart(date) : pickEnd(date))}
					>
						<PickedValue text={valueText} />
					</DatePicker>
				)}
			</Field>
		</ErrorAnchor>
	);
}

export function DateFields({ form }: { form: PassForm }): ReactNode {
	const { t, time, weekday } = useWording();
	const { today, dayEndsAt, inLastHour } = useDay();
	const community = useAccount(({ me }) => me?.community.name);
	const { view } = form;
	const days = spanInDays(view);
	const { plan } = form.submission;
	const daysWait = plan?.pendingChange && !isSameSchedule(plan.pendingChange, plan.terms);

	return (
		<View style={styles.group}>
			<View style={styles.dates}>
				<DateField
					form={form}
					field="startDate"
					label={t("form.start")}
					hint={!view.multiDay && t("pass.oneEntry")}
					earliest={today}
				/>
				{view.multiDay && (
					<DateField
						form={form}
						field="endDate"
						label={t("form.end")}
						hint={days > 0 && !view.weekdays && t("form.days", { count: days })}
						earliest={view.startDate > today ? view.startDate : today}
					/>
				)}
			</View>
			{view.takesWeekdays && <WeekdaysField form={form} />}
			<Alert tone="pending" message={daysWait ? t("form.daysNeedApproval") : null} />
			{localDate(new Date().toISOString()) !== today && (
				<AppText tone="dim">{t("form.whoseDate", { community, date: weekday(today) })}</AppText>
			)}
			{inLastHour && view.startDate === today && view.endDate === today && (
				<View>
					<AppText tone="pending">{t("form.endsSoon", { when: time(dayEndsAt) })}</AppText>
					<Button
						look="link"
						label={t("form.useTomorrow")}
						disabled={form.locked}
						onPress={() => form.edit(pickStart(addCalendarDays(today, 1)))}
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
