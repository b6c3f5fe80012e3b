import {
	drawIn,
	formatDateRange,
	tidyWeekdays,
	type Weekday,
	weekdayName,
	WEEKDAYS,
} from "@guest-pass/rules";
import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import type { PassForm } from "@/hooks/usePassForm";
import { useWording } from "@/i18n/wording";
import { setFields } from "@/stores/draft/edits";
import { useColors } from "@/theme/context";
import { ErrorAnchor } from "./ErrorAnchor";

/** "Every day", which opens a toggle for each day of the week. */
export function WeekdaysField({ form }: { form: PassForm }): ReactNode {
	const { t, locale, today } = useWording();
	const { text, dim } = useColors();
	const { view, locked } = form;
	const [open, setOpen] = useState(view.weekdays !== null);
	if (!open && view.weekdays === null) {
		return (
			<Button
				look="link"
				label={t("form.everyDay")}
				disabled={locked}
				onPress={() => setOpen(true)}
			/>
		);
	}

	const chosen: readonly Weekday[] = view.weekdays ?? WEEKDAYS;
	const { error } = form.bind("weekdays");
	const schedule = view.weekdays && drawIn(view);
	function toggle(day: Weekday): void {
		const days = chosen.includes(day) ? chosen.filter((other) => other !== day) : [...chosen, day];
		form.edit(setFields({ weekdays: tidyWeekdays(days) }));
	}

	return (
		<ErrorAnchor form={form} field="weekdays" style={styles.field}>
			<View role="group" aria-label={t("form.weekdays")} style={styles.days}>
				{WEEKDAYS.map((day) => {
					const on = chosen.includes(day);
					return (
						<Touchable
							key={day}
							role="switch"
							aria-label={weekdayName(day, locale, true)}
							aria-checked={on}
							disabled={locked}
							onPress={() => toggle(day)}
							style={[
								styles.day,
								on ? { backgroundColor: text, borderColor: text } : { borderColor: dim },
							]}
						>
							<AppText tone={on ? "page" : "dim"} centred>
								{weekdayName(day, locale)}
							</AppText>
						</Touchable>
					);
				})}
			</View>
			<Alert message={error} />
			{!error && (
				<AppText tone="dim">
					{schedule ? formatDateRange(schedule, locale, today) : t("form.everyDay")}
				</AppText>
			)}
		</ErrorAnchor>
	);
}

const styles = StyleSheet.create({
	field: { gap: 5, paddingTop: 8 },
	days: { flexDirection: "row", flexWrap: "wrap", gap: 4 },
	// Five fit a phone's width, which puts the weekend on a line of its own.
	day: { minWidth: "18.7%", paddingHorizontal: 4, borderWidth: 1 },
});
