import { mergeSuggestions } from "./merge-suggestions";

test("history precedes completions, without duplicates", () => {
  const entries = [{ query: "Café hours" }, { query: "rain" }];

  expect(mergeSuggestions("ca", entries, ["cactus", "cafe hours"])).toEqual([
    { query: "Café hours", source: "history" },
    { query: "cactus", source: "server" },
  ]);
});

test("at most 8 suggestions are returned", () => {
  const completions = Array.from({ length: 8 }, (_, index) => `fix ${index}`);

  expect(mergeSuggestions("fi", [{ query: "fig" }], completions)).toHaveLength(8);
});

test("one character gives no suggestions", () => {
  expect(mergeSuggestions("f", [{ query: "fig" }], ["fix"])).toEqual([]);
});
