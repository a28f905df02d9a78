import type { CannedAnswer } from "./answers";
import { createResultItem } from "./pages";

const PLANT_PAGES = [
  createResultItem({
    title: "Monstera care: light, water and bigger leaves",
    url: "http://leafwise.example/monstera-care",
    source: "Leafwise",
    snippet: "Water a monstera every one to two weeks, when the top of the soil is dry.",
  }),
  createResultItem({
    title: "How often to water houseplants",
    url: "http://leafwise.example/how-often-to-water-houseplants",
    source: "Leafwise",
    snippet: "Check the soil with a finger before you water.",
  }),
  createResultItem({
    title: "How photosynthesis works",
    url: "http://fieldlight.example/photosynthesis",
    source: "Fieldlight",
    snippet: "Leaves turn light, water and carbon dioxide into sugar.",
  }),
];

export const PLANT_ANSWER: CannedAnswer = {
  kind: "quoted",
  subject: "monstera",
  text: "This looks like a monstera.\n\nIt grows best in bright indirect light. [1]",
  links: PLANT_PAGES,
};

export const WATERING_ANSWER: CannedAnswer = {
  kind: "quoted",
  subject: "monstera",
  text: "Water a monstera every one to two weeks, when the top of the soil is dry. [1]",
  links: PLANT_PAGES,
};
