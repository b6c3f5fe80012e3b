import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { openParty } from "@/components/party/PartyRow";
import { describePass } from "@/components/pass/PassRow";
import { AppText } from "@/components/ui/AppText";
import { Button, IconButton } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { openPass } from "@/hooks/navigation";
import { dotted, useWording, type Wording } from "@/i18n/wording";
import { dismissNotice } from "@/stores/passes/dismissals";
import type { Notice, NoticeKind } from "@/stores/passes/notices";
import { type Tone, useColors } from "@/theme/context";
import { MARGIN } from "@/theme/tokens";

/** A longer reason is read on the pass, so that it cannot push the passes off Home. */
const LONGEST_REASON = 60;

const TONES: Record<NoticeKind, Tone> = {
	denied: "error",
	cancelled_by_office: "error",
	change_denied: "error",
	text_failed: "error",
	unanswered: "pending",
	change_unanswered: "pending",
	approved: "ready",
	change_approved: "ready",
	arrived: "ready",
	used: "dim",
	unknown: "dim",
};

function shorten(reason: string): string {
	const letters = Array.from(reason.replace(/\s+/g, " "));
	return letters.slice(0, LONGEST_REASON).join("") + (letters.length > LONGEST_REASON ? "…" : "");
}

function explain({ kind, passes }: Notice, { t, moment }: Wording): string | null {
	const [{ lastEntryAt }] = passes;
	if (kind === "text_failed") return t("notice.share");
	if (kind === "arrived" && passes.length === 1 && lastEntryAt)
		return t("notice.entered", { when: moment(lastEntryAt) });
	if (kind !== "denied" && kind !== "change_denied") return null;

	const field = kind === "denied" ? "denyReason" : "changeDenyReason";
	const reason = passes[0][field];
	return reason && passes.every((pass) => pass[field] === reason) ? shorten(reason) : null;
}

function headlineOf({ kind, passes }: Notice, { t }: Wording): string {
	const count = passes.length;
	return count === 1
		? t(`notice.${kind}`, { name: passes[0].guestName })
		: t(`partyNotice.${kind}`, { count });
}

export function NoticeRow({ notice }: { notice: Notice }): ReactNode {
	const wording = useWording();
	const borderColor = useColors()[TONES[notice.kind]];
	const [pass, another] = notice.passes;
	const headline = headlineOf(notice, wording);
	const details = [
		dotted(pass.partyName, describePass(pass, wording)),
		explain(notice, wording),
	].filter((line) => line !== null);

	return (
		<View style={[styles.notice, { borderColor }]}>
			<Touchable
				aria-label={[headline, ...details].join(", ")}
				onPress={() => (another && pass.partyId ? openParty(pass.partyId) : openPass(pass.id))}
				style={styles.text}
			>
				<AppText size="body">{headline}</AppText>
				{details.map((line) => (
					<AppText key={line} tone="dim">
						{line}
					</AppText>
				))}
			</Touchable>
			<IconButton
				icon="close"
				label={wording.t("notice.dismiss", { notice: headline })}
				onPress={() => dismissNotice(notice.passes)}
			/>
		</View>
	);
}

interface FoldProps {
	notices: readonly Notice[];
	unfolded: boolean;
	onToggle(): void;
}

/** Stands under the notices that show, when there are several. */
export function NoticeFold({ notices, unfolded, onToggle }: FoldProps): ReactNode {
	const { t } = useWording();
	return (
		<View style={styles.fold}>
			<Button
				look="link"
				label={unfolded ? t("notice.fewer") : t("notice.more", { count: notices.length - 1 })}
				aria-expanded={unfolded}
				onPress={onToggle}
			/>
			<Button
				look="link"
				tone="dim"
				label={t("notice.dismissAll")}
				onPress={() => notices.forEach(({ passes }) => dismissNotice(passes))}
			/>
		</View>
	);
}

const styles = StyleSheet.create({
	notice: {
		flexDirection: "row",
		alignItems: "flex-start",
		marginHorizontal: MARGIN,
		marginVertical: 6,
		borderLeftWidth: 2,
		paddingLeft: 12,
	},
	text: { flex: 1 },
	fold: {
		flexDirection: "row",
		flexWrap: "wrap",
		justifyContent: "space-between",
		columnGap: 16,
		marginHorizontal: MARGIN,
	},
});
