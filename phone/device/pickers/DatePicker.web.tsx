import { isCalendarDate, PALETTES } from "@guest-pass/rules";
import { type ReactNode, type Ref, useState } from "react";
import { FONT_FAMILY } from "../typeface";
import type { DatePickerProps } from "./props";

export function DatePicker(props: DatePickerProps): ReactNode {
	const { ref, label, value, earliest, theme, onChange, children } = props;
	const { page, text } = PALETTES[theme];
	// A date that is half typed stays in the input, and out of the form.
	const [unfinished, setUnfinished] = useState<string | null>(null);

	return (
		<div className="picked">
			<div aria-hidden>{children}</div>
			<div className="picker" style={{ fontFamily: FONT_FAMILY, fontSize: "1.125rem" }}>
				<input
					ref={ref as Ref<HTMLInputElement>}
					type="date"
					disabled={props.disabled}
					aria-label={label}
					aria-invalid={props["aria-invalid"]}
					aria-describedby={props["aria-describedby"]}
					min={earliest}
					max="9999-12-31"
					value={unfinished ?? value}
					style={{ background: page, color: text }}
					onClick={({ currentTarget }) => currentTarget.showPicker?.()}
					onBlur={() => setUnfinished(null)}
					onChange={({ target }) => {
						const finished = isCalendarDate(target.value) && !target.value.startsWith("0");
						setUnfinished(finished ? null : target.value);
						if (finished) onChange(target.value);
					}}
				/>
			</div>
		</div>
	);
}
