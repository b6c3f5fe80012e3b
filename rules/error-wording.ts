import type { Locale } from "./locales";

// Each entry is [English, Spanish], so that neither can be left out.
type Wording = readonly [en: string, es: string];

const FIELD_WORDING = {
	required: ["Fill this in.", "Completa este campo."],
	invalid: ["This isn't a value that we can use.", "Este valor no es válido."],
	too_short: ["Use at least {limit} characters.", "Usa al menos {limit} caracteres."],
	too_long: ["Use at most {limit} characters.", "Usa como máximo {limit} caracteres."],
	too_small: ["Use {limit} or more.", "Usa {limit} o más."],
	too_big: ["Use {limit} or less.", "Usa {limit} o menos."],
	name_required: ["Enter the guest's name.", "Escribe el nombre del invitado."],
	email_invalid: ["Enter a valid email address.", "Escribe un correo electrónico válido."],
	password_required: ["Enter your password.", "Escribe tu contraseña."],
	password_common: [
		"That password is too common. Choose another.",
		"Esa contraseña es demasiado común. Elige otra.",
	],
	password_mismatch: ["The passwords don't match.", "Las contraseñas no coinciden."],
	phone_invalid: [
		"Enter the full number with its area code, and no letters or extension.",
		"Escribe el número completo con código de área, sin letras ni extensión.",
	],
	mobile_required: [
		"Add the guest's mobile number to text the pass.",
		"Agrega el móvil del invitado para enviarle el pase.",
	],
	pass_type_unknown: ["Choose a pass type.", "Elige un tipo de pase."],
	pass_type_inactive: [
		"Your community no longer offers this pass type. Choose another.",
		"Tu comunidad ya no ofrece este tipo de pase. Elige otro.",
	],
	date_invalid: ["Choose a date.", "Elige una fecha."],
	start_in_past: [
		"The start date can't be before today.",
		"La fecha de inicio no puede ser anterior a hoy.",
	],
	end_required: [
		"This pass type needs an end date.",
		"Este tipo de pase necesita una fecha de fin.",
	],
	end_before_start: [
		"The end date can't be before the start date.",
		"La fecha de fin no puede ser anterior a la de inicio.",
	],
	single_day: ["This pass type lasts one day.", "Este tipo de pase dura un solo día."],
	span_too_long: [
		"Passes can last at most {limit} days.",
		"Los pases pueden durar como máximo {limit} días.",
	],
	span_over_one_day: [
		"Passes can last at most 1 day.",
		"Los pases pueden durar como máximo 1 día.",
	],
	timezone_invalid: [
		"Use a time zone name such as America/New_York.",
		"Usa un nombre de zona horaria como America/Mexico_City.",
	],
	country_invalid: [
		"Use a two-letter country code such as US.",
		"Usa un código de país de dos letras, como MX.",
	],
} as const satisfies Record<string, Wording>;

const PROBLEM_WORDING = {
	invalid: ["Some details need another look.", "Hay datos que revisar."],
	bad_request: ["The request couldn't be read.", "No se pudo leer la solicitud."],
	bad_credentials: [
		"Email or password is incorrect.",
		"El correo o la contraseña no son correctos.",
	],
	account_inactive: [
		"Your account isn't active. Contact your community office.",
		"Tu cuenta no está activa. Comunícate con la oficina de tu comunidad.",
	],
	link_expired: [
		"Ask your community office to resend your invitation.",
		"Pide a la oficina de tu comunidad que te reenvíe la invitación.",
	],
	unauthorized: ["Sign in again.", "Vuelve a iniciar sesión."],
	forbidden: ["Your account can't do this.", "Tu cuenta no puede hacer esto."],
	not_found: ["We couldn't find that.", "No lo encontramos."],
	too_large: ["That is too much to send at once.", "Es demasiado para enviarlo de una vez."],
	unsupported_type: [
		"That kind of content isn't accepted here.",
		"Aquí no se acepta ese tipo de contenido.",
	],
	rate_limited: ["Too many tries. Try again later.", "Demasiados intentos. Inténtalo más tarde."],
	pass_limit: ["You've reached the daily limit of passes.", "Llegaste al límite diario de pases."],
	text_limit: [
		"You've reached the daily limit of texts.",
		"Llegaste al límite diario de mensajes.",
	],
	key_reused: [
		"An earlier try went through, with other details.",
		"Un intento anterior se completó, con otros datos.",
	],
	pass_type_inactive: FIELD_WORDING.pass_type_inactive,
	guest_changed: [
		"This guest's number has changed. Check it and send again.",
		"El número de este invitado cambió. Revísalo y vuelve a enviar.",
	],
	email_taken: ["Someone already has this email.", "Alguien ya tiene este correo."],
	account_deactivated: ["This account is deactivated.", "Esta cuenta está desactivada."],
	account_closed: [
		"This account was closed for good.",
		"Esta cuenta se cerró de forma definitiva.",
	],
	last_office_account: [
		"The last office account can't be deactivated.",
		"No se puede desactivar la última cuenta de la oficina.",
	],
	roster_unreadable: [
		"This file can't be read as a roster.",
		"Este archivo no se puede leer como lista de residentes.",
	],
	// A refused move is named after the state that the pass is in.
	pending: ["This pass is still awaiting approval.", "Este pase aún espera aprobación."],
	ready: ["This pass is already approved.", "Este pase ya está aprobado."],
	denied: ["This pass was denied.", "Este pase fue rechazado."],
	cancelled: ["This pass was cancelled.", "Este pase fue cancelado."],
	used: ["This pass has been used.", "Este pase ya se usó."],
	expired: ["This pass has expired.", "Este pase venció."],
	not_yet: ["This pass isn't valid yet.", "Este pase todavía no es válido."],
	unavailable: [
		"Couldn't reach the server. Try again.",
		"No se pudo conectar con el servidor. Inténtalo de nuevo.",
	],
	storage_full: [
		"The server is out of space, so nothing was saved.",
		"El servidor no tiene espacio, así que no se guardó nada.",
	],
	internal: [
		"Something went wrong on our side. Try again.",
		"Algo falló de nuestro lado. Inténtalo de nuevo.",
	],
} as const satisfies Record<string, Wording>;

export type FieldErrorCode = keyof typeof FIELD_WORDING;
export type ProblemCode = keyof typeof PROBLEM_WORDING;

export interface FieldError {
	field: string;
	code: FieldErrorCode;
	limit?: number;
}

const COLUMN = { en: 0, es: 1 } as const satisfies Record<Locale, number>;

export function fieldMessage({ code, limit }: Omit<FieldError, "field">, locale: Locale): string {
	return FIELD_WORDING[code][COLUMN[locale]].replace("{limit}", String(limit));
}

export function problemMessage(code: ProblemCode, locale: Locale): string {
	return PROBLEM_WORDING[code][COLUMN[locale]];
}

export function isFieldErrorCode(code: string): code is FieldErrorCode {
	return Object.keys(FIELD_WORDING).includes(code);
}

export function isProblemCode(code: string): code is ProblemCode {
	return Object.keys(PROBLEM_WORDING).includes(code);
}
