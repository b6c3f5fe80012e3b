export const community = {
	defaultPassTypes: {
		dayVisitor: "Day visitor",
		houseGuest: "House guest",
		contractor: "Contractor",
	},
};
