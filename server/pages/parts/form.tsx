import { type ComponentChildren, createContext, type VNode } from "preact";
import { useContext, useId } from "preact/hooks";
import { type Typed, usePageContext, type PageContext } from "./page-context";

/** Set inside the one form that was just refused. */
const RefusedForm = createContext<PageContext | null>(null);

interface FormProps {
	action: string;
	submit: string;
	/** Tells a screen reader which of several like buttons this is. */
	about?: string;
	look?: "primary" | "button" | "link";
	hidden?: Typed;
	multipart?: boolean;
	children?: ComponentChildren;
}

export function Form(props: FormProps): VNode {
	const { action, submit, about, look = "primary", hidden = {}, multipart, children } = props;
	const ctx = usePageContext();
	return (
		<form
			method="post"
			action={action}
			enctype={multipart ? "multipart/form-data" : undefined}
			noValidate
		>
			{Object.entries(hidden).map(
				([name, value]) => value && <input type="hidden" name={name} value={value} />,
			)}
			<RefusedForm.Provider value={ctx.problem && ctx.path === action ? ctx : null}>
				{children}
			</RefusedForm.Provider>
			<button class={look} aria-label={about && `${submit}: ${about}`}>
				{submit}
			</button>
		</form>
	);
}

interface FieldProps {
	name: string;
	label: string;
	value?: string | undefined;
	hint?: string;
	type?: "text" | "email" | "password" | "tel" | "date";
	inputMode?: "numeric";
	autocomplete?: string;
	readOnly?: boolean;
	/** Makes it a list to choose from: each value with its label. */
	choices?: Record<string, string>;
	suggestions?: string[];
}

export function Field(props: FieldProps): VNode {
	const { label, value, hint, type = "text", choices, suggestions, ...attributes } = props;
	const id = `${props.name}-${useId()}`;
	const refused = useContext(RefusedForm);
	const errors = refused?.problem?.errors ?? [];
	const error = errors.find(({ field }) => field === props.name)?.message;
	const shown = refused && type !== "password" ? refused.typed[props.name] : value;
	const remark = error ?? hint;
	const control = {
		id,
		autocomplete: "off",
		...attributes,
		autofocus: errors[0]?.field === props.name,
		"aria-invalid": error ? true : undefined,
		"aria-describedby": remark && `${id}-remark`,
	};
	return (
		<div class="field">
			<label for={id}>{label}</label>
			{choices ? (
				<select {...control}>
					{Object.entries(choices).map(([choice, name]) => (
						<option value={choice} selected={choice === shown}>
							{name}
						</option>
					))}
				</select>
			) : (
				<input
					{...control}
					type={type as "text"}
					value={shown}
					list={suggestions && `${id}-list`}
				/>
			)}
			{suggestions && (
				<datalist id={`${id}-list`}>
					{suggestions.map((suggestion) => (
						<option value={suggestion} />
					))}
				</datalist>
			)}
			{remark && (
				<p id={`${id}-remark`} class={error ? "error" : "dim"}>
					{remark}
				</p>
			)}
		</div>
	);
}

export function Toggle({ name, label, on }: { name: string; label: string; on: boolean }): VNode {
	const refused = useContext(RefusedForm);
	const checked = refused ? name in refused.typed : on;
	return (
		<label class="toggle">
			<input type="checkbox" role="switch" name={name} checked={checked} />
			{label}
		</label>
	);
}

interface DisclosureProps {
	summary: string;
	/** The action of the form inside. It stays open when that form is refused. */
	action: string;
	children: ComponentChildren;
}

export function Disclosure({ summary, action, children }: DisclosureProps): VNode {
	const { problem, path } = usePageContext();
	return (
		<details open={problem && path === action}>
			<summary class="button">{summary}</summary>
			<div class="disclosed">{children}</div>
		</details>
	);
}

export function Search({
	label,
	children,
}: {
	label: string;
	children?: ComponentChildren;
}): VNode {
	return (
		<form class="search" role="search">
			<Field name="q" label={label} value={usePageContext().query.q} />
			{children}
			<button class="button">Search</button>
		</form>
	);
}
