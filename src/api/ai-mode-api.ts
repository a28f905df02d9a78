import type { AxiosInstance } from "axios";

import { postEventStream } from "./event-stream";
import type { ResultItem, Schemas } from "./types";

/** The one exception to the 30 s timeout: an image takes minutes on a server without a GPU. */
const IMAGE_TIMEOUT_MS = 180_000;

export type AnswerRequest = Schemas["AnswerRequest"];
export type ServerMessage = Schemas["Message"];
type ServerThread = Schemas["Thread"];
type ImageProgress = Schemas["ProgressEvent"];

export interface AnswerListener {
  onLinks(links: ResultItem[]): void;
  /** Receives whole sentences to append. */
  onText(text: string): void;
}

export interface AiModeApi {
  /** Resolves to the final message. An `error` event or a cut stream rejects. */
  streamAnswer(
    threadId: string,
    request: AnswerRequest,
    listener: AnswerListener,
    signal?: AbortSignal,
  ): Promise<ServerMessage>;
  /** Creates an image, or edits the request's photo. */
  generateImage(
    request: Schemas["ImageGenerationRequest"],
    onProgress: (progress: ImageProgress) => void,
    signal?: AbortSignal,
  ): Promise<Schemas["GeneratedImage"]>;
  listExamplePrompts(language: string): Promise<string[]>;
  listThreads(): Promise<ServerThread[]>;
  listMessages(threadId: string): Promise<ServerMessage[]>;
  deleteThread(threadId: string): Promise<void>;
}

export function createAiModeApi(http: AxiosInstance): AiModeApi {
  return {
    streamAnswer: (threadId, request, listener, signal) =>
      postEventStream(http, `/threads/${threadId}/messages`, request, {
        signal,
        onEvent(name, data) {
          if (name === "links") listener.onLinks((data as Schemas["LinksEvent"]).links);
          if (name === "delta") listener.onText((data as Schemas["DeltaEvent"]).text);
        },
      }),
    generateImage: (request, onProgress, signal) =>
      postEventStream(http, "/image-generations", request, {
        signal,
        timeoutMs: IMAGE_TIMEOUT_MS,
        onEvent: (_name, data) => onProgress(data as ImageProgress),
      }),
    async listExamplePrompts(language) {
      const { data } = await http.get<Schemas["ExamplePromptsResponse"]>("/threads/examples", {
        params: { language },
      });
      return data.prompts;
    },
    listThreads: async () => (await http.get<Schemas["ThreadsResponse"]>("/threads")).data.threads,
    listMessages: async (threadId) =>
      (await http.get<Schemas["MessagesResponse"]>(`/threads/${threadId}/messages`)).data.messages,
    async deleteThread(threadId) {
      await http.delete(`/threads/${threadId}`);
    },
  };
}
