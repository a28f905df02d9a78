import palette from "./palette.json";

export type ColorScheme = keyof typeof palette;
export type ColorName = keyof typeof palette.light;
export type Colors = Record<ColorName, string>;

export const PALETTE: Record<ColorScheme, Colors> = palette;

/** Monogram backgrounds. White text has a contrast of at least 4.5 on each. */
export const MONOGRAM_COLORS = ["#0F766E", "#B45309", "#BE185D", "#1D4ED8", "#15803D", "#6D28D9"];

export const MOTION_DURATION_MS = 200;
export const TAB_BAR_HEIGHT = 56;
