import type { VNode } from "preact";
import { usePageContext } from "../parts/page-context";
import { Frame } from "../parts/shell";
import { OutcomeTemplates } from "./outcomes";
import { Panel } from "./panel";

interface DeskProps {
	panel?: VNode;
	list?: VNode;
	/** Today's list, unseen, so that the script has it from the start. */
	savedList?: VNode;
}

// The field has a form to itself, so a scanner's Enter can only ever look something up.
function LookUp(): VNode {
	return (
		<form class="search" action="/gate">
			<div class="field">
				<label for="code">Code or name</label>
				<input
					id="code"
					name="code"
					placeholder=" "
					autocomplete="off"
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
	);
}

/** Every page of the gate. The script moves between them by swapping #verdict and #passes. */
export function Desk({ panel, list, savedList }: DeskProps): VNode {
	const section = usePageContext().path === "/gate/today" ? "Today's passes" : "Check a code";
	return (
		<Frame title="Gate" section={section}>
			<main class="desk">
				<h1 class="unseen">Gate</h1>
				<LookUp />
				<p id="problem" class="notice error" role="alert" />
				<p id="sign-in" class="notice error" hidden>
					Your shift has ended. <a href="/office/sign-in?next=%2Fgate">Sign in</a>
				</p>
				<div id="outcomes" aria-live="assertive" />
				<div id="verdict" aria-live="assertive">
					{panel}
				</div>
				<div id="passes">{list}</div>
				<template id="saved-list">{savedList}</template>
				<template id="checking">
					<Panel words="Checking…" />
				</template>
				<template id="unreachable">
					<Panel tone="pending" words="Not checked">
						<p class="lead">Couldn't reach the server. Try again.</p>
					</Panel>
				</template>
				<OutcomeTemplates />
			</main>
		</Frame>
	);
}
