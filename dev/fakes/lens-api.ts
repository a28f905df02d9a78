import type { LensApi, LensPrediction, LensRequest, LensResult, MatchType } from "@/api/lens-api";
import type { ResultItem } from "@/api/types";

import { SCENES } from "./camera";
import type { FakeControls } from "./controls";
import { solveHomework } from "./homework";
import {
  BIRD_PAGES,
  BLUE_SHOES,
  OTHER_SHOES,
  PLANT_PAGES,
  RED_SHOE,
  ROBIN_PAGE,
  SHOE_CARE_PAGE,
  SHOE_SOURCES,
} from "./lens-matches";
import { translatePhoto } from "./translation-api";

const EMPTY_RESULT: LensResult = { captureId: "fake-capture", labels: [], matches: [] };

function setType(matchType: MatchType, items: ResultItem[]): ResultItem[] {
  return items.map((item) => ({ ...item, matchType }));
}

function createResult(predictions: LensPrediction[], matches: ResultItem[]): LensResult {
  const isConfident = (predictions[0]?.confidence ?? 0) >= 0.65;
  return {
    ...EMPTY_RESULT,
    labels: predictions.map(({ name }) => name),
    predictions,
    isConfident,
    matches,
  };
}

function addWebResult(result: LensResult, webQuery: string, page: ResultItem): LensResult {
  const overview = {
    id: webQuery,
    query: webQuery,
    text: `${page.snippet} [1]`,
    citations: [page],
    generatedAt: new Date().toISOString(),
  };
  return { ...result, webQuery, overview, links: [page] };
}

function searchShoes(addedWords = ""): LensResult {
  const shoes = /blue/i.test(addedWords)
    ? [...BLUE_SHOES, ...OTHER_SHOES]
    : [RED_SHOE, ...OTHER_SHOES, ...BLUE_SHOES];
  const result = createResult(
    [
      { name: "Running shoe", confidence: 0.91 },
      { name: "Sandal", confidence: 0.04 },
    ],
    [
      ...setType("visual", [...shoes, SHOE_CARE_PAGE]),
      ...setType("shopping", shoes),
      ...setType("source", SHOE_SOURCES),
    ],
  );
  if (!/how|clean/i.test(addedWords)) return result;
  return { ...addWebResult(result, `${addedWords} running shoe`, SHOE_CARE_PAGE), isTask: true };
}

function searchVisually(controls: FakeControls, { mode, addedWords }: LensRequest): LensResult {
  const { cameraScene, lensResult } = controls.getState();
  if (lensResult === "empty") return EMPTY_RESULT;
  if (lensResult === "qr") {
    return {
      ...EMPTY_RESULT,
      barcodes: [{ kind: "qr", text: "http://simmer.example/french-onion-soup" }],
    };
  }
  if (lensResult === "barcode") {
    const matches = setType("shopping", [
      { ...RED_SHOE, offer: { ...RED_SHOE.offer, isBarcodeMatch: true } },
      ...OTHER_SHOES,
    ]);
    return { ...EMPTY_RESULT, barcodes: [{ kind: "product", text: "2000000000015" }], matches };
  }
  if (cameraScene === "plant") {
    const predictions = [
      { name: "Pot", confidence: 0.41 },
      { name: "Vase", confidence: 0.17 },
      { name: "Greenhouse", confidence: 0.06 },
    ];
    return createResult(predictions, setType("visual", PLANT_PAGES));
  }
  if (cameraScene === "bird") {
    const robin = {
      name: "European Robin",
      scientificName: "Erithacus rubecula",
      confidence: 0.94,
    };
    const result = createResult([robin], setType("visual", BIRD_PAGES));
    return mode === "identify" ? addWebResult(result, robin.name, ROBIN_PAGE) : result;
  }
  return searchShoes(addedWords);
}

export function createFakeLensApi(controls: FakeControls): LensApi {
  return {
    async analyzePhoto(request) {
      if (request.mode === "translate") return translatePhoto(controls, request);
      if (request.mode === "homework") return solveHomework(controls, request);
      return searchVisually(controls, request);
    },
    transformPhoto: async () => SCENES[controls.getState().cameraScene ?? "shoe"].uri,
  };
}
