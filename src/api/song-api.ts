import type { AxiosInstance } from "axios";

import type { AudioClip } from "@/platform/recorder";

import { postForm } from "./form-upload";
import type { Schemas } from "./types";

export type SongMatch = Schemas["SongMatch"];
export type SongSourceType = Schemas["SongSourceType"];
type SongRequest = Omit<Schemas["SongRequest"], "audio"> & { audio: AudioClip };

export interface SongApi {
  /** Resolves to the closest songs, best first, whatever their confidence. */
  identifySong(request: SongRequest, signal?: AbortSignal): Promise<SongMatch[]>;
}

export function createSongApi(http: AxiosInstance): SongApi {
  return {
    async identifySong(request, signal) {
      const { matches } = await postForm<Schemas["SongResponse"]>(http, "/song", request, signal);
      return matches;
    },
  };
}
