import { Picker } from "@react-native-picker/picker";
import type { ReactNode, Ref } from "react";
import type { ChoicePickerProps } from "./props";

export function ChoicePicker(props: ChoicePickerProps): ReactNode {
	const { ref, label, value, valueText, choices, onChange, children } = props;
	return (
		<div className="picked">
			<div aria-hidden>{children}</div>
			<div className="picker" style={{ fontSize: "1.25rem" }}>
				<Picker
					ref={ref as Ref<Picker<string>>}
					aria-label={label}
					enabled={!props.disabled}
					aria-invalid={props["aria-invalid"]}
					aria-describedby={props["aria-describedby"]}
					selectedValue={value ?? ""}
					onValueChange={(id) => id && onChange(id)}
				>
					{value === null && <Picker.Item value="" label={valueText} />}
					{choices.map((choice) => (
						<Picker.Item key={choice.id} value={choice.id} label={choice.label} />
					))}
				</Picker>
			</div>
		</div>
	);
}
