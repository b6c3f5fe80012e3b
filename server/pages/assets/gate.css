.desk {
	flex: 1;
	align-items: stretch;
	gap: 1rem;
	padding: 0.25rem 0 0;
}
.desk > form.search {
	column-gap: 0.625rem;
	padding-inline: var(--margin);
}
.desk > .notice {
	margin-inline: var(--margin);
}
#sign-in {
	font-size: 1.25rem;
}
#code {
	font-size: clamp(1.25rem, 5vw, 1.75rem);
	letter-spacing: 0.04em;
}
.desk .search .field {
	flex-basis: 7rem;
}
.desk .search .button {
	padding-inline: clamp(0.5rem, 2.5vw, 1.25rem);
}
#viewfinder {
	width: 9rem;
	aspect-ratio: 4 / 3;
	object-fit: cover;
}
#verdict {
	display: grid;
	flex: 1;
}
#verdict:has(+ #passes:not(:empty)) {
	flex: none;
}
.desk > :is(#outcomes, #verdict, #passes):empty {
	position: absolute;
}
#passes section {
	display: grid;
	grid-template-columns: minmax(0, 1fr);
	gap: 0.75rem;
	padding: 0.5rem var(--margin) 3rem;
}
#passes h2 {
	margin: 0;
	font-size: 1.75rem;
}
@media (scripting: none) {
	.print {
		display: none;
	}
}

.panel {
	display: flex;
	flex-direction: column;
	align-items: flex-start;
	gap: 0.75rem;
	padding: 1.5rem var(--margin) 2rem;
}
.on-ready {
	--fill: var(--ready);
}
.on-pending {
	--fill: var(--pending);
}
.on-error {
	--fill: var(--error);
}
/* On a verdict's colour, all that was white turns to the page's black. */
.filled {
	--text: var(--page);
	--dim: var(--page);
	background: var(--fill);
	color: var(--text);
}
.filled .primary {
	color: var(--fill);
}
.panel h2 {
	display: flex;
	align-items: center;
	gap: 0.25em;
	margin: 0;
	font-size: clamp(2.5rem, 9vw, 5rem);
	line-height: 1.1;
}
.panel:not(.filled) h2,
#verdict:has(+ #passes:not(:empty)) h2 {
	font-size: clamp(1.75rem, 6vw, 2.75rem);
}
.who {
	font-size: clamp(1.75rem, 5vw, 2.75rem);
	line-height: 1.2;
}
.flag {
	padding: 0.5rem 1rem;
	background: var(--page);
	color: var(--pending);
	font-size: 1.25rem;
}
.panel dl {
	display: flex;
	flex-wrap: wrap;
	gap: 0.75rem 2.5rem;
}
.panel dd {
	font-size: clamp(1.25rem, 3vw, 1.5rem);
}
.panel .note {
	width: 100%;
}
.admission {
	display: grid;
	gap: 1.25rem;
	width: 100%;
	margin-top: auto;
	padding-top: 0.75rem;
}
.admission .primary {
	width: 100%;
	min-height: 4.5rem;
	font-size: 1.75rem;
}

/* Once the next code is being typed, the last car's verdict says nothing about the one in front. */
.desk:has(#code:not(:placeholder-shown)) .checked,
.desk:has(#code:not(:placeholder-shown)) #verdict .admission {
	visibility: hidden;
}
/* The script replaces a stale verdict. Without it, the verdict at least loses its colour. */
.checked {
	animation: go-stale 0s 50s forwards;
}
@keyframes go-stale {
	to {
		filter: grayscale(1);
	}
}

/* What became of earlier presses of Admit */
#outcomes {
	display: grid;
	gap: 0.25rem;
}
#outcomes .panel {
	flex-flow: row wrap;
	align-items: center;
	gap: 0.25rem 1rem;
	padding-block: 0.5rem;
}
#outcomes :is(h2, .who) {
	font-size: 1.25rem;
}
#outcomes .lead {
	flex: 1 1 12rem;
	font-size: 1rem;
}
#outcomes .admission {
	width: auto;
	margin: 0;
	padding: 0;
}
#outcomes .primary {
	min-height: 48px;
	font-size: 1rem;
}
#outcomes :is(dl, .flag, .next),
#verdict .seen,
[data-outcome="sending"] :is(.admission, .seen) {
	display: none;
}

@media print {
	.desk > :not(#passes),
	.print {
		display: none !important;
	}
}
