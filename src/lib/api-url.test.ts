import { parseApiUrl } from "./api-url";

test.each([
  ["a missing address", undefined],
  ["an empty address", ""],
  ["an http address", "http://querent.example"],
  ["an address without a scheme", "querent.example"],
  ["an address without a host", "https://"],
])("%s is refused", (_name, value) => {
  expect(() => parseApiUrl(value)).toThrow("EXPO_PUBLIC_API_URL must be an https URL");
});

test("a trailing slash is removed", () => {
  expect(parseApiUrl("https://querent.example/api/")).toBe("https://querent.example/api");
});
