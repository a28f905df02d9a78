import type { Schemas } from "@/api/types";

/** Returns "$64" or "64,50 €", or undefined for an offer without a price. */
export function formatPrice(
  { price, currency }: Schemas["Offer"],
  locale: string,
): string | undefined {
  if (price === undefined) return undefined;
  const amount = Number(price);
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return amount.toLocaleString(locale, {
    ...(currency && /^[A-Za-z]{3}$/.test(currency) && { style: "currency", currency }),
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
}
