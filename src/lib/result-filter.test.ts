import { SLIDER_PAGE, SPAM_PAGE, UNVERIFIED_BUSINESS } from "@dev/fakes/pages";

import { filterOverview, filterResults } from "./result-filter";

test.each([
  { spamScore: 0.69, expectedCount: 1 },
  { spamScore: 0.7, expectedCount: 0 },
])("spamScore $spamScore leaves $expectedCount results", ({ spamScore, expectedCount }) => {
  expect(filterResults([{ ...SLIDER_PAGE, spamScore }])).toHaveLength(expectedCount);
});

test.each([
  { name: "no citation", citations: [] },
  { name: "a spam citation", citations: [SLIDER_PAGE, SPAM_PAGE] },
])("an overview with $name is dropped", ({ citations }) => {
  expect(filterOverview({ text: "An answer. [1]", citations })).toBeUndefined();
});

test("an unverified number is removed from an overview and its citations", () => {
  const text = `Call ${UNVERIFIED_BUSINESS.phone}. [1]`;

  const overview = filterOverview({ text, citations: [UNVERIFIED_BUSINESS] });

  expect(JSON.stringify(overview)).not.toContain(UNVERIFIED_BUSINESS.phone);
});
