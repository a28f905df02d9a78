import type { AccountApi, User } from "@/api/account-api";
import type { Schemas } from "@/api/types";
import type { AuthBrowser } from "@/platform/auth-browser";
import type { FeatureKey } from "@/stores/flags";

import type { FakeControls, FakeSettings } from "./controls";

const FEATURE_KEYS: FeatureKey[] = [
  "ai_mode",
  "regenerate",
  "image_create",
  "photo_transform",
  "lens",
  "translate",
  "homework",
  "identify",
  "song",
  "voice",
  "live",
  "feed",
];

export const FAKE_TOKEN = "fake-session-token";

export const FAKE_USER: User = {
  id: "5b0c7a52-3f0e-4d53-9a55-0c1f6d2b7e10",
  email: "alex@example.com",
  displayName: "Alex",
  region: "US",
  language: "en",
  saveHistory: true,
  createdAt: "2026-01-01T00:00:00Z",
};

export function createFakeFlags(settings: FakeSettings): Schemas["FlagsResponse"] {
  return {
    isSignInConfigured: true,
    flags: FEATURE_KEYS.map((key) => ({
      key,
      allowedRegions: settings.regionBlockedFeatures.includes(key) ? ["NZ"] : ["*"],
      allowedLanguages: ["*"],
      isConfigured: !settings.unconfiguredFeatures.includes(key),
    })),
  };
}

/** Signs in as `FAKE_USER` without opening a page. */
export const fakeAuthBrowser: AuthBrowser = {
  authorize: async () => ({ code: "fake", codeVerifier: "fake", redirectUri: "querent://auth" }),
};

export function createFakeAccountApi(controls: FakeControls): AccountApi {
  let user = { ...FAKE_USER, saveHistory: controls.getState().accountSavesHistory };
  return {
    listFlags: async () => createFakeFlags(controls.getState()),
    createSession: async () => ({ token: FAKE_TOKEN, expiresAt: "2100-01-01T00:00:00Z", user }),
    deleteSession: async () => {},
    getUser: async () => user,
    async updateUser({ region, language, saveHistory }) {
      user = {
        ...user,
        region: region ?? user.region,
        language: language ?? user.language,
        saveHistory: saveHistory ?? user.saveHistory,
      };
      return user;
    },
    deleteUser: async () => controls.setState({ accountHistory: [] }),
    exportUserData: async () => ({
      exportedAt: new Date().toISOString(),
      user,
      data: { history: controls.getState().accountHistory },
    }),
  };
}
