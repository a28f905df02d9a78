import type { Services } from "@/platform/services";
import type { KeyValueStorage } from "@/platform/storage";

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

export function createFakeStorages({ session, ...stores }: StoreStates = {}): Pick<
  Services,
  "storage" | "secureStorage"
> {
  return {
    storage: createMemoryStorage(stores),
    secureStorage: createMemoryStorage(session ? { session } : {}),
  };
}
