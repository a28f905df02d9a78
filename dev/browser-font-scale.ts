import { Dimensions, type TextProps } from "react-native";

const TEXT_SELECTOR = "[dir=auto], [dir=auto] span, input, textarea";
const SCALED_TEXT_RULE = `[data-scaled] {
  font-size: var(--scaled-font-size) !important;
  line-height: var(--scaled-line-height) !important;
}`;

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web omits the scaling props from the DOM, so they are read from React's tree. */
function getMaxFontScale(element: HTMLElement): number {
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber"));
  for (let fiber: Fiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

function scaleText(styleSheet: CSSStyleSheet, fontScale: number): void {
  styleSheet.disabled = true;
  const texts = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of texts) {
    const scale = Math.min(fontScale, getMaxFontScale(element));
    element.dataset.scaled = "";
    element.style.setProperty("--scaled-font-size", `calc(${fontSize} * ${scale})`);
    element.style.setProperty(
      "--scaled-line-height",
      lineHeight === "normal" ? lineHeight : `calc(${lineHeight} * ${scale})`,
    );
  }
  styleSheet.disabled = false;
}

/**
 * Emulates a phone's font scale: text grows, while icons, spacing and fixed sizes do not. Call it
 * before the first render. The function that it returns sets the scale, which
 * `useWindowDimensions` reports from the next resize.
 */
export function emulateFontScale(): (fontScale: number) => void {
  let currentScale = 1;
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule(SCALED_TEXT_RULE);
  document.adoptedStyleSheets.push(styleSheet);
  const observer = new MutationObserver(() => scaleText(styleSheet, currentScale));
  Dimensions.addEventListener("change", ({ window }) => (window.fontScale = currentScale));

  return (fontScale) => {
    currentScale = fontScale;
    styleSheet.disabled = true;
    observer.disconnect();
    if (fontScale === 1) return;
    scaleText(styleSheet, fontScale);
    observer.observe(document.body, { subtree: true, childList: true, attributeFilter: ["class"] });
  };
}
