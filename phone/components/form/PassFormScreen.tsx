import { localPassTypeLabel } from "@guest-pass/rules";
import { memo, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Alert } from "@/components/ui/Alert";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { Toggle } from "@/components/ui/Toggle";
import { type PassForm, usePassForm } from "@/hooks/usePassForm";
import { dotted, useWording } from "@/i18n/wording";
import type { FormSource } from "@/stores/draft/draft";
import { setFields } from "@/stores/draft/edits";
import { DateFields } from "./DateFields";
import { EarlierEdits } from "./EarlierEdits";
import { ErrorAnchor } from "./ErrorAnchor";
import { FormFooter } from "./FormFooter";
import { GuestLines } from "./GuestLines";
import { GuestLinks } from "./GuestLinks";
import { MobileField } from "./MobileField";
import { NameField } from "./NameField";
import { NoteField } from "./NoteField";
import { TypeField } from "./TypeField";

interface Props {
	form: PassForm;
}

/** The type, which a pass that exists keeps for good. */
function TypeLine({ form }: Props): ReactNode {
	const { locale } = useWording();
	const { passes, passType } = form.view;
	if (passes[0]) {
		return (
			<AppText size="body" tone="dim">
				{localPassTypeLabel(passes[0].passTypeLabel, locale)}
			</AppText>
		);
	}
	return (
		<ErrorAnchor form={form} field="passTypeId">
			<TypeField
				{...form.bind("passTypeId")}
				passType={passType}
				disabled={form.locked}
				onChange={(passTypeId) => form.edit(setFields({ passTypeId }))}
			/>
		</ErrorAnchor>
	);
}

function TextToggle({ form }: Props): ReactNode {
	const { t } = useWording();
	const { canText, list, textRequested } = form.view;
	if (!canText) return null;
	return (
		<Toggle
			label={t(list ? "form.textMany" : "form.text")}
			on={textRequested}
			disabled={form.locked}
			onChange={(on) => form.edit(setFields({ textRequested: on }))}
		/>
	);
}

function OneGuest({ form }: Props): ReactNode {
	const isNew = form.view.target.kind === "new";
	return (
		<>
			<NameField
				form={form}
				line={0}
				aside={isNew && <GuestLinks form={form} brief />}
				onReturn={form.send}
			/>
			<TypeLine form={form} />
			<DateFields form={form} />
			<View style={styles.group}>
				<MobileField form={form} line={0} />
				<TextToggle form={form} />
			</View>
			<NoteField form={form} />
		</>
	);
}

function WholeParty({ form }: Props): ReactNode {
	const { t } = useWording();
	return (
		<>
			<TypeLine form={form} />
			<DateFields form={form} />
			{form.view.list && (
				<View style={styles.group}>
					<GuestLines form={form} />
					<TextToggle form={form} />
				</View>
			)}
			<ErrorAnchor form={form} field="name">
				<TextField
					{...form.bind("name")}
					label={t("form.partyName")}
					autoCapitalize="sentences"
					editable={!form.locked}
					value={form.view.partyName}
					onChangeText={(partyName) => form.edit(setFields({ partyName }))}
				/>
			</ErrorAnchor>
			<NoteField form={form} />
		</>
	);
}

/** Added guests get the party's type, dates and note, so these are only told. */
function AddedGuests({ form }: Props): ReactNode {
	const { t, locale, datesInFull } = useWording();
	const { view } = form;
	const party = view.passes[0]!;
	const fixed = ["passTypeId", "startDate", "endDate"];
	return (
		<>
			<View>
				<AppText size="body">
					{dotted(
						view.partyName,
						localPassTypeLabel(party.passTypeLabel, locale),
						datesInFull(view),
					)}
				</AppText>
				{view.passType?.requiresApproval && (
					<AppText tone="pending">{t("form.needsApproval")}</AppText>
				)}
				{view.note !== "" && <AppText tone="dim">{t("pass.note", { note: view.note })}</AppText>}
				<Alert message={fixed.map((field) => form.bind(field).error).find(Boolean)} />
			</View>
			<GuestLines form={form} />
			{view.canText && (
				<AppText tone="dim">
					{t(view.textRequested ? "form.partyTexted" : "form.partyNotTexted")}
				</AppText>
			)}
		</>
	);
}

/** While the form is being sent, its fields lock, and otherwise stay as they were at the tap. */
function staysAsItIs({ form: before }: Props, { form }: Props): boolean {
	return form.sending && form.locked === before.locked;
}

const Fields = memo(function Fields({ form }: Props): ReactNode {
	const { target, list } = form.view;
	if (target.kind === "addGuests") return <AddedGuests form={form} />;
	const isParty = list || target.kind === "changeParty";
	return isParty ? <WholeParty form={form} /> : <OneGuest form={form} />;
}, staysAsItIs);

const Layout = memo(
	function Layout({
		form,
		title,
		isDraft,
	}: Props & { title: string; isDraft: boolean }): ReactNode {
		const { t } = useWording();
		const clear = isDraft && form.isEdited && (
			<Button look="corner" label={t("form.clear")} disabled={form.sending} onPress={form.clear} />
		);
		return (
			<Screen
				title={title}
				back
				action={clear}
				scrollRef={form.scrollRef}
				footer={<FormFooter form={form} isDraft={isDraft} />}
			>
				{form.resumed && <EarlierEdits disabled={form.sending} onDiscard={form.clear} />}
				<Fields form={form} />
			</Screen>
		);
	},
	(before, now) => before.form.sending && staysAsItIs(before, now),
);

/** The draft, or given a source, a form for that one purpose. */
export function PassFormScreen({
	title,
	source,
}: {
	title: string;
	source?: FormSource;
}): ReactNode {
	return <Layout form={usePassForm(source)} title={title} isDraft={!source} />;
}

const styles = StyleSheet.create({
	group: { gap: 8 },
});
