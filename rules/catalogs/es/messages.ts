import type { messages as en } from "../en/messages";

export const messages: typeof en = {
	// "Clave", since a text has no ó to spell "código" with.
	guestText: {
		pass: "{{communityName}}: pase de {{hostName}} para {{guestName}}, {{dates}}. Clave {{code}}\n{{link}}",
		daysChanged:
			"{{communityName}}: pase de {{hostName}} para {{guestName}}, ahora {{dates}}. Clave {{code}}\n{{link}}",
		passShort: "{{communityName}}: {{guestName}} (con {{hostName}}), {{dates}}. {{code}}\n{{link}}",
		daysChangedShort:
			"{{communityName}}: {{guestName}} (con {{hostName}}), ahora {{dates}}. {{code}}\n{{link}}",
		cancelled:
			"{{communityName}}: el pase de {{hostName}} para {{guestName}}, {{dates}}, queda cancelado.",
	},
	guestPage: {
		title: "Pase de invitado",
		qr: "Código QR",
		show: "Muestra este código en la entrada.",
		showLater: "Muestra este código en la entrada. El próximo día válido es el {{date}}.",
		host: "Te invita {{hostName}}",
		oneEntry: "Una entrada",
		directions: "Cómo llegar",
		addToCalendar: "Añadir al calendario",
		event: "Visita a {{hostName}}",
		eventLink: "Tu pase para la entrada: {{link}}",
		over: "Este pase ya no da acceso. Pide uno nuevo a quien te invitó.",
		unknown: "Este enlace no lleva a ningún pase. Pide a quien te invitó que lo reenvíe.",
	},
	mail: {
		invitation: {
			subject: "{{community}} te invita a Guest Pass",
			body: "Hola, {{name}}:\n\n{{community}} usa Guest Pass para dar acceso a los invitados. Elige una contraseña para empezar:\n\n{{link}}\n\nEl enlace sirve durante 7 días.\n",
		},
		reset: {
			subject: "Elige una nueva contraseña de Guest Pass",
			body: "Hola, {{name}}:\n\nElige una nueva contraseña para Guest Pass en {{community}}:\n\n{{link}}\n\nEl enlace sirve durante una hora. Si no lo pediste, tu contraseña no cambia.\n",
		},
		erasure: {
			subject: "Tus datos de Guest Pass se han eliminado",
			body: "Hola:\n\nLa oficina de {{community}} cerró tu cuenta de Guest Pass y eliminó tus datos, tus invitados guardados y los nombres de tus pases.\n\nEste es el último correo que recibirás de Guest Pass.\n",
		},
		greeting: "Hola, {{name}}:",
		party: "tu fiesta",
		news: {
			approved: {
				subject: "Aprobado: {{name}}, {{dates}}",
				line: "La oficina de {{community}} aprobó tu solicitud para {{name}}, {{dates}}.",
			},
			denied: {
				subject: "Denegado: {{name}}, {{dates}}",
				line: "La oficina de {{community}} denegó tu solicitud para {{name}}, {{dates}}.",
			},
			cancelled: {
				subject: "Cancelado por la oficina: {{name}}, {{dates}}",
				line: "La oficina de {{community}} canceló el pase para {{name}}, {{dates}}.",
			},
			unanswered: {
				subject: "Sin respuesta a tiempo: {{name}}, {{dates}}",
				line: "La oficina de {{community}} no respondió a tu solicitud para {{name}}, {{dates}}, antes de que terminara su último día.",
			},
			changeApproved: {
				subject: "Cambio aprobado: {{name}}, {{dates}}",
				line: "La oficina de {{community}} aprobó tu cambio. Queda así: {{name}}, {{dates}}.",
			},
			changeDenied: {
				subject: "Cambio denegado: {{name}}, {{dates}}",
				line: "La oficina de {{community}} denegó tu cambio. Sigue vigente lo que ya aprobó: {{name}}, {{dates}}.",
			},
			changeUnanswered: {
				subject: "Cambio sin respuesta a tiempo: {{name}}, {{dates}}",
				line: "La oficina de {{community}} no respondió a tu cambio para {{name}}, {{dates}}, antes de que terminara el pase.",
			},
			textFailed: {
				subject: "SMS no enviado: {{name}}, {{dates}}",
				line: "El SMS a {{name}} sobre su pase ({{dates}}) no ha salido. Puedes compartir el pase por tu cuenta.",
				line_party:
					"Los SMS a uno o más invitados de {{name}}, {{dates}}, no han salido. Puedes compartir sus pases por tu cuenta.",
			},
			arrived: {
				subject: "{{guestName}} ha llegado",
				line: "{{guestName}} entró en {{community}} el {{entry}}.",
				line_party:
					"{{guestName}} entró en {{community}} el {{entry}}. Es la primera llegada para {{name}}.",
			},
		},
		entry: "{{date}} ({{time}})",
		timePattern: "H:mm",
		reason: "Motivo: {{reason}}",
		open: "Abre el pase: {{link}}",
		open_party: "Consulta cada invitado: {{link}}",
		turnOff: "Puedes desactivar estos correos en los Ajustes de la app.",
		office: {
			subject: "{{community}}: {{number}} por aprobar",
			intro: "Esto espera respuesta de la oficina de {{community}}:",
			request: "{{name}} · {{type}} · {{dates}} · lo pide {{host}}, {{unit}}",
			change: "Cambio a {{name}} · {{type}} · {{dates}} · lo pide {{host}}, {{unit}}",
			party: "{{name}} ({{number}} invitados)",
			unnamedParty: "Una fiesta",
			open: "Apruébalo o deniégalo: {{link}}",
			turnOff:
				"Este correo llega como mucho cada 15 minutos. Puedes desactivarlo en Settings, en la oficina.",
		},
	},
};
