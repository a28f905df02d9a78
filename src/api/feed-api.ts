import type { AxiosInstance } from "axios";

import type { Schemas } from "./types";

export type FeedCard = Schemas["FeedCard"];
export type FeedPage = Schemas["FeedPage"];
export type Interest = Schemas["Interest"];

interface FeedRequest {
  region: string;
  language: string;
  cursor?: string;
}

export interface FeedApi {
  getFeed(request: FeedRequest, signal?: AbortSignal): Promise<FeedPage>;
  dismissCard(cardId: string, interestId: string): Promise<void>;
  restoreCard(cardId: string): Promise<void>;
  listInterests(signal?: AbortSignal): Promise<Interest[]>;
  updateInterest(interestId: string, followed: boolean): Promise<Interest>;
}

export function createFeedApi(http: AxiosInstance): FeedApi {
  return {
    async getFeed(params, signal) {
      const { data } = await http.get<FeedPage>("/feed", { params, signal });
      return data;
    },
    async dismissCard(cardId, interestId) {
      await http.post(`/feed/${cardId}/dismiss`, undefined, { params: { interestId } });
    },
    async restoreCard(cardId) {
      await http.delete(`/feed/${cardId}/dismiss`);
    },
    async listInterests(signal) {
      const { data } = await http.get<Schemas["InterestList"]>("/interests", { signal });
      return data.interests;
    },
    async updateInterest(interestId, followed) {
      const { data } = await http.put<Interest>(`/interests/${interestId}`, { followed });
      return data;
    },
  };
}
