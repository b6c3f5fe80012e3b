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
		intro: "Escribe el correo con el que inicias sesión.",
		noMail:
			"Aquí no podemos enviar correos. Pide en la oficina de tu comunidad un enlace para crear una contraseña nueva.",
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
		account: "Para {{email}}, en {{communityName}}",
		deadLink: "Este enlace para {{email}} ya se usó o venció.",
		newLink: "Enviarme un enlace nuevo",
		openApp: "Abrir en la app",
	},
	security: {
		call: "Llamar a seguridad",
		brief: "Seguridad",
		noNumber: "Tu comunidad no ha indicado un número de seguridad.",
		noDialer: "No se pudo abrir el teléfono. El número de seguridad es {{number}}.",
	},
	settings: {
		name: "Nombre",
		unit: "Vivienda",
		community: "Comunidad",
		language: "Idioma",
		lightTheme: "Tema claro",
		mail: "Avisarme por correo de",
		mailUpdates: "Cambios en mis pases",
		mailArrivals: "Llegadas",
		notSaved: "No se guardó tu ajuste.",
		signOut: "Cerrar sesión",
		privacy: "Política de privacidad",
	},
	signOut: {
		question: "¿Cerrar sesión sin conexión?",
		consequence:
			"Se borrarán de este teléfono tus códigos guardados y los cambios que no se hayan enviado. Necesitarás conexión para volver a entrar.",
		confirm: "Sí, cerrar sesión",
		keep: "Seguir en mi cuenta",
		notEnded: "El servidor no cerró tu sesión anterior.",
	},
	homeScreen: {
		offer:
			"Para conservar tus pases en este teléfono, elige Agregar a inicio en el menú Compartir o principal del navegador.",
		close: "Cerrar este consejo",
	},
	recovery: {
		title: "Algo falló en la app",
		codes: "Tus códigos guardados",
	},
	deletion: {
		title: "Solicitar eliminación de datos",
		question: "¿Pedir a la oficina que elimine tus datos?",
		consequence:
			"Cuando lo haga, tu cuenta se cerrará para siempre, se cancelarán tus pases vigentes y se borrarán tus datos y los de tus invitados.",
		confirm: "Sí, solicitar la eliminación",
		keep: "Conservar mis datos",
		withdraw: "Retirar la solicitud",
		requested: "La oficina de tu comunidad ya tiene tu solicitud.",
		offline: "Para esto necesitas conexión.",
	},
};
