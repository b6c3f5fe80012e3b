import { router } from "expo-router";
import type { ReactNode } from "react";
import { PassRow, remarksOn } from "@/components/pass/PassRow";
import type { StatusChipProps } from "@/components/pass/StatusChip";
import { StatusRow } from "@/components/pass/StatusRow";
import { dotted, useWording, type Wording } from "@/i18n/wording";
import { type PartySummary, summariseParty } from "@/stores/passes/parties";
import { shownStatus } from "@/stores/passes/passes";
import type { Visit } from "@/stores/passes/schedule";

export function openParty(id: string): void {
	router.navigate({ pathname: "/party/[id]", params: { id } });
}

/** Its own name, or else "Abe Cole and 29 more". */
export function partyTitle({ name, guests }: PartySummary, { t }: Wording): string {
	const first = guests[0]!.guestName;
	const count = guests.length - 1;
	return name ?? (count > 0 ? t("partyList.unnamed", { name: first, count }) : first);
}

/** "30 guests · Sat, Mar 6 · 12 arrived". */
export function describeParty({ guests, dates, arrived }: PartySummary, wording: Wording): string {
	const { t } = wording;
	return dotted(
		t("partyList.guests", { count: guests.length }),
		dates.startDate === dates.endDate ? wording.weekday(dates.startDate) : wording.dates(dates),
		arrived > 0 && t("partyList.arrived", { count: arrived }),
	);
}

function chipsOf(
	{ guests, ready, pending }: PartySummary,
	{ t, today }: Wording,
): StatusChipProps[] {
	if (ready + pending === 0)
		return [...new Set(guests.map((pass) => shownStatus(pass, today)))].map((status) => ({
			status,
		}));
	if (pending === 0) return [{ status: "ready" }];
	if (ready === 0) return [{ status: "pending" }];
	return [
		{ status: "ready", label: t("partyList.ready", { count: ready }) },
		{ status: "pending", label: t("partyList.pending", { count: pending }) },
	];
}

function PartyRow({ id, passes }: Visit): ReactNode {
	const wording = useWording();
	const party = summariseParty(passes, wording.today);
	return (
		<StatusRow
			name={partyTitle(party, wording)}
			detail={describeParty(party, wording)}
			chips={chipsOf(party, wording)}
			remarks={remarksOn(passes, wording)}
			onPress={() => openParty(id)}
		/>
	);
}

export function VisitRow({ id, passes }: Visit): ReactNode {
	return id === passes[0].partyId ? (
		<PartyRow id={id} passes={passes} />
	) : (
		<PassRow pass={passes[0]} />
	);
}
