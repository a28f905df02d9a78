import type { Region } from "@/platform/photos";

export const MIN_CROP_FRACTION = 0.12;

/** What a drag moves along one axis: the lower edge, the upper edge, or both. */
export type DragTarget = "min" | "max" | "both";

function clamp(value: number, min: number, max: number): number {
  "worklet";
  return Math.min(max, Math.max(min, value));
}

function dragSpan(
  start: number,
  length: number,
  target: DragTarget,
  change: number,
): [start: number, length: number] {
  "worklet";
  if (target === "both") return [clamp(start + change, 0, 1 - length), length];
  if (target === "max") return [start, clamp(length + change, MIN_CROP_FRACTION, 1 - start)];
  const end = start + length;
  const nextStart = clamp(start + change, 0, end - MIN_CROP_FRACTION);
  return [nextStart, end - nextStart];
}

/** Applies a drag, in fractions of the photo, and keeps the region inside it and large enough. */
export function dragRegion(
  region: Region,
  target: { x: DragTarget; y: DragTarget },
  change: { x: number; y: number },
): Region {
  "worklet";
  const [x, width] = dragSpan(region.x, region.width, target.x, change.x);
  const [y, height] = dragSpan(region.y, region.height, target.y, change.y);
  return { x, y, width, height };
}
