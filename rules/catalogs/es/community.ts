import type { community as en } from "../en/community";

export const community: typeof en = {
	defaultPassTypes: {
		dayVisitor: "Visita de un día",
		houseGuest: "Huésped",
		contractor: "Contratista",
	},
};
