import { createFakeControls } from "@dev/fakes/controls";
import { createFakeStorages } from "@dev/fakes/storage";
import { z } from "zod";

import "@/i18n";

import { createPersistedStore, hydrateStores } from "./persisted-store";
import { useToastStore } from "./toast";

const options = { version: 1, schema: z.object({ count: z.number() }), initialState: { count: 0 } };
const firstStore = createPersistedStore({ name: "first", ...options });
const secondStore = createPersistedStore({ name: "second", ...options });

test.each([
  { name: "invalid JSON", value: "{" },
  { name: "a value that is not an object", value: "7" },
  { name: "a state that fails the schema", value: '{"version":1,"state":{"count":"x"}}' },
  { name: "another version", value: '{"version":2,"state":{"count":5}}' },
])("$name resets only its own store", async ({ value }) => {
  const storages = createFakeStorages(createFakeControls(), { second: { count: 2 } });
  firstStore.setState({ count: 1 });
  await storages.storage.setItem("querent.first", value);

  await hydrateStores(storages);

  expect([firstStore.getState(), secondStore.getState()]).toEqual([{ count: 0 }, { count: 2 }]);
});

test("a failed write is shown to the user", async () => {
  const storages = createFakeStorages(createFakeControls());
  await hydrateStores(storages);
  jest.spyOn(storages.storage, "setItem").mockRejectedValue(new Error("disk full"));

  await firstStore.setState({ count: 1 });

  expect(useToastStore.getState().toast.message).toBe("Changes couldn’t be saved on this device");
});
