import { type ComponentChildren, createContext, type VNode } from "preact";
import { useContext, useId } from "preact/hooks";
import { isEdited, originalOf, switchValue } from "../staff/edits";
import { type Typed, usePageContext, type PageContext } from "./page-context";

/** Set inside the one form that was just refused. */
const RefusedForm = createContext<PageContext | null>(null);
const EditingForm = createContext(false);

interface FormProps {
	action: string;
	submit: string;
	/** Tells a screen reader which of several like buttons this is. */
	about?: string;
	look?: "primary" | "button" | "link";
	hidden?: Typed;
	multipart?: boolean;
	/** For a form that shows stored values. Its action reads it with `readEdits`. */
	editing?: boolean;
	children?: ComponentChildren;
}

export function Form(props: FormProps): VNode {
	const {
		action,
		submit,
		about,
		look = "primary",
		hidden = {},
		multipart,
		editing = false,
	} = props;
	const ctx = usePageContext();
	return (
		<form
			method="post"
			action={action}
			enctype={multipart ? "multipart/form-data" : undefined}
			noValidate
		>
			{Object.entries(hidden).map(
				([name, value]) => value !== undefined && <input type="hidden" name={name} value={value} />,
			)}
			<RefusedForm.Provider value={ctx.problem && ctx.path === action ? ctx : null}>
				<EditingForm.Provider value={editing}>{props.children}</EditingForm.Provider>
			</RefusedForm.Provider>
			<button class={look} aria-label={about && `${submit}: ${about}`}>
				{submit}
			</button>
		</form>
	);
}

/** What a field shows: what was typed into it if its form was refused, or else the stored value. */
function useShownValue(name: string, stored: string | undefined): string | undefined {
	const refused = useContext(RefusedForm);
	const editing = useContext(EditingForm);
	return refused && (!editing || isEdited(refused.typed, name)) ? refused.typed[name] : stored;
}

function Original({ name, value = "" }: { name: string; value: string | undefined }): VNode | null {
	return useContext(EditingForm) ? (
		<input type="hidden" name={originalOf(name)} value={value} />
	) : null;
}

/** Each value with its label, or a heading with such a list. */
export interface Choices {
	[value: string]: string | Choices;
}

function Options({ choices, chosen }: { choices: Choices; chosen: string | undefined }): VNode {
	return (
		<>
			{Object.entries(choices).map(([key, entry]) =>
				typeof entry === "string" ? (
					<option value={key} selected={key === chosen}>
						{entry}
					</option>
				) : (
					<optgroup label={key}>
						<Options choices={entry} chosen={chosen} />
					</optgroup>
				),
			)}
		</>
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
	/** Makes it a list to choose from. */
	choices?: Choices;
}

export function Field(props: FieldProps): VNode {
	const { label, value, hint, type = "text", choices, ...attributes } = props;
	const id = `${props.name}-${useId()}`;
	const errors = useContext(RefusedForm)?.problem?.errors ?? [];
	const error = errors.find(({ field }) => field === props.name);
	const shown = useShownValue(props.name, value);
	const remark = error?.message ?? hint;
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
					<Options choices={choices} chosen={shown} />
				</select>
			) : (
				<input {...control} type={type as "text"} value={type === "password" ? undefined : shown} />
			)}
			<Original name={props.name} value={value} />
			{remark && (
				<p id={`${id}-remark`} class={error ? "error" : "dim"}>
					{remark}
					{error?.code === "changed_meanwhile" &&
						` They ${value ? `wrote “${value}”` : "cleared it"}.`}
				</p>
			)}
		</div>
	);
}

export function Toggle({ name, label, on }: { name: string; label: string; on: boolean }): VNode {
	const stored = switchValue(on);
	const checked = !!useShownValue(name, stored);
	return (
		<label class="toggle">
			<input type="checkbox" role="switch" name={name} checked={checked} />
			<Original name={name} value={stored} />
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
