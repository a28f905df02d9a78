import { convertToPlainText } from "@/lib/answer-text";
import { formatWithSources } from "@/lib/citations";
import type { Message } from "@/stores/thread-model";

/** Formats messages for sharing or copying. Each answer is followed by its numbered links. */
export function formatMessages(messages: Message[]): string {
  return messages
    .filter((message) => message.status === "done" && message.text && !message.isImageCreation)
    .map(({ role, text, links }) =>
      role === "user" ? text : formatWithSources(convertToPlainText(text), links),
    )
    .join("\n\n");
}
