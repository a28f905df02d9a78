import { MONOGRAM_COLORS, PALETTE } from "./theme";

const TEXT_PAIRS = [
  ...["foreground", "muted", "primary", "secondary", "success", "warning", "error"].flatMap(
    (text) => [
      [text, "background"],
      [text, "surface"],
    ],
  ),
  ["on-primary", "primary"],
  ["on-primary", "error"],
  ["primary", "primary-tint"],
  ["foreground", "primary-tint"],
  ["muted", "primary-tint"],
  ["foreground", "secondary-tint"],
  ["primary", "secondary-tint"],
  ["secondary", "secondary-tint"],
  ["muted", "secondary-tint"],
  ["warning", "warning-tint"],
  ["background", "foreground"],
];

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTE))("%s scheme", (_scheme, colors) => {
  test.each(TEXT_PAIRS)("%s on %s meets WCAG AA", (text, background) => {
    expect(getContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(MONOGRAM_COLORS)("white on the monogram colour %s meets WCAG AA", (color) => {
  expect(getContrast("#FFFFFF", color)).toBeGreaterThanOrEqual(4.5);
});
