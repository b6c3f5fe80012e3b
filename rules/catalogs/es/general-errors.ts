import type { generalErrors as en } from "../en/general-errors";

export const generalErrors: typeof en = {
	field: {
		required: "Completa este campo.",
		invalid: "Este valor no es válido.",
		too_short: "Usa al menos {{limit}} caracteres.",
		too_long: "Usa como máximo {{limit}} caracteres.",
		too_small: "Usa {{limit}} o más.",
		too_big: "Usa {{limit}} o menos.",
	},
	problem: {
		invalid: "Hay datos que revisar.",
		bad_request: "No se pudo leer la solicitud.",
		unauthorized: "Vuelve a iniciar sesión.",
		forbidden: "Tu cuenta no puede hacer esto.",
		not_found: "No lo encontramos.",
		too_large: "Es demasiado para enviarlo de una vez.",
		unsupported_type: "Aquí no se acepta ese tipo de contenido.",
		rate_limited: "Demasiados intentos. Inténtalo más tarde.",
		rate_limited_minutes: "Demasiados intentos. Vuelve a intentarlo en {{minutes}} min.",
		unavailable: "No se pudo conectar con el servidor. Inténtalo de nuevo.",
		storage_full: "El servidor no tiene espacio, así que no se guardó nada.",
		phone_storage:
			"Este dispositivo no tiene espacio para registrarlo, o no permite guardar. Libera espacio e inténtalo de nuevo.",
		internal: "Algo falló de nuestro lado. Inténtalo de nuevo.",
	},
};
