import * as fc from "fast-check";

import { resolveDeepLink } from "./deep-links";

test.each([
  ["an unknown path", "querent://settings"],
  ["no path", "querent://"],
  ["an extra path segment", "querent://history/delete"],
  ["an inherited property name", "querent://constructor"],
  ["an unknown Lens mode", "querent://lens?mode=record"],
  ["an invalid escape sequence", "querent://search?q=%E0%A4%A"],
  ["an invalid host", "querent://[search"],
])("a link with %s resolves to Home", (_name, url) => {
  expect(resolveDeepLink(url)).toEqual({ name: "Home" });
});

test.each([
  ["a trailing slash", "querent://song/"],
  ["three slashes", "querent:///song"],
  ["upper case", "QUERENT://Song"],
  ["a fragment", "querent://song#top"],
])("a link with %s resolves to its screen", (_name, url) => {
  expect(resolveDeepLink(url)).toEqual({ name: "Song" });
});

test.each([
  ["the sign-in redirect", "querent://auth?code=1&state=2"],
  ["the address of Expo Go", "exp://127.0.0.1:8081/--/auth?code=1"],
  ["the address of the browser preview", "http://localhost:8081/"],
])("%s does not navigate", (_name, url) => {
  expect(resolveDeepLink(url)).toBeUndefined();
});

test("any percent-encoded query is decoded unchanged", () => {
  const queries = fc.string({ unit: "grapheme", minLength: 1 }).map((text) => `+&#${text}%`);
  fc.assert(
    fc.property(queries, (query) => {
      expect(resolveDeepLink(`querent://search?q=${encodeURIComponent(query)}`)).toEqual({
        name: "Results",
        params: { query },
      });
    }),
    { seed: 1 },
  );
});

test("a query over the length limit resolves to the search box", () => {
  const query = "a".repeat(2001);

  expect(resolveDeepLink(`querent://search?q=${query}`)).toEqual({
    name: "Search",
    params: { query },
  });
});

test("params that the table does not list are dropped", () => {
  expect(resolveDeepLink("querent://ai-mode?prompt=hi&photoUri=file:///photo.jpg")).toEqual({
    name: "AiMode",
  });
});

test("a link cannot clear the isFromLink param of Live", () => {
  expect(resolveDeepLink("querent://live?isFromLink=false")).toEqual({
    name: "Live",
    params: { isFromLink: true },
  });
});
