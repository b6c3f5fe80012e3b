import type { CalendarDate, Locale, PALETTES } from "@guest-pass/rules";
import type { ReactNode, Ref } from "react";

export interface Focusable {
	focus(): void;
}

/** A picker opens from its children, which draw the current value. */
export interface PickerProps {
	ref?: Ref<Focusable>;
	label: string;
	/** The current value, as a screen reader should say it. */
	valueText: string;
	doneLabel: string;
	theme: keyof typeof PALETTES;
	disabled?: boolean;
	"aria-invalid"?: boolean;
	"aria-describedby"?: string;
	children: ReactNode;
}

export interface ChoicePickerProps extends PickerProps {
	/** Null while none of the choices is chosen. */
	value: string | null;
	choices: readonly { id: string; label: string }[];
	onChange(id: string): void;
}

export interface DatePickerProps extends PickerProps {
	value: CalendarDate;
	earliest: CalendarDate;
	locale: Locale;
	onChange(date: CalendarDate): void;
}
