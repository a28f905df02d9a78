import { splitCitations } from "./citations";

test("a mark becomes a citation and takes the space before it", () => {
  expect(splitCitations("One. [1] Two. [2]", 2)).toEqual([
    { text: "One." },
    { citationNumber: 1 },
    { text: " Two." },
    { citationNumber: 2 },
  ]);
});

test("a bracketed number without a citation stays text", () => {
  expect(splitCitations("Use items[0] or [7].", 2)).toEqual([{ text: "Use items[0] or [7]." }]);
});
