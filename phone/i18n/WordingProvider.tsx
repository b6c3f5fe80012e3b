import { i18n } from "@guest-pass/rules";
import { type ReactNode, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useToday } from "@/stores/session/day";
import { useLocale } from "@/stores/session/preferences";
import { createWording, WordingContext } from "./wording";

/** Gives every screen the resident's language, and dates worded from the community's today. */
export function WordingProvider({ children }: { children: ReactNode }): ReactNode {
	const locale = useLocale();
	const today = useToday();
	const { t } = useTranslation("translation", { i18n, lng: locale });
	const wording = useMemo(() => createWording(t, locale, today), [t, locale, today]);
	return <WordingContext value={wording}>{children}</WordingContext>;
}
