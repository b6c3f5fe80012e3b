import type { messages as en } from "../en/messages";

export const messages: typeof en = {
	// One character outside GSM-7, such as the ó of "código", would halve what a segment holds.
	guestText: {
		pass: "{{communityName}}: pase para {{guestName}}, {{dates}}. Clave {{code}}\n{{link}}",
	},
	guestPage: {
		title: "Pase de invitado",
		qr: "Código QR",
		show: "Muestra este código en la entrada.",
		showLater: "Muestra este código en la entrada en las fechas indicadas.",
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
	},
};
