import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { goBack } from "@/hooks/navigation";
import { useAction } from "@/hooks/useAction";
import { useAppState } from "@/stores/session/app-state";
import { TOUCH } from "@/theme/tokens";
import { Alert, ProblemAlert } from "./Alert";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { AppText } from "./AppText";

interface Props {
	title: string;
	question: string;
	consequence: string;
	confirmLabel: string;
	keepLabel: string;
	/** Given for what needs a connection. */
	offlineReason?: string;
	/** The work was begun elsewhere, or earlier. */
	busy?: boolean;
	onConfirm(): Promise<void>;
}

/** A screen that asks before something that cannot be undone. */
export function Confirmation(props: Props): ReactNode {
	const { problem, run, ...action } = useAction();
	const busy = action.busy || props.busy;
	const offlineReason = useAppState(({ online }) => (online ? undefined : props.offlineReason));

	return (
		<Screen title={props.title} back>
			<View style={styles.question}>
				<AppText size="action">{props.question}</AppText>
				<AppText size="body" tone="dim">
					{props.consequence}
				</AppText>
			</View>
			<ProblemAlert code={problem?.code} />
			<Alert tone="dim" message={offlineReason} />
			<View style={styles.choices}>
				<Button
					look="solid"
					label={props.confirmLabel}
					busy={busy}
					disabled={offlineReason !== undefined}
					onPress={() => run(props.onConfirm)}
				/>
				{/* What has been sent cannot be called back, so nothing offers to. */}
				<View style={styles.keepRoom}>
					{!busy && <Button label={props.keepLabel} onPress={goBack} style={styles.keep} />}
				</View>
			</View>
		</Screen>
	);
}

const styles = StyleSheet.create({
	question: { flexGrow: 1, gap: 12, paddingTop: 24 },
	choices: { gap: 12 },
	keepRoom: { minHeight: TOUCH },
	keep: { alignItems: "center" },
});
