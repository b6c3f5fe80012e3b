// Random runs of all that a resident can do, through the real stores to the real server. Three
// rules must hold: a pass is exactly what the form showed, one intent makes one pass and one text,
// and nothing of one guest reaches another.
import { addCalendarDays, readMobile } from "@guest-pass/rules";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import * as fc from "fast-check";
import { fetchHomeList } from "@/api/passes";
import { followUp } from "@/stores/actions/follow-up";
import { allActions } from "@/stores/actions/record";
import { type FormSource, keepOpen, storeFor } from "@/stores/draft/draft";
import * as edits from "@/stores/draft/edits";
import type { FormStore } from "@/stores/draft/form";
import { isFor, madePassOf, separated } from "@/stores/draft/landed";
import { editForm, sendForm } from "@/stores/draft/sending";
import {
	formForChange,
	formForGuest,
	formForSameDates,
	formForSameGuest,
} from "@/stores/draft/sources";
import { submissionOf } from "@/stores/draft/submission";
import { savedGuest, viewOf } from "@/stores/draft/view";
import { guestDeletion } from "@/stores/guests/deletion";
import { editGuest, refreshGuests, useGuestStore } from "@/stores/guests/guests";
import { sendAgain } from "@/stores/guests/send-again";
import { keepHomeList, usePassStore } from "@/stores/passes/passes";
import { refreshAccount } from "@/stores/session/account";
import { resume, signIn } from "@/stores/session/sign-in";
import "@/stores/sync/saved-stores";
import { closeApp } from "./support/app";
import { network } from "./support/network";
import { phone } from "./support/phone";
import { makePastGuest, resident, TODAY, upcoming, world } from "./support/world";

// Each number and note names its owner, so that a leak shows in the pass itself.
const PEOPLE = ["Sam", "Samantha", "Gil Amari", "Hana Sato"];
const mobileOf = (name: string, which: number) => `+141555501${PEOPLE.indexOf(name)}${which}`;
const noteOf = (name: string, which: number) => `${name}: ${which}`;

type Fate = "answered" | "reply lost" | "request lost";

/** One sitting at a form, from its first word until the resident learns that it was sent. */
interface Intent {
	passes: any[];
	/** The app has been able to ask the server about every try. */
	known: boolean;
	typed: { mobile: boolean; note: boolean };
}
const newIntent = (): Intent => ({
	passes: [],
	known: false,
	typed: { mobile: false, note: false },
});

class Resident {
	form: { store: FormStore; intent: Intent; isDraft: boolean; close(): void } | null = null;
	draftIntent = newIntent();
	lastSource: FormSource | undefined;
	/** The latest sitting at each other form, which going back does not end. */
	leftIntents = new Map<string, Intent>();
	/** The passes that Send again made unseen, by guest. */
	unseen = new Map<string, string>();
	/** How many texts each pass may cause, and every code that it has had. */
	texts = new Map<string, { allowed: number; codes: Set<string> }>();

	get view() {
		return viewOf(this.form!.store.getState());
	}
	get name() {
		return this.view.guests[0]!.guestName;
	}
	edit(edit: edits.Edit) {
		editForm(this.form!.store, edit);
	}
	open(source?: FormSource) {
		const { store, resumed } = storeFor(source);
		let intent = this.draftIntent;
		if (source) {
			intent = resumed ? this.leftIntents.get(source.key)! : newIntent();
			if (!store.getState().id) intent.passes = [];
			this.leftIntents.set(source.key, intent);
			this.lastSource = source;
		}
		seen.resumed += Number(resumed);
		this.form = { store, intent, isDraft: !source, close: keepOpen(store, source) };
	}
	back() {
		this.form?.close();
		this.form = null;
	}
	/** They delete what they typed for the last guest, but overlook what a lost reply has left there. */
	turnTo(name: string) {
		const { typed, passes } = this.form!.intent;
		if (name === this.name) return;
		const { guests, note } = this.view;
		const [made] = passes;
		if (typed.mobile && guests[0]!.guestMobile !== made?.guestMobile)
			this.edit(edits.typeMobile(0, ""));
		if (typed.note && note !== made?.note) this.edit(edits.typeNote(""));
	}
}

const seen = {
	made: 0,
	changed: 0,
	editedAfterLoss: 0,
	asked: 0,
	resumed: 0,
	sentAgain: 0,
	repeatedAgain: 0,
	texts: 0,
};

const nth = <Item>(items: Item[], index: number) => items[index % items.length];
const guests = () => (useGuestStore.getState().guests ?? []).filter(({ id }) => savedGuest(id));
const knownPasses = (me: Resident) =>
	usePassStore
		.getState()
		.passes.filter(({ id, status }) => status === "ready" && ![...me.unseen.values()].includes(id));
const termsOf = ({
	guestName,
	guestMobile,
	passTypeId,
	startDate,
	endDate,
	textRequested,
	note,
}: any) => ({ guestName, guestMobile, passTypeId, startDate, endDate, textRequested, note });

async function sync() {
	const { passes } = await fetchHomeList(null, new AbortController().signal);
	await Promise.all([keepHomeList(passes), refreshAccount(), refreshGuests()]);
}

/** Runs a tap whose first write meets `fate`, and gives the passes that it made and changed. */
async function observe<Result>(me: Resident, fate: Fate, tap: () => Promise<Result>) {
	const before = new Map((await upcoming()).map((pass) => [pass.id, pass]));
	const write = /^(POST|PATCH) \/passes|send-again$/;
	if (fate === "reply lost") network.loseReply(write);
	if (fate === "request lost") network.once(write, () => Promise.reject(new TypeError("Reset")));
	const outcome = await tap();
	network.restore();

	const after = await upcoming();
	const differs = (pass: any) =>
		JSON.stringify(termsOf(pass)) !== JSON.stringify(termsOf(before.get(pass.id) ?? {}));
	const touched = after.filter(differs);
	for (const pass of touched) {
		if (pass.guestMobile)
			expect(pass.guestMobile.slice(0, -1)).toBe(mobileOf(pass.guestName, 0).slice(0, -1));
		if (pass.note) expect(pass.note.split(":")[0]).toBe(pass.guestName);

		const old = before.get(pass.id);
		const texts = me.texts.get(pass.id) ?? { allowed: 0, codes: new Set() };
		const isNews = ["guestMobile", "textRequested", "startDate", "endDate"].some(
			(field) => pass[field] !== old?.[field],
		);
		me.texts.set(pass.id, {
			allowed: texts.allowed + Number(isNews && (pass.textRequested || !!old)),
			codes: texts.codes.add(pass.code),
		});
	}
	return { outcome, after, touched, made: touched.filter(({ id }) => !before.has(id)) };
}

async function send(me: Resident, fate: Fate) {
	const { store, isDraft } = me.form!;
	const earlier = madePassOf(store.getState());
	// Asked about someone else's pass, they want both guests to have one.
	if (earlier && !isFor(earlier, me.view.guests[0]!)) {
		me.edit(separated);
		me.form!.intent.passes = [];
		seen.asked++;
	}
	const { intent } = me.form!;
	const { view } = me;
	if (submissionOf(view).errors.length > 0) return;
	const shown = termsOf({
		...view,
		guestName: me.name,
		guestMobile: readMobile(view.guests[0]!.mobileText, "US"),
		note: view.note || null,
	});

	const { outcome, after, touched, made } = await observe(me, fate, () =>
		sendForm(store, ({ result }) => !!result),
	);
	expect(touched.map(termsOf)).toEqual(touched.length > 0 ? [shown] : []);
	if (view.target.kind === "change") expect(made).toEqual([]);
	intent.passes.push(...made);
	expect(intent.passes.length).toBeLessThanOrEqual(1);
	intent.known = false;
	seen.made += made.length;
	if (touched.length > made.length)
		seen[intent.passes.length > 0 ? "editedAfterLoss" : "changed"]++;

	if (fate === "answered") expect(outcome?.problem).toBeUndefined();
	if (!outcome?.result) return;
	expect(termsOf(after.find(({ id }) => id === outcome.result.passId))).toEqual(shown);
	if (isDraft) me.draftIntent = newIntent();
	me.back();
	await sync();
}

async function tapSendAgain(me: Resident, index: number, fate: Fate) {
	const guest = nth(guests(), index)!;
	// The row can be out of date here. The number must still be the row's, and the rest is as saved.
	const saved = (await resident.get("/guests")).find(({ id }: any) => id === guest.id);
	const { outcome, made } = await observe(me, fate, () =>
		sendAgain(guest, ({ result }) => !!result),
	);
	if (me.unseen.has(guest.id)) {
		expect(made).toEqual([]);
		seen.repeatedAgain++;
	} else if (outcome?.result) expect(made).toHaveLength(1);
	for (const pass of made) {
		const { name: guestName, mobile: guestMobile } = guest;
		const { lastPassTypeId: passTypeId, note } = saved;
		expect(pass).toMatchObject({
			guestId: guest.id,
			guestName,
			guestMobile,
			passTypeId,
			note,
			endDate: TODAY,
		});
		me.unseen.set(guest.id, pass.id);
		seen.sentAgain++;
	}
	if (outcome?.result) me.unseen.delete(guest.id);
}

function openBlank(me: Resident) {
	me.open();
	const { passes, known } = me.draftIntent;
	const stillShown = passes.some((pass) => isFor(pass, me.view.guests[0]!));
	if (known) expect(stillShown).toBe(false);
	if (!me.form!.store.getState().id) me.draftIntent.passes = [];
}

function command<Args extends unknown[]>(
	name: string,
	args: { [Index in keyof Args]: fc.Arbitrary<Args[Index]> },
	check: (me: Resident) => boolean,
	run: (me: Resident, ...args: Args) => unknown,
) {
	return fc.tuple<Args>(...args).map((values): fc.AsyncCommand<Resident, null> => ({
		check,
		run: async (me) => void (await run(me, ...values)),
		toString: () => `${name}(${values.join(", ")})`,
	}));
}

const index = fc.nat(11);
const which = fc.nat(2);
const fate = fc.constantFrom<Fate>("answered", "reply lost", "reply lost", "request lost");
const always = () => true;
const onHome = (me: Resident) => !me.form;
const hasGuests = (me: Resident) => onHome(me) && guests().length > 0;
const inForm = (me: Resident) => !!me.form;
const isNamed = (me: Resident) => inForm(me) && me.name !== "";
const isCorrecting = (me: Resident) =>
	me.view.target.kind === "change" && !me.form!.store.getState().madePassId;
const day = (days: number) => addCalendarDays(TODAY, days);

const SOURCES = { formForChange, formForSameDates, formForSameGuest };
const openingBlank = command("open blank", [], onHome, openBlank);
const sending = command("send", [fate], isNamed, send);
const sendingAgain = command("send again", [index, fate], hasGuests, tapSendAgain);
const COMMANDS = [
	...[openingBlank, openingBlank, sending, sending, sending, sendingAgain, sendingAgain],
	command("open guest", [index], hasGuests, (me, at) => {
		const guest = nth(guests(), at)!;
		me.open({ key: guest.id, start: formForGuest(guest) });
	}),
	command(
		"open from pass",
		[
			fc.constantFrom("formForChange", "formForChange", "formForSameDates", "formForSameGuest"),
			index,
		],
		(me) => onHome(me) && knownPasses(me).length > 0,
		(me, source, at) => {
			const pass = nth(knownPasses(me), at)!;
			me.open({ key: source + pass.id, start: SOURCES[source](pass) });
		},
	),
	command(
		"type name",
		[fc.constantFrom(...PEOPLE)],
		(me) => inForm(me) && !isCorrecting(me),
		(me, name) => {
			me.turnTo(name);
			me.edit(edits.typeName(0, name));
		},
	),
	command(
		"pick",
		[index],
		(me) => inForm(me) && !isCorrecting(me) && guests().length > 0,
		(me, at) => {
			const guest = nth(guests(), at)!;
			me.turnTo(guest.name);
			me.edit(edits.pickGuest(guest));
			me.form!.intent.typed.mobile = false;
		},
	),
	command("type mobile", [which], isNamed, (me, number) => {
		me.edit(edits.typeMobile(0, mobileOf(me.name, number)));
		me.form!.intent.typed.mobile = true;
	}),
	command("type note", [which], isNamed, (me, number) => {
		me.edit(edits.typeNote(noteOf(me.name, number)));
		me.form!.intent.typed.note = true;
	}),
	command("choose type", [fc.constantFrom("dayVisitor", "houseGuest")], inForm, (me, type) =>
		me.edit(edits.setFields({ passTypeId: world.types[type].id })),
	),
	command("pick start", [fc.nat(3)], inForm, (me, days) => me.edit(edits.pickStart(day(days)))),
	command(
		"pick end",
		[fc.nat(6)],
		(me) => inForm(me) && me.view.multiDay,
		(me, days) => me.edit(edits.pickEnd(day(days))),
	),
	command("back", [], inForm, (me) => me.back()),
	command(
		"go back and return",
		[],
		(me) => inForm(me) && !me.form!.isDraft && me.lastSource!.start.target.kind === "new",
		(me) => {
			me.back();
			me.open(me.lastSource);
		},
	),
	command("restart", [fc.boolean()], always, async (me, connects) => {
		me.back();
		await closeApp();
		await resume();
		if (connects) await sync();
	}),
	command("find out", [], always, async (me) => {
		await Promise.all(allActions().map(({ key }) => followUp(key)));
		await sync();
		me.draftIntent.known = true;
	}),
	command("edit guest", [index, which], hasGuests, (_, at, number) => {
		const { id, name } = nth(guests(), at)!;
		return editGuest(id, {
			mobile: number ? mobileOf(name, number) : null,
			note: noteOf(name, number),
		});
	}),
	command(
		"delete guest",
		[index, fc.constantFrom("undo", "wait", "go on")],
		hasGuests,
		async (_, at, then) => {
			const { id, name } = nth(guests(), at)!;
			await guestDeletion.start({ id, name });
			if (then === "undo") guestDeletion.undo(id);
			if (then === "wait") await guestDeletion.flush();
		},
	),
];

async function startAfresh() {
	await closeApp();
	await world.stop();
	phone.reset();
	await AsyncStorage.clear();
	await world.start();
	for (const name of ["Sam", "Gil Amari"])
		await makePastGuest(name, "houseGuest", { guestMobile: mobileOf(name, 0) });
	await resume();
	await signIn({ email: world.email, password: world.password });
	await sync();
}

async function checkTexts(me: Resident) {
	const passes = await waitFor(async () => {
		const all = await upcoming();
		expect(all.filter(({ textStatus }) => textStatus === "queued")).toEqual([]);
		return all;
	});
	const texts = await world.texts();
	for (const pass of passes) {
		const { allowed, codes } = me.texts.get(pass.id)!;
		const its = texts.filter(({ body }) => [...codes].some((code) => body.includes(code)));
		expect(its.length).toBeLessThanOrEqual(allowed);
		if (pass.textRequested) expect(its.map(({ to }) => to)).toContain(pass.guestMobile);
		seen.texts += its.length;
	}
}

test("no run of opening, picking, typing, going back, restarts and lost replies breaks a rule", async () => {
	await fc.assert(
		fc.asyncProperty(fc.commands(COMMANDS, { maxCommands: 400, size: "max" }), async (commands) => {
			await startAfresh();
			const me = new Resident();
			try {
				await fc.asyncModelRun(() => ({ model: me, real: null }), commands);
			} finally {
				me.back();
			}
			await checkTexts(me);
		}),
		{ seed: 14, numRuns: 10, endOnFailure: true },
	);
	// The runs must have been down every path that the rules are about.
	expect(Object.entries(seen).filter(([, times]) => times === 0)).toEqual([]);
});
