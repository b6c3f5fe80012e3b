import type { accountErrors as en } from "../en/account-errors";

export const accountErrors: typeof en = {
	field: {
		email_invalid: "Escribe un correo electrónico válido.",
		password_required: "Escribe tu contraseña.",
		password_common: "Esa contraseña es demasiado común. Elige otra.",
		password_mismatch: "Las contraseñas no coinciden.",
		changed_meanwhile:
			"Alguien cambió esto mientras tanto, así que no se guardó nada. Guarda de nuevo para reemplazar su cambio.",
		label_taken: "Otro tipo que los residentes pueden elegir tiene este nombre.",
		timezone_invalid: "Usa un nombre de zona horaria como America/Mexico_City.",
		country_invalid: "Usa un código de país de dos letras, como MX.",
	},
	problem: {
		bad_credentials: "El correo o la contraseña no son correctos.",
		account_inactive: "Tu cuenta no está activa. Comunícate con la oficina de tu comunidad.",
		link_expired: "Pide a la oficina de tu comunidad que te reenvíe la invitación.",
		email_taken: "Alguien ya tiene este correo.",
		account_deactivated: "Esta cuenta está desactivada.",
		account_open: "Desactiva esta cuenta antes de borrarla.",
		account_closed: "Esta cuenta se cerró de forma definitiva.",
		last_office_account: "No se puede desactivar la última cuenta de la oficina.",
		roster_unreadable: "Este archivo no se puede leer como lista de residentes.",
	},
};
