import { z } from "zod";

import type { SearchApi } from "@/api/search-api";
import type { Authorization } from "@/platform/auth-browser";

import { defineQueuedOperation, findNextOperation, removeOperations } from "./offline-queue";
import { removeQueuedSearches } from "./queued-searches";
import { endSession, getUserId, useSessionStore } from "./session";
import { getRequestLocale, useSettingsStore, type Settings } from "./settings";

const enqueueUserUpdate = defineQueuedOperation({
  type: "updateUser",
  schema: z
    .object({ region: z.string(), language: z.string(), saveHistory: z.boolean() })
    .partial(),
  scope: "account",
  execute: (api, update) => api.updateUser(update),
});

// The tokens stay in secure storage, so the payload is empty.
const enqueueRevocation = defineQueuedOperation({
  type: "deleteSession",
  schema: z.object({}),
  scope: "device",
  async execute(api) {
    for (const token of useSessionStore.getState().tokensToRevoke) {
      await api.deleteSession(token);
      useSessionStore.setState(({ tokensToRevoke }) => ({
        tokensToRevoke: tokensToRevoke.filter((candidate) => candidate !== token),
      }));
    }
  },
});

/** Changes settings on the device and, for a signed-in user, in the account. */
export function updateAccountSettings(update: Partial<Omit<Settings, "appearance">>): void {
  const { region, language, saveHistory } = update;
  useSettingsStore.setState(update);
  enqueueUserUpdate({ region, language, saveHistory });
}

/** Takes over save history from the account, where another device may have changed it. */
export async function syncAccountSettings(api: SearchApi): Promise<boolean> {
  const settings = useSettingsStore.getState();
  if (findNextOperation()) return false;
  const { id, saveHistory } = await api.getUser();
  if (useSettingsStore.getState() !== settings || getUserId() !== id) return false;
  useSettingsStore.setState({ saveHistory });
  return true;
}

/** Starts a session, and returns its e-mail address. */
export async function signIn(api: SearchApi, authorization: Authorization): Promise<string> {
  const settings = useSettingsStore.getState();
  const { token, user } = await api.createSession({
    ...authorization,
    ...getRequestLocale(),
    saveHistory: settings.saveHistory,
  });
  const { id, displayName, email } = user;
  useSessionStore.setState({
    session: { token, user: { id, displayName, email } },
    hasExpired: false,
  });

  // A choice made on this device wins over the account's, and signing in never turns history on.
  updateAccountSettings({
    region: settings.hasChosenRegion ? settings.region : user.region,
    language: settings.hasChosenLanguage ? settings.language : user.language,
    hasChosenRegion: settings.hasChosenRegion || user.region !== settings.region,
    hasChosenLanguage: settings.hasChosenLanguage || user.language !== settings.language,
    saveHistory: settings.saveHistory && user.saveHistory,
  });
  return email;
}

/** Signs out at once, also offline. Queued deletions wait for the user's next sign-in. */
export function signOut(): void {
  const { session, tokensToRevoke } = useSessionStore.getState();
  if (!session) return;
  removeQueuedSearches((search) => search.userId === session.user.id);
  useSessionStore.setState({ tokensToRevoke: [...tokensToRevoke, session.token] });
  endSession();
  enqueueRevocation({});
}

export async function deleteAccount(api: SearchApi): Promise<void> {
  const userId = getUserId();
  if (!userId) return;
  await api.deleteUser();
  removeOperations((operation) => operation.userId === userId);
  removeQueuedSearches((search) => search.userId === userId);
  endSession();
}
