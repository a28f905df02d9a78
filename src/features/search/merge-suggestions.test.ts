import { mergeSuggestions } from "./merge-suggestions";

test("history precedes completions, without duplicates", () => {
  expect(mergeSuggestions("ca", ["Café hours", "rain"], ["cactus", "cafe hours"])).toEqual([
    { query: "Café hours", source: "history" },
    { query: "cactus", source: "server" },
  ]);
});

test("at most 8 suggestions are returned", () => {
  const completions = Array.from({ length: 8 }, (_, index) => `fix ${index}`);

  expect(mergeSuggestions("fi", ["fig"], completions)).toHaveLength(8);
});

test("one character gives no suggestions", () => {
  expect(mergeSuggestions("f", ["fig"], ["fix"])).toEqual([]);
});
