import { z } from "zod";

import type { Interest } from "@/api/feed-api";

import { defineQueuedOperation } from "./offline-queue";
import { createPersistedStore } from "./persisted-store";
import { registerUserData } from "./user-data";

export const FOLLOW_OPERATION_TYPE = "feed.follow";

const interestSchema = z.object({
  id: z.string(),
  name: z.string(),
  followed: z.boolean(),
  weight: z.number(),
  imageUrl: z.string().optional(),
});

interface InterestsState {
  /** The signed-in user's interests, or null before they have loaded. */
  interests: Interest[] | null;
  /** Counts the changes made on this device. Server data from before a change is outdated. */
  revision: number;
}

export const useInterestsStore = createPersistedStore<InterestsState>({
  name: "interests",
  version: 1,
  schema: z.object({ interests: z.array(interestSchema).nullable(), revision: z.number() }),
  initialState: { interests: null, revision: 0 },
});

registerUserData({
  clearAccount: () =>
    useInterestsStore.setState(({ revision }) => ({ interests: null, revision: revision + 1 })),
});

const enqueueFollow = defineQueuedOperation({
  type: FOLLOW_OPERATION_TYPE,
  schema: z.object({ interestId: z.string(), followed: z.boolean() }),
  scope: "account",
  execute: (api, { interestId, followed }) => api.updateInterest(interestId, followed),
});

export function setInterestFollowed(interestId: string, followed: boolean): void {
  enqueueFollow({ interestId, followed });
  useInterestsStore.setState(({ interests, revision }) => ({
    revision: revision + 1,
    interests: (interests ?? []).map((interest) =>
      interest.id === interestId ? { ...interest, followed, weight: followed ? 1 : 0 } : interest,
    ),
  }));
}

export function useFollowedInterestCount(): number | undefined {
  return useInterestsStore((state) => state.interests?.filter(({ followed }) => followed).length);
}
