import type { TestCommunity, TestResident } from "../../server/test/stand-in";

export interface Invitation {
	type?: keyof TestCommunity["types"];
	startDate?: string;
	endDate?: string;
	guestMobile?: string;
	textRequested?: boolean;
	note?: string;
}

/** What the resident, the office and the gate do behind the app's back, through the API. */
export function createHousehold(community: TestCommunity, resident: TestResident) {
	const { office, types } = community;

	async function invite(guestName: string, { type = "dayVisitor", ...rest }: Invitation = {}) {
		const startDate = rest.startDate ?? (await community.today());
		const passTypeId = types[type].id;
		return resident.post("/passes", {
			guestName,
			passTypeId,
			startDate,
			endDate: startDate,
			...rest,
		});
	}

	const cancel = ({ id }: { id: string }) => resident.post(`/passes/${id}/cancel`);

	return {
		invite,
		cancel,
		/** Saves a guest who has no open pass. */
		async addPastGuest(guestName: string, invitation: Invitation = {}) {
			return cancel(await invite(guestName, invitation));
		},
		passes: (): Promise<any[]> => resident.get("/passes"),
		upcoming: (): Promise<any[]> => resident.get("/passes?upcoming=true"),
		guestNames: async () => (await resident.get("/guests")).map((guest: any) => guest.name),
		approve: ({ id }: { id: string }) => office.post(`/staff/passes/${id}/approve`),
		deny: ({ id }: { id: string }, reason: string) =>
			office.post(`/staff/passes/${id}/deny`, { reason }),
		changeType: (type: keyof typeof types, changes: object) =>
			office.patch(`/staff/pass-types/${types[type].id}`, changes),
		admit: ({ id }: { id: string }) => office.post(`/staff/passes/${id}/admit`),
	};
}

export type Household = ReturnType<typeof createHousehold>;
