import * as z from "zod";

export const calendarDate = z.iso.date();
export const instant = z.iso.datetime();
