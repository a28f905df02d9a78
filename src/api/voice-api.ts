import type { AxiosInstance } from "axios";

import type { AudioClip } from "@/platform/recorder";

import { postForm } from "./form-upload";
import type { Schemas } from "./types";

type TranscriptionRequest = Omit<Schemas["TranscriptionRequest"], "audio"> & {
  audio: AudioClip;
};

export interface VoiceApi {
  /** Resolves to "" when the clip has no speech. */
  transcribeAudio(request: TranscriptionRequest, signal?: AbortSignal): Promise<string>;
}

export function createVoiceApi(http: AxiosInstance): VoiceApi {
  return {
    transcribeAudio: async (request, signal) =>
      (await postForm<Schemas["Transcription"]>(http, "/transcriptions", request, signal)).text,
  };
}
