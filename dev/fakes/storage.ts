import type { Services } from "@/platform/services";
import type { KeyValueStorage } from "@/platform/storage";

import { createFakeFlags, FAKE_TOKEN, FAKE_USER } from "./account-api";
import type { FakeControls } from "./controls";

/** The initial state of persisted stores of version 1, by store name. */
export type StoreStates = Record<string, object>;

function createMemoryStorage(stores: StoreStates): KeyValueStorage {
  const values = new Map(
    Object.entries(stores).map(([name, state]) => [
      `querent.${name}`,
      JSON.stringify({ state, version: 1 }),
    ]),
  );
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The storage of an app that has run before: it has cached the flags. */
export function createFakeStorages(
  controls: FakeControls,
  { session, ...stores }: StoreStates = {},
): Pick<Services, "storage" | "secureStorage"> {
  const settings = controls.getState();
  const fakeSession = settings.isSignedIn ? { token: FAKE_TOKEN, user: FAKE_USER } : null;
  return {
    storage: createMemoryStorage({ flags: createFakeFlags(settings), ...stores }),
    secureStorage: createMemoryStorage({ session: session ?? { session: fakeSession } }),
  };
}
