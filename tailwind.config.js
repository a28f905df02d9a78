const { platformSelect } = require("nativewind/theme");

const palette = require("./src/constants/palette.json");

// Each colour is a CSS variable, which ThemeScope sets for the light or the dark scheme.
const colors = Object.fromEntries(
  Object.keys(palette.light).map((name) => [name, `rgb(var(--color-${name}) / <alpha-value>)`]),
);

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}", "./dev/**/*.tsx"] },
  darkMode: "class",
  presets: [require("nativewind/preset")],
  theme: {
    extend: {
      // Tailwind's base styles take the colour of an empty input from gray-400.
      colors: { ...colors, gray: { 400: "rgb(var(--color-muted))" } },
      // The preset's name for Android, "mono", is not a font family there.
      fontFamily: {
        mono: platformSelect({ ios: "Menlo", android: "monospace", default: "monospace" }),
      },
    },
    fontSize: {
      xs: ["12px", "16px"],
      sm: ["13px", "18px"],
      base: ["15px", "22px"],
      lg: ["16px", "24px"],
      xl: ["17px", "23px"],
      "2xl": ["20px", "26px"],
      "3xl": ["24px", "30px"],
      "4xl": ["32px", "40px"],
    },
  },
};
