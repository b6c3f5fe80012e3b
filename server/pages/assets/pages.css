/* The colours come from palette.css, which the server writes from the app's own palette. */
@font-face {
	font-family: "Public Sans";
	src: url("public-sans.ttf");
	font-display: swap;
}

* {
	box-sizing: border-box;
	margin: 0;
	font-weight: 400;
}
[hidden] {
	display: none !important;
}
html {
	--column: 56rem;
	--margin: max(min(1.75rem, 28px), calc((100vw - var(--column)) / 2));
	color-scheme: dark;
	background: var(--page);
	color: var(--text);
	font:
		1rem / 1.4 "Public Sans",
		system-ui,
		sans-serif;
	overflow-wrap: anywhere;
}
body {
	display: flex;
	flex-direction: column;
	min-height: 100dvh;
}
main {
	display: flex;
	flex-direction: column;
	align-items: flex-start;
	gap: 1.25rem;
	padding: 1rem var(--margin) 3rem;
}
main > :is(div, ul, dl, form, section, details) {
	width: 100%;
}
main > p {
	max-width: 40rem;
}
html:has(.narrow, .guest) {
	--column: 24rem;
}
h1 {
	font-size: 1.75rem;
	line-height: 1.2;
}
h2 {
	margin-top: 1.25rem;
	font-size: 1.25rem;
}
a {
	color: inherit;
}
ul {
	padding: 0;
	list-style: none;
}
:focus-visible {
	outline: 2px solid currentColor;
	outline-offset: 3px;
}
.lead {
	font-size: 1.25rem;
}
.dim,
.empty,
dt {
	color: var(--dim);
}
.ready {
	color: var(--ready);
}
.pending {
	color: var(--pending);
}
.error {
	color: var(--error);
}
.note {
	white-space: pre-line;
}
.unseen {
	position: absolute;
	clip-path: inset(50%);
}

/* Header */
header {
	padding: 1rem var(--margin) 0.25rem;
	background: linear-gradient(var(--headerTop), var(--page));
	font-size: 1.25rem;
}
.masthead,
.masthead form,
nav,
.heading {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	column-gap: 1.25rem;
}
.masthead,
.heading {
	justify-content: space-between;
}
.heading {
	row-gap: 1rem;
}
.masthead form,
nav {
	font-size: 1rem;
}
nav {
	width: 100%;
}
nav a {
	text-align: center;
	min-width: 44px;
	padding: 0.8125rem 0;
	color: var(--dim);
	text-decoration: none;
	text-underline-offset: 0.5em;
}
nav a:hover,
nav a[aria-current] {
	color: var(--text);
	text-decoration: underline;
}

/* Buttons */
.primary,
.button,
.link,
::file-selector-button {
	display: inline-flex;
	align-items: center;
	justify-content: center;
	min-height: 48px;
	padding: 0.25rem 1.25rem;
	border: 1px solid var(--text);
	border-radius: 0;
	background: none;
	color: var(--text);
	font: inherit;
	text-decoration: none;
	cursor: pointer;
}
.primary,
.button[aria-pressed="true"] {
	background: var(--text);
	color: var(--page);
}
.primary:focus-visible {
	outline-color: var(--text);
}
.link {
	padding: 0;
	border: 0;
	text-decoration: underline;
	text-underline-offset: 0.3em;
}
:is(.primary, .button, .link):is(:active, :disabled) {
	opacity: 0.6;
}
.narrow .primary {
	width: 100%;
	font-size: 1.25rem;
}
.actions {
	display: flex;
	flex-wrap: wrap;
	align-items: center;
	gap: 0.75rem 1rem;
}
.actions:has(details) {
	align-items: flex-start;
}
.actions:has(details) > .chip {
	margin-top: 0.625rem;
}
summary::-webkit-details-marker {
	display: none;
}
details[open] > summary {
	border-color: var(--dim);
	color: var(--dim);
}
.disclosed {
	display: grid;
	gap: 1rem;
	width: 20rem;
	max-width: 100%;
	padding-top: 1rem;
}
details {
	max-width: 100%;
}

/* Fields */
form:has(.field) {
	max-width: 32rem;
}
.field {
	margin-bottom: 1.25rem;
}
.field label {
	display: block;
	color: var(--dim);
}
.field :is(input, select) {
	width: 100%;
	min-height: 48px;
	padding: 0;
	border: 0;
	border-bottom: 1px solid currentColor;
	border-radius: 0;
	background: var(--page);
	color: inherit;
	font: inherit;
	font-size: 1.25rem;
}
.field :is(input, select):focus-visible {
	outline: 2px solid transparent;
	box-shadow: 0 2px 0 currentColor;
}
.field [aria-invalid] {
	border-color: var(--error) !important;
}
.field p {
	margin-top: 0.375rem;
}
.field [type="file"] {
	padding: 0.5rem 0 0.75rem;
	font-size: 1rem;
}
::file-selector-button {
	margin-right: 1rem;
}
form.search {
	display: flex;
	flex-wrap: wrap;
	align-items: flex-end;
	gap: 0.75rem 1rem;
	max-width: none;
}
.search .field {
	flex: 1 1 9rem;
	margin: 0;
}
.search .field:first-child {
	flex: 4 1 13rem;
}
.toggle {
	display: flex;
	align-items: center;
	gap: 1rem;
	min-height: 48px;
	cursor: pointer;
}
.toggle + button {
	margin-top: 0.75rem;
}
.toggle input {
	--dot: radial-gradient(
			circle,
			var(--page) 0.3rem,
			var(--text) 0.36rem 0.42rem,
			transparent 0.48rem
		)
		left / 1rem 1rem;
	flex: none;
	width: 2rem;
	height: 1.5rem;
	appearance: none;
	background:
		var(--dot),
		linear-gradient(var(--text), var(--text)) center / 90% 2px;
	background-repeat: no-repeat;
}
.toggle :checked {
	--dot: radial-gradient(circle, var(--text) 0.42rem, transparent 0.48rem) right / 1rem 1rem;
}
@media (forced-colors: active) {
	.toggle input {
		appearance: auto;
	}
}

/* Notices stay in the page while empty, so that screen readers announce what arrives in them. */
.notice {
	padding-left: 1rem;
	border-left: 2px solid currentColor;
}
.notice:empty {
	position: absolute;
	border: 0;
}
.hand-over p {
	margin-bottom: 1rem;
}

/* Lists */
.rows {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 1.75rem;
	padding-block: 0.5rem;
}
.rows:empty,
.rows:not(:empty) + .empty {
	display: none;
}
.rows > li {
	position: relative;
	display: flex;
	flex-wrap: wrap;
	align-items: flex-start;
	gap: 0.5rem 1rem;
}
.about {
	flex: 1 1 18rem;
}
.about:has(+ .actions > :is(.chip, .lead):only-child) {
	flex-basis: 11rem;
}
/* What a row's button reveals goes on a line below, so that no button moves. */
@supports selector(::details-content) {
	.rows .actions:has(details),
	.rows details {
		display: contents;
	}
	.rows details::details-content {
		flex-basis: 100%;
		min-width: 0;
	}
	.rows details:not([open])::details-content {
		display: none;
	}
	.rows .disclosed {
		width: 32rem;
		padding-top: 0.25rem;
	}
}
.name {
	font-size: 1.5rem;
	line-height: 1.3;
}
.name a {
	text-decoration: underline 1px var(--dim);
	text-underline-offset: 0.2em;
}
.name a::after {
	content: "";
	position: absolute;
	inset: 0;
}
.name a:active {
	opacity: 0.6;
}
.empty {
	font-size: 1.25rem;
}
.tally {
	display: flex;
	flex-wrap: wrap;
	gap: 1rem 1.75rem;
}
.tally dd {
	font-size: 2rem;
}
ul.error li + li {
	margin-top: 0.5rem;
}
.chip {
	display: inline-flex;
	align-items: center;
	gap: 0.375rem;
	padding: 0.125rem 0.75rem;
	border: 1px solid;
	border-radius: 1rem;
	font-size: 0.9375rem;
}
.icon {
	flex: none;
	width: 1em;
	height: 1em;
	fill: none;
	stroke: currentColor;
	stroke-width: 2.25;
}

/* Approvals, where nothing that arrives by itself may move a button */
html:has(#approvals) {
	scrollbar-gutter: stable;
}
main:has(#approvals) {
	padding-bottom: 7rem;
}
main:has(#approvals) #problem:not(:empty) {
	position: fixed;
	inset: auto 0 0;
	z-index: 1;
	max-width: none;
	padding: 0.75rem var(--margin);
	border-top: 2px solid;
	border-left: 0;
	background: var(--page);
}
#approvals:not(:has(> :not(.settled))) + .empty {
	display: block;
}
.decision {
	position: relative;
	display: flex;
	flex: 0 1 20rem;
	flex-wrap: wrap;
	align-content: flex-start;
	align-items: flex-start;
	align-self: stretch;
	gap: 0.375rem 1rem;
	min-width: 0;
}
.starts {
	flex-basis: 100%;
	min-height: 1.4em;
}
.outcome {
	position: absolute;
	inset: 0;
	overflow: auto;
	pointer-events: none;
}
details[open] + .outcome {
	max-height: calc(48px + 1.75rem);
}
[aria-busy] > .decision button {
	opacity: 0.6;
}
.settled > .about {
	color: var(--dim);
}
.settled > .decision :is(.starts, button, summary, .field p) {
	visibility: hidden;
}
.settled > .decision .outcome {
	pointer-events: auto;
}
.guests {
	flex-basis: 100%;
	min-width: 0;
}
.guests .rows {
	margin-top: 0.5rem;
	padding-left: 1rem;
	border-left: 1px solid var(--dim);
}
.guests .name {
	font-size: 1.25rem;
}
.change {
	width: 100%;
	max-width: 30rem;
	margin-block: 0.375rem;
	border-spacing: 0;
	table-layout: fixed;
}
.change :is(th, td) {
	padding: 0 0.75rem 0 0;
	text-align: start;
	vertical-align: top;
}

/* The guest's page */
.guest {
	align-items: center;
	gap: 0.75rem;
	padding-top: 1.5rem;
	text-align: center;
}
.qr {
	width: min(100%, 18rem);
	aspect-ratio: 1;
	margin-top: 0.5rem;
	forced-color-adjust: none;
}
.code {
	font-size: 2.75rem;
	line-height: 1.15;
	letter-spacing: 0.04em;
}

@media print {
	html {
		--margin: 0;
		color-scheme: light;
		font-size: 9pt;
	}
	body,
	main,
	.rows {
		display: block;
	}
	.masthead,
	.search,
	.heading .actions {
		display: none !important;
	}
	.rows > li {
		padding: 0.4rem 0;
		border-top: 1px solid var(--dim);
		break-inside: avoid;
	}
	.name {
		font-size: 1.25rem;
	}
	.name a {
		text-decoration: none;
	}
}
