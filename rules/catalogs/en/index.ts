import { enUS as dateLocale } from "date-fns/locale/en-US";
import { accountErrors } from "./account-errors";
import { app } from "./app";
import { community } from "./community";
import { dates } from "./dates";
import { generalErrors } from "./general-errors";
import { home } from "./home";
import { messages } from "./messages";
import { pass } from "./pass";
import { passErrors } from "./pass-errors";

export { dateLocale };

export const translation = {
	languageName: "English",
	...app,
	...home,
	...pass,
	...dates,
	...community,
	...messages,
	field: { ...generalErrors.field, ...accountErrors.field, ...passErrors.field },
	problem: { ...generalErrors.problem, ...accountErrors.problem, ...passErrors.problem },
};
