import { type ReactNode, useId } from "react";
import { StyleSheet, View } from "react-native";
import { type Tone, useColors } from "@/theme/context";
import { Alert } from "./Alert";
import { AppText } from "./AppText";

export interface FieldProps {
	label: string;
	/** For a field whose placeholder says the same. */
	labelUnseen?: boolean;
	/** Stands at the far end of the label's line. */
	aside?: ReactNode;
	hint?: string | false | null;
	hintTone?: Tone;
	error?: string;
}

interface Props extends FieldProps {
	focused?: boolean;
	/** Draws the control, given the attributes that tie it to its hint or error. */
	children(aria: { "aria-invalid": boolean; "aria-describedby": string | undefined }): ReactNode;
}

/** A label, an underlined control, and under it the error or else the hint. */
export function Field(props: Props): ReactNode {
	const { label, labelUnseen, aside, hint, hintTone = "dim", error, focused, children } = props;
	const line = useColors()[error ? "error" : "text"];
	const noteId = useId();

	return (
		<View>
			{!labelUnseen && (
				<View style={styles.labelLine}>
					<AppText aria-hidden tone="dim">
						{label}
					</AppText>
					{aside}
				</View>
			)}
			<View style={[focused ? styles.thickLine : styles.line, { borderColor: line }]}>
				{children({
					"aria-invalid": !!error,
					"aria-describedby": error || hint ? noteId : undefined,
				})}
			</View>
			<Alert id={noteId} message={error} style={styles.note} />
			{!error && !!hint && (
				<AppText id={noteId} tone={hintTone} style={styles.note}>
					{hint}
				</AppText>
			)}
		</View>
	);
}

const styles = StyleSheet.create({
	labelLine: {
		flexDirection: "row",
		flexWrap: "wrap",
		alignItems: "flex-end",
		justifyContent: "space-between",
		columnGap: 12,
	},
	line: { borderBottomWidth: 1, marginBottom: 1 },
	thickLine: { borderBottomWidth: 2 },
	note: { marginTop: 5 },
});
