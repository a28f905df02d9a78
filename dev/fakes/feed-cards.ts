import type { FeedCard } from "@/api/feed-api";

import { getImageUrl } from "./images";

const HOUR_MS = 3_600_000;

const SITES = {
  trailnotes: {
    host: "trailnotes.example",
    name: "Trail Notes",
    interest: "Hiking",
    icon: require("../sites/trailnotes.example/icon.png"),
  },
  leafwise: {
    host: "leafwise.example",
    name: "Leafwise",
    interest: "Plants",
    icon: require("../sites/leafwise.example/icon.png"),
  },
  simmer: {
    host: "simmer.example",
    name: "Simmer",
    interest: "Cooking",
    icon: require("../sites/simmer.example/icon.png"),
  },
  wingspan: {
    host: "wingspan.example",
    name: "Wingspan",
    interest: "Nature",
    icon: require("../sites/wingspan.example/icon.png"),
  },
  wayfare: {
    host: "wayfare.example",
    name: "Wayfare",
    interest: "Travel",
    icon: require("../sites/wayfare.example/icon.png"),
  },
  pace: {
    host: "pace.example",
    name: "Pace",
    interest: "Running",
    icon: require("../sites/pace.example/icon.png"),
  },
  fieldlight: {
    host: "fieldlight.example",
    name: "Fieldlight",
    interest: "Science",
    icon: require("../sites/fieldlight.example/icon.png"),
  },
  mendit: {
    host: "mendit.example",
    name: "Mend It",
    interest: "DIY",
    icon: require("../sites/mendit.example/icon.png"),
  },
  cadence: {
    host: "cadence.example",
    name: "Cadence",
    interest: "Music",
    icon: require("../sites/cadence.example/icon.png"),
  },
};

interface Story extends Pick<FeedCard, "title" | "summary"> {
  site: (typeof SITES)[keyof typeof SITES];
  slug: string;
  ageHours: number;
  kind?: FeedCard["kind"];
  image: number;
}

const STORIES: Story[] = [
  {
    site: SITES.trailnotes,
    slug: "ridge-walks-at-golden-hour",
    title: "Why ridge walks are best in the last hour of daylight",
    summary:
      "A ridge looks its best in the hour before sunset, when low light throws long shadows and separates one line of hills from the next.",
    ageHours: 1,
    image: require("../sites/images/ridge.jpg"),
  },
  {
    site: SITES.leafwise,
    slug: "monstera-care",
    title: "Monstera care: light, water and bigger leaves",
    summary:
      "A monstera grows best in bright indirect light and a chunky, fast-draining potting mix.",
    ageHours: 2,
    image: require("../sites/images/monstera.jpg"),
  },
  {
    site: SITES.simmer,
    slug: "how-long-to-boil-an-egg",
    title: "How long to boil an egg: soft, jammy or hard",
    summary:
      "Boil an egg for 6 minutes for a runny yolk, 8 minutes for a jammy yolk and 11 minutes for a hard yolk.",
    ageHours: 3,
    image: require("../sites/images/eggs.jpg"),
  },
  {
    site: SITES.wingspan,
    slug: "european-robin",
    title: "The robin sings all winter. Here is why",
    summary:
      "The European robin is a small songbird with an orange-red face and breast, a brown back and a pale belly.",
    ageHours: 3,
    image: require("../sites/images/robin.jpg"),
  },
  {
    site: SITES.wayfare,
    slug: "weekend-in-lisbon",
    title: "A weekend in Lisbon: a two-day plan",
    summary:
      "A weekend in Lisbon is enough for the old quarter of Alfama on Saturday and the riverside district of Belém on Sunday.",
    ageHours: 4,
    image: require("../sites/images/town.jpg"),
  },
  {
    site: SITES.pace,
    slug: "when-to-replace-running-shoes",
    title: "How to tell when running shoes are worn out",
    summary:
      "Replace running shoes after 500 to 800 kilometers, or sooner if the cushioning feels flat.",
    ageHours: 5,
    image: require("../sites/images/shoe-editorial.jpg"),
  },
  {
    site: SITES.fieldlight,
    slug: "how-rainbows-form",
    title: "How rainbows form, and why no two people see the same one",
    summary:
      "A rainbow forms when sunlight is refracted as it enters a raindrop, reflected off the back of the drop and refracted again as it leaves.",
    ageHours: 5,
    image: require("../sites/images/rainbow.jpg"),
  },
  {
    site: SITES.fieldlight,
    slug: "northern-lights",
    title: "Long winter nights bring the northern lights into view",
    summary:
      "The northern lights appear when charged particles, energized by the solar wind, strike oxygen and nitrogen high in the atmosphere.",
    ageHours: 6,
    kind: "news",
    image: require("../sites/images/aurora.jpg"),
  },
  {
    site: SITES.mendit,
    slug: "fix-a-zipper-that-splits",
    title: "Fix a zipper that splits open",
    summary:
      "A zipper that splits open behind the slider usually has a worn slider, not broken teeth.",
    ageHours: 7,
    image: require("../sites/images/zipper.jpg"),
  },
  {
    site: SITES.trailnotes,
    slug: "weekend-hiking-trip-plan",
    title: "Plan a weekend hiking trip, from Friday to Sunday",
    summary:
      "A good first weekend hiking trip has one campsite, one long day of about 12 kilometers and a short walk on Sunday.",
    ageHours: 9,
    image: require("../sites/images/lake.jpg"),
  },
  {
    site: SITES.mendit,
    slug: "fix-a-flat-bike-tire",
    title: "Fix a flat bike tire in fifteen minutes",
    summary:
      "To fix a flat bike tire, remove the inner tube, patch the hole and check the tire for whatever caused the puncture.",
    ageHours: 11,
    kind: "video",
    image: require("../sites/images/bicycle.jpg"),
  },
  {
    site: SITES.simmer,
    slug: "fluffy-pancakes",
    title: "Fluffy pancakes from one bowl",
    summary:
      "Fluffy pancakes come from fresh baking powder and a lumpy batter that rests for ten minutes.",
    ageHours: 13,
    kind: "video",
    image: require("../sites/images/pancakes.jpg"),
  },
  {
    site: SITES.cadence,
    slug: "care-for-vinyl-records",
    title: "Vinyl is back: how to keep records sounding new",
    summary:
      "Vinyl records last for decades when they are stored upright, kept away from heat and brushed before each play.",
    ageHours: 14,
    kind: "news",
    image: require("../sites/images/vinyl.jpg"),
  },
  {
    site: SITES.wayfare,
    slug: "pack-a-carry-on",
    title: "Pack for a week in one carry-on bag",
    summary:
      "A week of clothes fits in a carry-on bag if you bring five tops, two pairs of trousers and one spare pair of shoes.",
    ageHours: 15,
    image: require("../sites/images/balloons.jpg"),
  },
  {
    site: SITES.trailnotes,
    slug: "day-hike-packing-list",
    title: "What to pack for a day hike",
    summary:
      "For a day hike, pack water, food, a map, a rain jacket, a warm layer, a headlamp and a first aid kit.",
    ageHours: 19,
    image: require("../sites/images/forest.jpg"),
  },
  {
    site: SITES.pace,
    slug: "first-5k",
    title: "Train for your first 5K in nine weeks",
    summary:
      "A beginner can train for a 5K in about nine weeks by alternating running and walking three times a week.",
    ageHours: 24,
    image: require("../sites/images/track.jpg"),
  },
];

/** Returns cards for pages of the fixture sites, newest first. An interest's id is its name. */
export function createFeedCards(): FeedCard[] {
  return STORIES.map(({ site, slug, title, summary, ageHours, kind = "article", image }) => ({
    id: slug,
    interestId: site.interest,
    interestName: site.interest,
    kind,
    title,
    summary,
    url: `http://${site.host}/${slug}`,
    source: site.name,
    imageUrl: getImageUrl(image),
    iconUrl: getImageUrl(site.icon),
    publishedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
    dismissed: false,
  }));
}
