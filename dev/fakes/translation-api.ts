import type { LensRequest, LensResult } from "@/api/lens-api";
import type { TextBlock, TextPlacement, Translation, TranslationApi } from "@/api/translation-api";

import type { FakeControls } from "./controls";

const LANGUAGES = ["fr", "en", "es", "it", "de"];

/** In the order of LANGUAGES. */
const PHRASES = [
  ["Plat du jour", "Dish of the day", "Plato del día", "Piatto del giorno", "Tagesgericht"],
  ["Soupe à l'oignon", "Onion soup", "Sopa de cebolla", "Zuppa di cipolle", "Zwiebelsuppe"],
  ["Poulet rôti avec frites", "Roast chicken with fries", "Pollo asado con patatas fritas"],
  ["Tarte aux pommes", "Apple tart", "Tarta de manzana", "Crostata di mele", "Apfelkuchen"],
  ["Verre de vin rouge", "Glass of red wine", "Copa de vino tinto", "Calice di vino rosso"],
  ["SERVICE COMPRIS", "SERVICE INCLUDED", "SERVICIO INCLUIDO", "SERVIZIO INCLUSO"],
  ["Sortie de secours", "Emergency exit", "Salida de emergencia", "Uscita", "Notausgang"],
];

const MENU_TEXT =
  "Plat du jour\nSoupe à l'oignon\t8 €\nPoulet rôti avec frites\t17 €\nTarte aux pommes\t7 €\n" +
  "Verre de vin rouge\t5 €\nSERVICE COMPRIS";

/** The center, size and color of each cell of MENU_TEXT in french-menu.jpg. */
const MENU_BOXES: [number, number, number, number, string?][] = [
  [0.491, 0.269, 0.409, 0.052, "#7A1F1F"],
  [0.365, 0.392, 0.269, 0.027],
  [0.74, 0.38, 0.046, 0.02],
  [0.411, 0.462, 0.353, 0.021],
  [0.734, 0.454, 0.064, 0.02],
  [0.391, 0.54, 0.307, 0.027],
  [0.747, 0.528, 0.046, 0.02],
  [0.395, 0.614, 0.308, 0.027],
  [0.75, 0.602, 0.046, 0.02],
  [0.511, 0.702, 0.237, 0.016, "#5C5245"],
];

const MENU_PLACEMENTS = MENU_BOXES.map(
  ([centerX, centerY, width, height, textColor = "#24201C"]): TextPlacement => ({
    centerX,
    centerY,
    width,
    height,
    degrees: -2,
    lineCount: 1,
    textColor,
    backgroundColor: "#F6EEDC",
  }),
);

function translateCell(text: string, target: string): TextBlock {
  const translatedText = PHRASES.find(([french]) => french === text)?.[LANGUAGES.indexOf(target)];
  const isMissing = translatedText === undefined && /\p{L}/u.test(text);
  return { text, translatedText: translatedText ?? text, isMissing };
}

function getStatus(controls: FakeControls, request: LensRequest): Translation["status"] {
  const { translationResult, cameraScene } = controls.getState();
  const hasNoText = translationResult === "no_text" || (cameraScene ?? "menu") !== "menu";
  if (hasNoText && request.text === undefined) return "no_text";
  if (translationResult === "source_unknown" && !request.sourceLanguage) return "source_unknown";
  return request.targetLanguage === "fr" ? "same_language" : "translated";
}

/** Reads every photo as the French menu, unless the camera shows another scene. */
export function translatePhoto(controls: FakeControls, request: LensRequest): LensResult {
  const { targetLanguage = "en" } = request;
  const status = getStatus(controls, request);
  const recognizedText = status === "no_text" ? "" : (request.text ?? MENU_TEXT);
  const cellLanguage = status === "translated" ? targetLanguage : "fr";
  const cellPattern = /[^\n\t]+/g;
  const isPhoto = request.text === undefined;
  return {
    captureId: "fake-capture",
    labels: [],
    matches: [],
    recognizedText,
    translatedText: recognizedText.replace(
      cellPattern,
      (cell) => translateCell(cell, cellLanguage).translatedText,
    ),
    translation: {
      status,
      sourceLanguage: status === "translated" || status === "same_language" ? "fr" : undefined,
      targetLanguage,
      photoAspectRatio: isPhoto && status !== "no_text" ? 0.75 : undefined,
      blocks: (recognizedText.match(cellPattern) ?? []).map((cell, index) => ({
        ...translateCell(cell, cellLanguage),
        placement: isPhoto ? MENU_PLACEMENTS[index] : undefined,
      })),
    },
  };
}

export function createFakeTranslationApi(): TranslationApi {
  const pairs = LANGUAGES.flatMap((source) =>
    LANGUAGES.filter((target) => target !== source).map((target) => ({
      source,
      target,
      isPhrasesOnly: source === "de" || target === "de",
    })),
  );
  return {
    listTranslationLanguages: async () => ({
      languages: [...LANGUAGES, "ru", "uk"],
      pairs: [...pairs, { source: "ru", target: "uk", isPhrasesOnly: false }],
    }),
  };
}
