import { PALETTES } from "@guest-pass/rules";
import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { type ReactNode, useState } from "react";
import { Platform } from "react-native";
import { Opener } from "./Opener";
import type { DatePickerProps } from "./props";
import { Sheet } from "./Sheet";

export function DatePicker(props: DatePickerProps): ReactNode {
	const { value, earliest, locale, theme, onChange } = props;
	const [open, setOpen] = useState(false);

	// The picker draws the phone's calendar, so a day goes in and comes out by its local name.
	// Noon exists on every day, whatever daylight saving does.
	const calendar = {
		value: new Date(`${value}T12:00:00`),
		minimumDate: new Date(`${earliest}T00:00:00`),
		onValueChange: (_event: unknown, picked: Date) => onChange(format(picked, "yyyy-MM-dd")),
	};
	const show = (): void =>
		Platform.OS === "android" ? DateTimePickerAndroid.open(calendar) : setOpen(true);

	return (
		<>
			<Opener {...props} onOpen={show} />
			{open && (
				<Sheet {...props} onClose={() => setOpen(false)}>
					<DateTimePicker
						{...calendar}
						display="inline"
						locale={locale}
						themeVariant={theme}
						accentColor={PALETTES[theme].text}
					/>
				</Sheet>
			)}
		</>
	);
}
