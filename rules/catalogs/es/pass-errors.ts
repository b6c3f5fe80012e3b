import type { passErrors as en } from "../en/pass-errors";

export const passErrors: typeof en = {
	field: {
		name_required: "Escribe el nombre del invitado.",
		phone_invalid: "Escribe el número completo con código de área, sin letras ni extensión.",
		mobile_required: "Agrega el móvil del invitado para enviarle el pase.",
		pass_type_unknown: "Elige un tipo de pase.",
		pass_type_inactive: "Tu comunidad ya no ofrece este tipo de pase. Elige otro.",
		date_invalid: "Elige una fecha.",
		start_in_past: "La fecha de inicio no puede ser anterior a hoy.",
		end_required: "Este tipo de pase necesita una fecha de fin.",
		end_before_start: "La fecha de fin no puede ser anterior a la de inicio.",
		single_day: "Este tipo de pase dura un solo día.",
		span_too_long: "Los pases pueden durar como máximo {{limit}} días.",
		span_over_one_day: "Los pases pueden durar como máximo 1 día.",
	},
	problem: {
		pass_limit: "Llegaste al límite diario de pases.",
		text_limit: "Llegaste al límite diario de mensajes.",
		key_reused: "Un intento anterior se completó, con otros datos.",
		pass_type_inactive: "Tu comunidad ya no ofrece este tipo de pase. Elige otro.",
		guest_changed: "El número de este invitado cambió. Revísalo y vuelve a enviar.",
		pending: "Este pase aún espera aprobación.",
		ready: "Este pase ya está aprobado.",
		denied: "Este pase fue rechazado.",
		cancelled: "Este pase fue cancelado.",
		used: "Este pase ya se usó.",
		expired: "Este pase venció.",
		not_yet: "Este pase todavía no es válido.",
	},
};
