import type { TextBlock, TextPlacement } from "@/api/translation-api";

import {
  copyPlacements,
  coverFrame,
  fitText,
  focusOnText,
  mirrorBlocks,
  pickTextColor,
} from "./overlay-layout";

const PLACEMENT: TextPlacement = {
  centerX: 0.8,
  centerY: 0.1,
  width: 0.3,
  height: 0.05,
  degrees: 0,
  lineCount: 1,
  textColor: "#7A1F1F",
  backgroundColor: "#F6EEDC",
};

function createBlock(text: string, placement?: TextPlacement): TextBlock {
  return { text, translatedText: text, isMissing: false, placement };
}

test("a covering photo is cropped equally on both sides", () => {
  expect(coverFrame({ width: 100, height: 200 }, 1)).toEqual({
    left: -50,
    top: 0,
    width: 200,
    height: 200,
  });
});

test("zooming in on text in a corner shows nothing beyond the photo", () => {
  const photo = focusOnText({ width: 100, height: 100 }, 1, [createBlock("Sortie", PLACEMENT)]);

  expect(photo.width).toBeGreaterThan(200);
  expect(photo.top).toBe(0);
  expect(photo.left + photo.width).toBeCloseTo(100);
});

test("a mirrored block lies on the opposite side, at the same height", () => {
  const [block] = mirrorBlocks([createBlock("Sortie", PLACEMENT)]);

  expect(block?.placement).toMatchObject({ centerX: expect.closeTo(0.2), centerY: 0.1 });
});

test("a long translation wraps instead of shrinking on one line", () => {
  expect(fitText("word ".repeat(12), { width: 100, height: 24 }, 1).lineCount).toBe(2);
});

test.each([
  { name: "legible", textColor: "#7A1F1F", expected: "#7A1F1F" },
  { name: "faint", textColor: "#D0C8B0", expected: "#000000" },
])("$name text on cream is drawn in $expected", ({ textColor, expected }) => {
  expect(pickTextColor({ ...PLACEMENT, textColor })).toBe(expected);
});

test("after a line is added, only unchanged lines keep their placement", () => {
  const blocks = copyPlacements(
    [createBlock("Entrée"), createBlock("Sortie")],
    [createBlock("Sortie", PLACEMENT)],
  );

  expect(blocks.map(({ placement }) => placement)).toEqual([undefined, PLACEMENT]);
});
