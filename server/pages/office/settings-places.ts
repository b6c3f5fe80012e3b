import { isCountry } from "@guest-pass/rules";
import { allTimezones, countriesWithTimezones, timezonesOf } from "../../core/time-zones";
import type { CommunityRow } from "../../db/tables";
import type { Choices } from "../parts/form";

const countryNames = new Intl.DisplayNames("en", { type: "region" });

function countryName(code: string): string {
	return countryNames.of(code) ?? code;
}

function sortedChoices(values: string[], labelOf: (value: string) => string): Choices {
	const entries = [...new Set(values)].map((value) => [value, labelOf(value)] as const);
	return Object.fromEntries(entries.sort(([, one], [, other]) => one.localeCompare(other, "en")));
}

/** "New York (America)", so that typing a city's first letters finds it. */
function zoneName(zone: string): string {
	const regions = zone.replaceAll("_", " ").split("/");
	const city = regions.pop()!;
	return regions.length > 0 ? `${city} (${regions.join("/")})` : city;
}

// Each list includes the stored value, which may be an older name, or saving would replace it.

export function countryChoices({ country }: CommunityRow): Choices {
	return sortedChoices([country, ...countriesWithTimezones().filter(isCountry)], countryName);
}

export function timezoneChoices({ country, timezone }: CommunityRow): Choices {
	const local = timezonesOf(country);
	const others = [timezone, ...allTimezones()].filter((zone) => !local.includes(zone));
	return {
		[countryName(country)]: sortedChoices(local, zoneName),
		Elsewhere: sortedChoices(others, zoneName),
	};
}
