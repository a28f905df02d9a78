import type { components } from "./schema";

export type Schemas = components["schemas"];

export type InputType = Schemas["InputType"];
export type Overview = Schemas["Overview"];
export type Problem = Schemas["Problem"];
export type QuizItem = Schemas["QuizItem"];
export type ResultItem = Schemas["ResultItem"];
export type Solution = Schemas["Solution"];
export type SolutionStep = Schemas["SolutionStep"];
