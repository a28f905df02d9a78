import { parseExplanation } from "./explanation";

test.each([
  ["a rule alone", "Simplify", { rule: "Simplify", math: "" }],
  ["two equations", "Check: 2 = 2; 3 = 3", { rule: "Check", math: "2 = 2\n3 = 3" }],
  [
    "a colon in the rule",
    "Power rule: lower it: 3x²",
    { rule: "Power rule: lower it", math: "3x²" },
  ],
  ["isolated maths", "بسّط: \u2066x = 1\u2069", { rule: "بسّط", math: "x = 1" }],
])("a line with %s is one step", (_name, line, expected) => {
  expect(parseExplanation(line)).toEqual([expected]);
});
