import { cleanName, problemMessage } from "@guest-pass/rules";
import type { VNode } from "preact";
import { type Context, todayIn } from "../../core/context";
import { parseFields } from "../../core/problem";
import { admit, markUsed } from "../../gate/admit";
import { type GateAnswer, gateAnswer, lookUpCode } from "../../gate/look-up";
import { addressText } from "../../http/api";
import { readStaffPass } from "../../passes/staff-view";
import { Frame } from "../parts/shell";
import type { PageContext } from "../parts/page-context";
import { refuse, type Site } from "../staff/site";
import { Panel, VerdictPanel } from "./verdict";

// The code field has a form to itself, so a scanner's Enter can only ever look a code up.
function Desk({ children }: { children: VNode }): VNode {
	return (
		<Frame title="Gate" section="Check a code">
			<main class="desk">
				<h1 class="unseen">Gate</h1>
				<form id="look-up" class="search" action="/gate">
					<div class="field">
						<label for="code">Pass code</label>
						<input
							id="code"
							name="code"
							placeholder=" "
							autocomplete="off"
							autocapitalize="characters"
							autocorrect="off"
							spellcheck={false}
							enterkeyhint="go"
							autofocus
						/>
					</div>
					<button class="button">Check</button>
					<button id="camera" class="button" type="button" aria-pressed="false" hidden>
						Camera
					</button>
					<video id="viewfinder" aria-hidden="true" muted playsInline hidden />
				</form>
				<p id="problem" class="notice error" role="alert" />
				<div id="verdict" aria-live="assertive">
					{children}
				</div>
				<template id="waiting">
					<Panel words="Checking…" />
				</template>
				<template id="unreachable">
					<Panel tone="pending" words="Not checked">
						<p class="lead">{problemMessage("unavailable", "en")}</p>
						<p>If it stays down, use the printed list of today's passes.</p>
					</Panel>
				</template>
			</main>
		</Frame>
	);
}

function SearchInstead(): VNode {
	return (
		<a class="button" href="/gate/today">
			Find a guest by name
		</a>
	);
}

export function gatePages(site: Site, context: Context): void {
	function verdictOf({ caller }: PageContext, answer: GateAnswer): VNode {
		return <VerdictPanel answer={answer} today={todayIn(caller.community, context.clock())} />;
	}

	async function check(ctx: PageContext): Promise<VNode> {
		const code = cleanName(ctx.query.code ?? "");
		if (!code) {
			return (
				<Panel words="Scan or type a code">
					<SearchInstead />
				</Panel>
			);
		}
		try {
			return verdictOf(ctx, await lookUpCode(context, ctx.caller, code));
		} catch (error) {
			const { status, detail } = refuse(ctx, error).problem!;
			const unknown = status === 404;
			return (
				<Panel
					tone={unknown ? "error" : "pending"}
					words={unknown ? "Unknown code" : "Not checked"}
				>
					<p class="lead">{unknown ? `No pass here has the code ${code}.` : detail}</p>
					<SearchInstead />
				</Panel>
			);
		}
	}

	async function viewPass(ctx: PageContext): Promise<VNode> {
		const pass = await readStaffPass(context, context.db.sql, ctx.caller.account, ctx.id);
		return <Desk>{verdictOf(ctx, gateAnswer(context, ctx.caller, pass))}</Desk>;
	}

	for (const path of ["/gate", "/gate/"]) {
		site.page(path, async (ctx) => <Desk>{await check(ctx)}</Desk>);
	}
	site.page("/gate/passes/:id", viewPass);
	site.form("/gate/passes/:id/admit", viewPass, async ({ caller, id, typed }) => {
		await admit(context, caller, id, parseFields(addressText.max(255).optional(), typed.key));
		return `/gate/passes/${id}?done=admit`;
	});
	site.form("/gate/passes/:id/use", viewPass, async ({ caller, id }) => {
		await markUsed(context, caller, id);
		return `/gate/passes/${id}?done=use`;
	});
}
