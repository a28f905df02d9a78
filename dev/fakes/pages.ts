import type { ResultItem } from "@/api/types";

import { getImageUrl } from "./images";

export function createResultItem(
  fields: Pick<ResultItem, "title" | "url" | "source" | "snippet"> & Partial<ResultItem>,
): ResultItem {
  return { id: fields.url, spamScore: 0, isVerifiedBusiness: false, ...fields };
}

export const SPLIT_ZIPPER_PAGE = createResultItem({
  title: "Fix a zipper that splits open",
  url: "http://mendit.example/fix-a-zipper-that-splits",
  source: "Mend It",
  snippet:
    "A zipper that splits usually has a worn slider. Squeeze each side of it gently with pliers.",
  imageUrl: getImageUrl(require("../sites/images/zipper.jpg")),
});

export const TENT_ZIPPER_PAGE = createResultItem({
  title: "Repair tent and jacket zippers",
  url: "http://trailnotes.example/repair-tent-zippers",
  source: "Trail Notes",
  snippet: "If a zipper sticks, rub the teeth with a pencil or wax. Brush out any grit first.",
  imageUrl: getImageUrl(require("../sites/images/tent.jpg")),
});

export const SLIDER_PAGE = createResultItem({
  title: "Replace a zipper slider",
  url: "http://stitchery.example/replace-a-slider",
  source: "Stitchery",
  snippet: "When squeezing does not fix the zipper, a new slider takes ten minutes to fit.",
});

export const UNVERIFIED_BUSINESS = createResultItem({
  title: "Same-day zipper repair",
  url: "http://quickstitch.example/",
  source: "Quick Stitch",
  snippet: "We fix any zipper while you wait. Call +1 202 555 0143.",
  phone: "+1 202 555 0143",
  business: { name: "Quick Stitch", category: "Tailor", hasPhone: true },
});

const VERIFIED_BUSINESS = createResultItem({
  title: "Alterations and zipper replacement",
  url: "http://stitchery.example/",
  source: "Stitchery",
  snippet: "Bring a coat, bag or tent, and we fix the zipper within two days.",
  isVerifiedBusiness: true,
  phone: "+1 202 555 0188",
  business: { name: "Stitchery", category: "Tailor", address: "14 Mill Lane", hasPhone: true },
});

export const SPAM_PAGE = createResultItem({
  title: "CHEAP zipper deals, best zipper fix",
  url: "http://zipperdeals.example/",
  source: "Zipper Deals",
  snippet: "Zipper fix zipper cheap zipper buy zipper now.",
  spamScore: 0.9,
});

export const WEATHER_PAGE = createResultItem({
  title: "How to read the weather from clouds",
  url: "http://fieldlight.example/clouds",
  source: "Fieldlight",
  snippet: "High, thin clouds that thicken through the day mean wet weather within 24 hours.",
  imageUrl: getImageUrl(require("../sites/images/storm.jpg")),
});

export const EGG_PAGE = createResultItem({
  title: "How long to boil an egg",
  url: "http://simmer.example/boil-an-egg",
  source: "Simmer",
  snippet: "Boil an egg for 6 minutes for a runny yolk and 10 minutes for a firm one.",
  imageUrl: getImageUrl(require("../sites/images/eggs.jpg")),
});

export const PAGES = [
  SPLIT_ZIPPER_PAGE,
  UNVERIFIED_BUSINESS,
  TENT_ZIPPER_PAGE,
  SPAM_PAGE,
  VERIFIED_BUSINESS,
  SLIDER_PAGE,
  WEATHER_PAGE,
  EGG_PAGE,
];

/** The canned overviews, by the page that ranks first. */
export const OVERVIEWS = new Map([
  [
    SPLIT_ZIPPER_PAGE.id,
    {
      text:
        "A zipper that splits usually has a worn slider. [1] Squeeze each side of it gently with pliers. [1] " +
        "If a zipper sticks, rub the teeth with a pencil or wax. [2] A new slider takes ten minutes to fit. [3]",
      citations: [SPLIT_ZIPPER_PAGE, TENT_ZIPPER_PAGE, SLIDER_PAGE],
    },
  ],
  [
    EGG_PAGE.id,
    {
      text:
        "Boil an egg for 6 minutes for a runny yolk and 10 minutes for a firm one. [1]\n" +
        "1. Lower the eggs into boiling water with a spoon. [1]\n" +
        "2. Start a timer and keep the water at a gentle boil. [1]\n" +
        "3. Cool them in cold water before peeling. [1]",
      citations: [EGG_PAGE],
    },
  ],
]);
