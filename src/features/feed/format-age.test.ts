import { i18n } from "@/i18n";

import { formatAge } from "./format-age";

test.each([
  ["2027-01-10T12:20:00Z", "Just now"],
  ["2027-01-10T11:01:00Z", "59 min"],
  ["2027-01-09T12:01:00Z", "23 h"],
  ["2027-01-07T12:00:00Z", "3 d"],
  ["2026-06-15T12:00:00", "Jun 15, 2026"],
])("the age of %s is %s", (publishedAt, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-10T12:00:00Z") });

  expect(formatAge(publishedAt, i18n.getFixedT("en", "feed"), "en")).toBe(expected);
});
