import type { ServerMessage } from "@/api/ai-mode-api";

import { EGG_PAGE, SLIDER_PAGE, SPLIT_ZIPPER_PAGE, TENT_ZIPPER_PAGE } from "./pages";
import { PLANT_ANSWER, WATERING_ANSWER } from "./plant-answers";

export type CannedAnswer = Pick<
  ServerMessage,
  "text" | "links" | "kind" | "subject" | "relatedQuestions" | "canContinue"
>;

const ZIPPER_PAGES = [SPLIT_ZIPPER_PAGE, TENT_ZIPPER_PAGE, SLIDER_PAGE];

export const EXAMPLE_PROMPTS = [
  "How do I fix a zipper that splits?",
  "How long should I boil an egg?",
  "Metal vs coil zippers",
  "What tools repair a zipper?",
];

export const TOOLS_ANSWER: CannedAnswer = {
  kind: "generated",
  subject: "zipper",
  text:
    "Three things cover most repairs:\n\n" +
    "- **Needle-nose pliers** for the slider [1]\n" +
    "- **A pencil or wax** for the teeth [2]\n" +
    "- **A seam ripper** for the top stop [3]",
  links: ZIPPER_PAGES,
  relatedQuestions: ["How do I replace the slider?", "What if teeth are missing?"],
};

export const STEPS_ANSWER: CannedAnswer = {
  kind: "quoted",
  subject: "zipper",
  text:
    "A zipper that splits usually has a worn slider. [1]\n\n" +
    "1. Move the slider to the bottom of the zipper. [1]\n" +
    "2. Squeeze each side of it gently with pliers. [1]\n" +
    "3. Close the zipper, and repeat if the teeth still separate. [1]",
  links: ZIPPER_PAGES,
  relatedQuestions: ["What tools do I need?", "Metal vs coil zippers"],
};

export const COMPARISON_ANSWER: CannedAnswer = {
  kind: "generated",
  subject: "zippers",
  text:
    "Metal lasts longer, while coil bends around curves. [1]\n\n" +
    "### Metal\n\n- A missing tooth cannot be repaired. [1]\n- Wax keeps it running smoothly. [2]\n\n" +
    "### Coil\n\n- Grit wears the slider, so brush it out. [2]\n\n" +
    "| Type | Best for | Slider mark |\n|---|---|---|\n| Metal | Jeans and bags | `5` |\n| Coil | Tents | `5C` |",
  links: ZIPPER_PAGES,
  canContinue: true,
};

export const ALTERNATIVE_ANSWER: CannedAnswer = {
  kind: "quoted",
  subject: "zipper",
  text: "When squeezing does not fix the zipper, a new slider takes ten minutes to fit. [1]",
  links: [SLIDER_PAGE],
};

const EGG_ANSWER: CannedAnswer = {
  kind: "quoted",
  subject: "egg",
  text: "Boil an egg for 6 minutes for a runny yolk and 10 minutes for a firm one. [1]",
  links: [EGG_PAGE],
};

const NO_ANSWER: CannedAnswer = {
  kind: "none",
  text: "I couldn't find an answer to that in the pages this server has indexed.",
  links: [TENT_ZIPPER_PAGE],
};

const ANSWERS: [RegExp, CannedAnswer][] = [
  [/tool/i, TOOLS_ANSWER],
  [/ vs /i, COMPARISON_ANSWER],
  [/plant/i, PLANT_ANSWER],
  [/water/i, WATERING_ANSWER],
  [/egg/i, EGG_ANSWER],
  [/replace|missing/i, ALTERNATIVE_ANSWER],
  [/zipper|this|^$/i, STEPS_ANSWER],
];

export function findCannedAnswer(question: string): CannedAnswer {
  return ANSWERS.find(([pattern]) => pattern.test(question))?.[1] ?? NO_ANSWER;
}
