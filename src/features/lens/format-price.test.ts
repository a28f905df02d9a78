import { formatPrice } from "./format-price";

test.each([
  ["a whole amount", { price: "64.00", currency: "USD" }, "en", "$64"],
  ["cents", { price: "49.50", currency: "EUR" }, "fr", "49,50\u00a0€"],
  ["no currency", { price: "1200.00" }, "en", "1,200"],
  ["no price", { currency: "USD" }, "en", undefined],
])("formatPrice handles %s", (_name, offer, locale, expected) => {
  expect(formatPrice(offer, locale)).toBe(expected);
});
