import type { NavigatorScreenParams } from "@react-navigation/native";

import type { InputType, Overview, QuizItem } from "@/api/types";

export const LENS_MODES = ["search", "translate", "homework", "shop", "identify"] as const;
export type LensMode = (typeof LENS_MODES)[number];

/** A photo, or the frame of a video, in the search box. */
export type Attachment = { photoUri: string; inputType: "image" | "video" };

export type ResultsParams = {
  query: string;
  inputType?: InputType;
  photoUri?: string;
  /** Identifies one submission: its screen, its history entry and its position in the queue. */
  entryId?: string;
};

export type AiModeParams = {
  /** Starts a thread with a search and its overview. */
  seed?: { query: string; overview: Overview };
  /** Reopens a thread. */
  threadId?: string;
  /** Starts a thread by sending this text. */
  prompt?: string;
  /** Starts a thread with this photo attached. */
  photoUri?: string;
};

export type LensResultsParams = {
  photoUri: string;
  mode: LensMode;
  addedWords?: string;
};

export type HomeStackParamList = {
  Home: undefined;
  Results: ResultsParams;
};

export type TabParamList = {
  HomeTab: NavigatorScreenParams<HomeStackParamList> | undefined;
  AiMode: AiModeParams | undefined;
  /** With `isFromLink`, live translation sends no frame before a tap. */
  Lens: { mode?: LensMode; isFromLink?: boolean } | undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** The search box, expanded, with the keyboard open. */
  Search: { query?: string; attachment?: Attachment } | undefined;
  LensResults: LensResultsParams;
  /** Homework without a photo. */
  Homework: undefined;
  /** `items` is the first round; without it the questions are requested for `problem`. */
  Quiz: { problem: string; items?: QuizItem[] };
  Live: { isFromLink?: boolean } | undefined;
  Song: undefined;
  History: undefined;
  FeedSettings: undefined;
  RegionPicker: undefined;
  LanguagePicker: undefined;
};

type AllParamList = RootStackParamList & TabParamList & HomeStackParamList;

export type RouteName = keyof AllParamList;
export type RouteParams<Name extends RouteName> = AllParamList[Name];

/** The props of the screen component for the route `Name`. */
export type ScreenProps<Name extends RouteName> = {
  route: { key: string; params?: RouteParams<Name> } & (undefined extends RouteParams<Name>
    ? unknown
    : { params: RouteParams<Name> });
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
