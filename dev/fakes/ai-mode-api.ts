import type { AiModeApi, AnswerRequest, ServerMessage } from "@/api/ai-mode-api";
import { ApiError } from "@/api/api-error";

import { FAKE_USER } from "./account-api";
import { ALTERNATIVE_ANSWER, EXAMPLE_PROMPTS, findCannedAnswer } from "./answers";
import type { FakeControls } from "./controls";
import { createHttpError } from "./errors";
import generatedImage from "./generated-image.json";

const EVENT_INTERVAL_MS = 120;
const IMAGE_PROGRESS_EVENTS = 4;

export function createFakeAiModeApi(controls: FakeControls): AiModeApi {
  /** Waits for the next event of a stream, which the `streamFault` setting can withhold or cut. */
  function waitForEvent(eventIndex: number, signal?: AbortSignal): Promise<void> {
    const fault = eventIndex >= 2 ? controls.getState().streamFault : null;
    return new Promise((resolve, reject) => {
      const cancel = (): void => reject(new ApiError("cancelled"));
      if (signal?.aborted) cancel();
      signal?.addEventListener("abort", cancel);
      if (fault === "cut") reject(createHttpError(502, "interrupted_stream"));
      if (fault !== "stall") setTimeout(resolve, EVENT_INTERVAL_MS);
    });
  }

  function storeMessages(request: AnswerRequest, answer: ServerMessage): void {
    const sent = request.messages
      .filter((message) => !message.isStored)
      .map(({ id, role, text, links = [] }) => ({ ...answer, id, role, text, links }));
    controls.setState(({ accountMessages }) => {
      const byId = new Map([...accountMessages, ...sent, answer].map((item) => [item.id, item]));
      return { accountMessages: [...byId.values()] };
    });
  }

  function listStoredMessages(threadId: string): ServerMessage[] {
    const { accountMessages } = controls.getState();
    const messages = accountMessages.filter((message) => message.threadId === threadId);
    if (messages.length === 0) throw createHttpError(404, "thread_not_found");
    return messages.map((message) => ({ ...message, isStored: true }));
  }

  return {
    async streamAnswer(threadId, request, listener, signal) {
      const question = request.messages.findLast((message) => message.role === "user");
      const canned =
        request.action === "regenerate" || request.action === "continue"
          ? ALTERNATIVE_ANSWER
          : findCannedAnswer(question?.text ?? "");
      listener.onLinks(canned.links);
      for (const [index, line] of canned.text.split(/(?<=\n)(?!\n)/).entries()) {
        await waitForEvent(index, signal);
        listener.onText(line);
      }
      const answer: ServerMessage = {
        ...canned,
        id: request.answerId ?? threadId,
        threadId,
        role: "assistant",
        status: "done",
        createdAt: new Date().toISOString(),
        isStored: !request.deviceOnly,
      };
      if (answer.isStored) storeMessages(request, answer);
      return answer;
    },
    async generateImage(_request, onProgress, signal) {
      for (let index = 0; index < IMAGE_PROGRESS_EVENTS; index++) {
        await waitForEvent(index, signal);
        onProgress({ elapsedSeconds: index * 8, expectedSeconds: 24 });
      }
      return generatedImage;
    },
    listExamplePrompts: async () => EXAMPLE_PROMPTS,
    async listThreads() {
      const ids = new Set(controls.getState().accountMessages.map((message) => message.threadId));
      return [...ids].map((id) => {
        const messages = listStoredMessages(id);
        const { text: title = "", createdAt = "" } = messages[0] ?? {};
        const updatedAt = messages.at(-1)?.createdAt ?? createdAt;
        return { id, userId: FAKE_USER.id, title, createdAt, updatedAt };
      });
    },
    listMessages: async (threadId) => listStoredMessages(threadId),
    async deleteThread(threadId) {
      listStoredMessages(threadId);
      controls.setState(({ accountMessages }) => ({
        accountMessages: accountMessages.filter((message) => message.threadId !== threadId),
      }));
    },
  };
}
