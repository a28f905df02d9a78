import { fireEvent, screen } from "@testing-library/react-native";

import type { AnswerRequest } from "@/api/ai-mode-api";
import type { Services } from "@/platform/services";
import type { Message } from "@/stores/thread-model";
import { useThreadsStore } from "@/stores/threads";

import { pressButton } from "./render-app";

export function typeMessage(text: string): void {
  fireEvent.changeText(screen.getByPlaceholderText(/^(Ask a|Describe)/), text);
}

export async function sendMessage(text: string): Promise<void> {
  typeMessage(text);
  await pressButton("Send");
}

export async function waitForAnswer(): Promise<void> {
  await screen.findByRole("button", { name: "Regenerate" });
}

/** The messages of every thread on the device. */
export function listMessages(): Message[] {
  return Object.values(useThreadsStore.getState().threads).flatMap((thread) => thread.messages);
}

export function listAnswerRequests({ api }: Services): AnswerRequest[] {
  return jest.mocked(api.streamAnswer).mock.calls.map(([, request]) => request);
}
