import type { ResultItem } from "@/api/types";

import { getImageUrl } from "./images";
import { createResultItem } from "./pages";

function createPage(
  title: string,
  source: string,
  image: number,
  fields?: Partial<ResultItem>,
): ResultItem {
  const host = source.toLowerCase().replaceAll(" ", "");
  const url = `http://${host}.example/${title.toLowerCase().replace(/\W+/g, "-")}`;
  return createResultItem({
    title,
    url,
    source,
    snippet: "",
    imageUrl: getImageUrl(image),
    ...fields,
  });
}

function createProduct(
  title: string,
  source: string,
  image: number,
  price: string,
  availability: "in_stock" | "out_of_stock" = "in_stock",
): ResultItem {
  return createPage(title, source, image, { offer: { price, currency: "USD", availability } });
}

export const RED_SHOE = createProduct(
  "Tempo Racer, scarlet",
  "Pace",
  require("../sites/images/tempo-racer-scarlet.jpg"),
  "119.00",
);

export const BLUE_SHOES = [
  createProduct(
    "Road Runner, cobalt",
    "Pace",
    require("../sites/images/road-runner-cobalt.jpg"),
    "64.00",
  ),
  createProduct(
    "Daily Trainer, ocean",
    "Outfit",
    require("../sites/images/daily-trainer-ocean.jpg"),
    "72.00",
  ),
  createProduct(
    "Canvas Low, navy",
    "Outfit",
    require("../sites/images/canvas-low-navy.jpg"),
    "49.50",
  ),
  createProduct(
    "Trail Grip, marine",
    "Pace",
    require("../sites/images/trail-grip-marine.jpg"),
    "85.00",
    "out_of_stock",
  ),
];

export const OTHER_SHOES = [
  createProduct(
    "Long Run, tangerine",
    "Pace",
    require("../sites/images/long-run-tangerine.jpg"),
    "98.00",
  ),
  createProduct(
    "Fell Climber, moss",
    "Pace",
    require("../sites/images/fell-climber-moss.jpg"),
    "105.00",
  ),
];

export const SHOE_CARE_PAGE = createPage(
  "How to clean running shoes",
  "Pace",
  require("../sites/images/shoe-wash.jpg"),
  {
    snippet: "Brush off dry mud, then scrub the uppers with warm water and a little soap.",
  },
);

export const SHOE_SOURCES = [
  { ...RED_SHOE, publishedAt: "2024-03-12T12:00:00Z" },
  createPage(
    "Six racing shoes for a first half marathon",
    "Trail Notes",
    require("../sites/images/tempo-racer-scarlet.jpg"),
    { publishedAt: "2025-09-02T12:00:00Z" },
  ),
];

export const ROBIN_PAGE = createPage(
  "European robin",
  "Wingspan",
  require("../sites/images/robin.jpg"),
  {
    snippet:
      "The European robin is a small songbird with an orange face and breast. It sings all year.",
  },
);

export const BIRD_PAGES = [
  ROBIN_PAGE,
  createPage("Feed birds in winter", "Wingspan", require("../sites/images/bluetit.jpg")),
];

export const PLANT_PAGES = [
  createPage("Monstera care", "Leafwise", require("../sites/images/monstera.jpg")),
  createPage("Yellow leaves", "Leafwise", require("../sites/images/monstera-yellow.jpg")),
  createPage("Pothos care", "Leafwise", require("../sites/images/pothos.jpg")),
];
