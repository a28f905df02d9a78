import type { TFunction } from "i18next";

import { convertToPlainText } from "@/lib/answer-text";
import { formatWithSources } from "@/lib/citations";
import type { Message } from "@/stores/thread-model";

/** Capitalizes the first word unless it is a name such as "iPhone". A photo question has no text. */
export function formatTitle(title: string, t: TFunction<"aiMode">): string {
  return title.replace(/^\p{Ll}(?!\p{Lu})/u, (letter) => letter.toUpperCase()) || t("photoTitle");
}

/** Formats messages for sharing or copying. Each answer is followed by its numbered links. */
export function formatMessages(messages: Message[]): string {
  return messages
    .filter((message) => message.status === "done" && message.text && !message.isImageCreation)
    .map(({ role, text, links }) =>
      role === "user" ? text : formatWithSources(convertToPlainText(text), links),
    )
    .join("\n\n");
}
