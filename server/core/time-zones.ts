import moment from "moment-timezone";

/** The zone's name in its proper letter case, or null if we have no rules for it. */
export function findTimezone(name: string): string | null {
	return moment.tz.zone(name)?.name ?? null;
}

/** Every current zone, without the older names that are still understood. */
export function allTimezones(): string[] {
	return [...new Set(countriesWithTimezones().flatMap(timezonesOf))].sort();
}

/** The current zones of a country, by its ISO code, in alphabetical order. */
export function timezonesOf(country: string): string[] {
	return moment.tz.zonesForCountry(country) ?? [];
}

/** The ISO codes of the countries that have a zone. */
export function countriesWithTimezones(): string[] {
	return moment.tz.countries();
}
