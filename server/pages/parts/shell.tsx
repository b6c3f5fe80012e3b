import type { ComponentChildren, VNode } from "preact";
import { Document } from "./document";
import { usePageContext } from "./page-context";

const OFFICE_LINKS = {
	Approvals: "/office",
	Residents: "/office/residents",
	Passes: "/office/passes",
	"Gate log": "/office/log",
	Staff: "/office/staff",
	Deletions: "/office/deletions",
	Settings: "/office/settings",
	Gate: "/gate",
};
const GATE_LINKS = { "Check a code": "/gate", "Today's passes": "/gate/today" };

/** What `?done=` may report after a form, so that an address cannot put words on a page. */
const NOTICES = new Map([
	["saved", "Saved."],
	["mailed", "If that email belongs to a member of staff, a link is being mailed to it."],
	["resent", "Those invitations are being mailed again."],
	["cancelled", "The pass is cancelled."],
	["deactivated", "The account is deactivated."],
	["reactivated", "The account is reactivated."],
	["erased", "The account is closed and its data is erased."],
]);

type Section = keyof typeof OFFICE_LINKS | keyof typeof GATE_LINKS;

function Masthead({ section }: { section?: Section | undefined }): VNode {
	const { caller, path, request } = usePageContext();
	if (!caller) return <header class="masthead">Guest Pass</header>;
	const isOffice = caller.account.role === "office";
	const gateLinks = isOffice ? { ...GATE_LINKS, Office: "/office" } : GATE_LINKS;
	return (
		<header class="masthead">
			<span>{caller.community.name}</span>
			<form method="post" action="/office/sign-out">
				<span class="dim">{caller.account.displayName}</span>
				<button class="link">Sign out</button>
			</form>
			<nav aria-label="Sections">
				{Object.entries(path.startsWith("/gate") ? gateLinks : OFFICE_LINKS).map(([name, href]) => (
					<a href={href} aria-current={name === section ? "page" : undefined}>
						{name}
						{name === "Deletions" &&
							!!request.openDeletions &&
							` (${request.openDeletions} waiting)`}
					</a>
				))}
			</nav>
		</header>
	);
}

interface FrameProps {
	title: string;
	section?: Section;
	children?: ComponentChildren;
}

/** What every staff page has around its `main`. */
export function Frame({ title, section, children }: FrameProps): VNode {
	const head = (
		<>
			<link rel="stylesheet" href="/assets/gate.css" />
			<script type="module" src="/assets/dist/staff.js" />
		</>
	);
	return (
		<Document title={`${title} · Guest Pass`} head={head}>
			<Masthead section={section} />
			{children}
		</Document>
	);
}

interface ShellProps extends FrameProps {
	/** Where it differs from the title. */
	heading?: string;
	narrow?: boolean;
	/** Stands beside the heading. */
	actions?: ComponentChildren;
	notice?: string | undefined;
}

export function Shell({ heading, narrow, actions, notice, children, ...frame }: ShellProps): VNode {
	const { query, problem, typed } = usePageContext();
	const isBesideFields = problem?.errors?.every(({ field }) => field in typed);
	return (
		<Frame {...frame}>
			<main class={narrow ? "narrow" : undefined}>
				<div class="heading">
					<h1>{heading ?? frame.title}</h1>
					{actions && <div class="actions">{actions}</div>}
				</div>
				<p id="notice" class="notice" role="status">
					{notice ?? NOTICES.get(query.done ?? "")}
				</p>
				<p id="problem" class="notice error" role="alert">
					{!isBesideFields && problem?.detail}
				</p>
				{children}
			</main>
		</Frame>
	);
}
