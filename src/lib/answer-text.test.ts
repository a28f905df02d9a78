import { SLIDER_PAGE, SPLIT_ZIPPER_PAGE, UNVERIFIED_BUSINESS } from "@dev/fakes/pages";

import { convertOverviewText, convertToPlainText, filterAnswer } from "./answer-text";

test("a spam link is dropped and the citations are renumbered", () => {
  const links = [{ ...SPLIT_ZIPPER_PAGE, spamScore: 0.9 }, SLIDER_PAGE];

  expect(filterAnswer({ text: "One. [1] Two. [2]", links })).toEqual({
    text: "One. Two. [1]",
    links: [SLIDER_PAGE],
  });
});

test("an unverified phone number is removed from the text", () => {
  const text = `Call ${UNVERIFIED_BUSINESS.phone}. [1]`;

  expect(filterAnswer({ text, links: [UNVERIFIED_BUSINESS] }).text).not.toContain("555");
});

test("plain text keeps list numbers and loses Markdown syntax", () => {
  expect(convertToPlainText("### Fix\n\n1. Use **pliers**.\n2. Add 2 \\* 3.")).toBe(
    "Fix\n\n1. Use pliers.\n2. Add 2 * 3.",
  );
});

test("Markdown characters in an overview stay literal", () => {
  const text = "Use *ptr, a_b_c and <b>x</b> in [a](b). [1]";

  expect(convertToPlainText(convertOverviewText(text))).toBe(text);
});
