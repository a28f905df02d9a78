import { create, type AxiosProgressEvent } from "axios";

import { ApiError } from "./api-error";
import { postEventStream } from "./event-stream";

const DELTA = 'event: delta\ndata: {"text":"Hi"}\n\n';
const DONE = 'event: done\ndata: {"id":"1"}\n\n';

/** Reports each of `progressTexts` as the response so far, then ends with `outcome`. */
function readStream(progressTexts: string[], outcome: string | Error) {
  const http = create({
    async adapter(config) {
      for (const responseText of progressTexts) {
        config.onDownloadProgress?.({ event: { target: { responseText } } } as AxiosProgressEvent);
      }
      if (outcome instanceof Error) throw outcome;
      return { data: outcome, status: 200, statusText: "OK", headers: {}, config };
    },
  });
  const onEvent = jest.fn();
  return { onEvent, result: postEventStream(http, "/stream", {}, { onEvent }) };
}

test("an event that is split across progress reports is delivered once", async () => {
  const { onEvent, result } = readStream([DELTA.slice(0, 20), DELTA], DELTA + DONE);

  await expect(result).resolves.toEqual({ id: "1" });
  expect(onEvent.mock.calls).toEqual([["delta", { text: "Hi" }]]);
});

test("an error event rejects with its problem", async () => {
  const { result } = readStream([], 'event: error\ndata: {"status":503,"code":"timeout"}\n\n');

  await expect(result).rejects.toMatchObject({ problem: { code: "timeout" } });
});

test.each([
  ["ends without done", DELTA],
  ["loses its connection", new ApiError("unreachable")],
])("a stream that %s is interrupted", async (_name, outcome) => {
  const { result } = readStream([DELTA], outcome);

  await expect(result).rejects.toMatchObject({ problem: { code: "interrupted_stream" } });
});

test("a request without any response is unreachable", async () => {
  const { result } = readStream([], new ApiError("unreachable"));

  await expect(result).rejects.toMatchObject({ kind: "unreachable" });
});
