import type { app as en } from "../en/app";

export const app: typeof en = {
	common: {
		back: "Atrás",
		done: "Listo",
		retry: "Reintentar",
		loading: "Cargando…",
		today: "Hoy",
		tomorrow: "Mañana",
		atTime: "a las {{time}}",
		onDateAtTime: "el {{date}} a las {{time}}",
		clearField: "Borrar {{label}}",
	},
	tabs: {
		passes: "Pases",
		newPass: "Nuevo pase",
		settings: "Ajustes",
	},
	signIn: {
		title: "Iniciar sesión",
		email: "Correo electrónico",
		password: "Contraseña",
		show: "Mostrar contraseña",
		hide: "Ocultar contraseña",
		forgot: "Olvidé mi contraseña",
		intro: "Usa el correo al que la oficina de tu comunidad envió la invitación.",
	},
	forgot: {
		intro: "Te enviaremos un enlace para crear una contraseña nueva.",
		send: "Enviar enlace",
		sent: "Si {{email}} tiene una cuenta, el enlace va en camino. Si no llega, pídelo en la oficina de tu comunidad.",
		backToSignIn: "Volver al inicio de sesión",
	},
	setPassword: {
		title: "Crear contraseña",
		password: "Contraseña nueva",
		hint: "Al menos {{min}} caracteres",
		confirmation: "Confirmar contraseña",
		save: "Guardar contraseña",
		openApp: "Abrir en la app",
	},
	security: {
		call: "Llamar a seguridad",
		noNumber: "Tu comunidad no ha indicado un número de seguridad.",
		noDialer: "No se pudo abrir el teléfono. El número de seguridad es {{number}}.",
	},
	settings: {
		name: "Nombre",
		unit: "Vivienda",
		community: "Comunidad",
		language: "Idioma",
		lightTheme: "Tema claro",
		signOut: "Cerrar sesión",
	},
	deletion: {
		title: "Solicitar eliminación de datos",
		question: "¿Pedir a la oficina que elimine tus datos?",
		consequence:
			"Cuando lo haga, tu cuenta se cerrará para siempre, se cancelarán tus pases vigentes y se borrarán tus datos y los de tus invitados.",
		confirm: "Sí, solicitar la eliminación",
		keep: "Conservar mis datos",
		requested: "La oficina de tu comunidad ya tiene tu solicitud.",
		offline: "Para esto necesitas conexión.",
	},
};
