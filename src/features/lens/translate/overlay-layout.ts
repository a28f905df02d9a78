import type { TextBlock, TextPlacement } from "@/api/translation-api";

export interface Size {
  width: number;
  height: number;
}

/** Where the photo lies in its frame, in points. It may reach beyond the frame. */
export interface PhotoRect extends Size {
  left: number;
  top: number;
}

export const LINE_HEIGHT_RATIO = 1.2;
/** Slightly above the mean advance of a semibold Latin letter, in font sizes. */
const LETTER_WIDTH = 0.52;
const CAPITAL_WIDTH = 0.7;
/** The size of the original text, as a share of its padded line. */
const FONT_SIZE_PER_LINE = 0.68;
const MAX_ZOOM = 3;
const TEXT_MARGIN = 0.07;
const MIN_CONTRAST = 4.5;

/** Centers a photo so that it covers `frame`, as the camera preview does. */
export function coverFrame(frame: Size, aspectRatio: number): PhotoRect {
  const width = Math.max(frame.width, frame.height * aspectRatio);
  const height = width / aspectRatio;
  return { left: (frame.width - width) / 2, top: (frame.height - height) / 2, width, height };
}

/** Returns the center and length, as fractions of one axis of the photo, of a set of intervals. */
function measureSpan(intervals: [center: number, length: number][]): [number, number] {
  if (intervals.length === 0) return [0.5, 1];
  const start = Math.min(...intervals.map(([center, length]) => center - length / 2));
  const end = Math.max(...intervals.map(([center, length]) => center + length / 2));
  return [(start + end) / 2, Math.min(1, end - start + 2 * TEXT_MARGIN)];
}

function computeOffset(frameLength: number, photoLength: number, center: number): number {
  const freeLength = frameLength - photoLength;
  return freeLength > 0
    ? freeLength / 2
    : Math.max(freeLength, Math.min(0, frameLength / 2 - center * photoLength));
}

/** Zooms in on the text of a photo. Without text, the whole photo fits in `frame`. */
export function focusOnText(frame: Size, aspectRatio: number, blocks: TextBlock[]): PhotoRect {
  const columns: [number, number][] = [];
  const rows: [number, number][] = [];
  for (const { placement } of blocks) {
    if (!placement) continue;
    const sine = Math.abs(Math.sin((placement.degrees * Math.PI) / 180));
    const cosine = Math.sqrt(1 - sine * sine);
    const { centerX, centerY, width, height } = placement;
    columns.push([centerX, width * cosine + (height * sine) / aspectRatio]);
    rows.push([centerY, height * cosine + width * sine * aspectRatio]);
  }
  const [centerX, spanX] = measureSpan(columns);
  const [centerY, spanY] = measureSpan(rows);
  const fittedWidth = Math.min(frame.width, frame.height * aspectRatio);
  const width = Math.min(
    frame.width / spanX,
    (frame.height / spanY) * aspectRatio,
    fittedWidth * MAX_ZOOM,
  );
  const height = width / aspectRatio;
  return {
    left: computeOffset(frame.width, width, centerX),
    top: computeOffset(frame.height, height, centerY),
    width,
    height,
  };
}

function estimateWidth(text: string): number {
  let width = 0;
  for (const character of text) {
    const isFullWidth = (character.codePointAt(0) ?? 0) >= 0x2e80;
    const isCapital = character !== character.toLowerCase();
    width += isFullWidth ? 1 : isCapital ? CAPITAL_WIDTH : LETTER_WIDTH;
  }
  return width;
}

/** Returns the largest font size, up to that of the original, at which `text` fits in `box`. */
export function fitText(
  text: string,
  box: Size,
  originalLineCount: number,
): { fontSize: number; lineCount: number } {
  const wrappingLoss = 0.85;
  const maxFontSize = (FONT_SIZE_PER_LINE * box.height) / originalLineCount;
  let best = { fontSize: 0, lineCount: 1 };
  for (let lineCount = 1; lineCount <= 2 * originalLineCount; lineCount++) {
    const availableWidth = box.width * lineCount * (lineCount > 1 ? wrappingLoss : 1);
    const fontSize = Math.min(
      maxFontSize,
      box.height / LINE_HEIGHT_RATIO / lineCount,
      availableWidth / estimateWidth(text),
    );
    if (fontSize > best.fontSize) best = { fontSize, lineCount };
  }
  return best;
}

/** WCAG's relative luminance of a #RRGGBB color. */
function computeLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

/** Returns the color of the original text, or black or white where that one is hard to read. */
export function pickTextColor({ textColor, backgroundColor }: TextPlacement): string {
  const background = computeLuminance(backgroundColor) + 0.05;
  const measureContrast = (color: string): number => {
    const text = computeLuminance(color) + 0.05;
    return Math.max(text / background, background / text);
  };
  if (measureContrast(textColor) >= MIN_CONTRAST) return textColor;
  return measureContrast("#000000") > measureContrast("#FFFFFF") ? "#000000" : "#FFFFFF";
}

/** Moves each block to its position in the mirror image of the photo. */
export function mirrorBlocks(blocks: TextBlock[]): TextBlock[] {
  return blocks.map(({ placement, ...block }) => ({
    ...block,
    placement: placement && {
      ...placement,
      centerX: 1 - placement.centerX,
      degrees: -placement.degrees,
    },
  }));
}

/** Gives the blocks of corrected text, which have no placement, those of the photo's blocks. */
export function copyPlacements(corrected: TextBlock[], recognized: TextBlock[]): TextBlock[] {
  return corrected.map((block, index) => {
    const origin =
      corrected.length === recognized.length
        ? recognized[index]
        : recognized.find(({ text }) => text === block.text);
    return { ...block, placement: origin?.placement };
  });
}
