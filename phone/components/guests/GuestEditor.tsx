import { type Guest, isDoubtfulMobile } from "@guest-pass/rules";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { EarlierEdits } from "@/components/form/EarlierEdits";
import { TypeField } from "@/components/form/TypeField";
import { Alert } from "@/components/ui/Alert";
import { Screen } from "@/components/ui/Screen";
import { Submit } from "@/components/ui/Submit";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { useGuestEditor } from "@/hooks/useGuestEditor";
import { useWording } from "@/i18n/wording";
import { useAccount } from "@/stores/session/account";
import { useAppState } from "@/stores/session/app-state";

export function GuestEditor({ guest }: { guest: Guest }): ReactNode {
	const { t } = useWording();
	const online = useAppState((app) => app.online);
	const { me, passTypes } = useAccount();
	const editor = useGuestEditor(guest);
	const { typed, mobile, change, bind, duplicate, busy, refusal } = editor;
	const doubtful = mobile !== null && mobile !== guest.mobile && isDoubtfulMobile(mobile);

	const footer = (
		<>
			<Alert tone="dim" message={online ? null : t("guestEditor.offline")} />
			<Submit
				label={t("guestEditor.save")}
				refusal={refusal}
				busy={busy}
				disabled={!online}
				onPress={editor.save}
			/>
		</>
	);
	return (
		<Screen title={t("guestEditor.title")} back footer={footer}>
			{editor.resumed && <EarlierEdits disabled={busy} onDiscard={editor.discard} />}
			<TextField
				{...bind("name")}
				label={t("form.name")}
				autoCapitalize="words"
				autoComplete="off"
				editable={!busy}
				value={typed.name}
				onChangeText={(name) => change({ name })}
			/>
			<View style={styles.group}>
				<TextField
					{...bind("mobile")}
					label={t("form.mobile")}
					hint={doubtful && t("guestEditor.doubtfulMobile")}
					hintTone="pending"
					inputMode="tel"
					autoComplete="off"
					editable={!busy}
					value={typed.mobile}
					onChangeText={(text) => change({ mobile: text })}
				/>
				{duplicate && (
					<View>
						<Alert
							tone="pending"
							message={t("guestEditor.sharedMobile", { name: duplicate.name })}
						/>
						<Toggle
							label={t("guestEditor.removeDuplicate")}
							disabled={busy}
							on={editor.removesDuplicate}
							onChange={editor.setRemovesDuplicate}
						/>
					</View>
				)}
				{me?.canText && typed.mobile.trim() !== "" && (
					<Toggle
						label={t("guestEditor.text")}
						disabled={busy}
						on={typed.lastTextRequested}
						onChange={(lastTextRequested) => change({ lastTextRequested })}
					/>
				)}
			</View>
			<TypeField
				{...bind("lastPassTypeId")}
				passType={passTypes.find(({ id }) => id === typed.lastPassTypeId)}
				onChange={(lastPassTypeId) => change({ lastPassTypeId })}
			/>
			<TextField
				{...bind("note")}
				label={t("guestEditor.note")}
				hint={t("guestEditor.noteHint")}
				multiline
				editable={!busy}
				value={typed.note}
				onChangeText={(note) => change({ note })}
			/>
		</Screen>
	);
}

const styles = StyleSheet.create({
	group: { gap: 8 },
});
