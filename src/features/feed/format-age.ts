import type { TFunction } from "i18next";

const MINUTE_MS = 60_000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAYS = 30;

/** Returns a short age such as "5 min", "2 h" or "3 d", and a date for an older story. */
export function formatAge(publishedAt: string, t: TFunction<"feed">, language: string): string {
  const minutes = Math.floor((Date.now() - Date.parse(publishedAt)) / MINUTE_MS);
  const days = Math.floor(minutes / MINUTES_PER_DAY);
  if (minutes < 1) return t("age.now");
  if (minutes < MINUTES_PER_HOUR) return t("age.minutes", { value: minutes });
  if (days < 1) return t("age.hours", { value: Math.floor(minutes / MINUTES_PER_HOUR) });
  if (days <= MAX_RELATIVE_DAYS) return t("age.days", { value: days });
  return new Date(publishedAt).toLocaleDateString(language, { dateStyle: "medium" });
}
