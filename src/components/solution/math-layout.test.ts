import { layOutMath } from "./math-layout";

function describeLayout(line: string): string | undefined {
  return layOutMath(line)
    ?.map((run) => {
      if (run.kind === "fraction") return `[${run.numerator}|${run.denominator}]`;
      return run.kind === "exponent" ? `{${run.text}}` : run.text;
    })
    .join("");
}

test.each([
  ["a sum of fractions", "1/2 + 2/3", "[1|2] + [2|3]"],
  ["a sign before the bar", "x = −3x/2", "x = −[3x|2]"],
  ["bracketed operands", "(x² − 1)/(x + 1)", "[x² − 1|x + 1]"],
  ["a product as numerator", "(u + v)(a + b)/2", "[(u + v)(a + b)|2]"],
  ["a fraction as coefficient", "(1/2)x", "[1|2]x"],
  ["a fraction as base", "(1/2)²", "([1|2])²"],
  ["a fraction under a root", "√(1/2)", "√([1|2])"],
  ["a fraction inside a numerator", "(1/2 + x)/3", "([1|2] + x)/3"],
  ["a fractional exponent", "x^(3/2) + 1", "x{3/2} + 1"],
])("%s is laid out", (_name, line, expected) => {
  expect(describeLayout(line)).toBe(expected);
});

test.each([
  ["a line without a slash", "2x + 3 = 11"],
  ["a unit", "v = 60 km/h"],
  ["an exponent inside a numerator", "x^(1/2)/3"],
])("%s stays running text", (_name, line) => {
  expect(layOutMath(line)).toBeNull();
});
