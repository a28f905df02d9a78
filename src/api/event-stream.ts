import type { AxiosInstance } from "axios";
import { createParser } from "eventsource-parser";

import { ApiError, isUnreachable } from "./api-error";
import type { Problem } from "./types";

interface EventStreamOptions {
  /** Receives each event but the final `done` or `error`, with its decoded data. */
  onEvent: (name: string, data: unknown) => void;
  signal?: AbortSignal;
  /** Covers the whole stream. */
  timeoutMs?: number;
}

const INTERRUPTED_STREAM: Problem = {
  title: "Interrupted stream",
  status: 502,
  code: "interrupted_stream",
  detail: "the stream ended without a done or error event",
};

/** Posts `body`, reads the Server-Sent Events of the response, and resolves to the data of `done`. */
export async function postEventStream<Result>(
  http: AxiosInstance,
  path: string,
  body: unknown,
  { onEvent, signal, timeoutMs }: EventStreamOptions,
): Promise<Result> {
  let result: Result | undefined;
  let problem = INTERRUPTED_STREAM;
  let parsedLength = 0;
  let isSettled = false;

  const parser = createParser({
    onEvent({ event = "message", data }) {
      if (event === "done") result = JSON.parse(data);
      else if (event === "error") problem = JSON.parse(data);
      else onEvent(event, JSON.parse(data));
    },
  });
  function parseNewText(responseText: string): void {
    // axios throttles progress events, so one can arrive after the response.
    if (isSettled || responseText.length <= parsedLength) return;
    const newText = responseText.slice(parsedLength);
    parsedLength = responseText.length;
    parser.feed(newText);
  }

  try {
    const { data } = await http.post<string>(path, body, {
      signal,
      timeout: timeoutMs,
      responseType: "text",
      headers: { Accept: "text/event-stream" },
      onDownloadProgress: ({ event }) => parseNewText(event?.target?.responseText ?? ""),
    });
    parseNewText(data);
  } catch (error) {
    // A connection that is cut after the server has answered does not mean that the app is offline.
    if (!isUnreachable(error) || parsedLength === 0) throw error;
  } finally {
    isSettled = true;
  }
  if (result === undefined) throw new ApiError("http", problem);
  return result;
}
