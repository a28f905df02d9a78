import { addEventListener } from "expo-linking";
import { openAuthSessionAsync } from "expo-web-browser";

import { deviceAuthBrowser } from "./auth-browser";

jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  createURL: () => "querent://auth",
  addEventListener: jest.fn(() => ({ remove: jest.fn() })),
}));
jest.mock("expo-crypto", () => ({
  getRandomValues: (bytes) => jest.requireActual("node:crypto").randomFillSync(bytes),
  digestStringAsync: async (_algorithm, text) =>
    jest.requireActual("node:crypto").createHash("sha256").update(text).digest("base64"),
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
}));

function getRedirectUrl(authorizeUrl) {
  return `querent://auth?code=abc&state=${new URL(authorizeUrl).searchParams.get("state")}`;
}

async function authorize() {
  const authorization = deviceAuthBrowser.authorize("https://api.example/auth/authorize", {});
  const [result] = await Promise.all([authorization, jest.advanceTimersByTimeAsync(2000)]);
  return result;
}

beforeEach(() => jest.useFakeTimers());

test("a redirect gives the code and the verifier of an S256 challenge", async () => {
  openAuthSessionAsync.mockImplementation(async (url) => ({
    type: "success",
    url: getRedirectUrl(url),
  }));

  expect(await authorize()).toMatchObject({ code: "abc", codeVerifier: expect.any(String) });
  expect(openAuthSessionAsync.mock.lastCall[0]).toContain("code_challenge_method=S256");
});

test("a redirect that arrives after a dismiss completes the sign-in", async () => {
  openAuthSessionAsync.mockImplementation(async (url) => {
    const [, listener] = addEventListener.mock.lastCall;
    setTimeout(() => listener({ url: getRedirectUrl(url) }), 100);
    return { type: "dismiss" };
  });

  expect(await authorize()).toMatchObject({ code: "abc" });
});

test("a dismiss without a redirect is a cancellation", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "dismiss" });

  expect(await authorize()).toBeNull();
});

test("a redirect with another state is rejected", async () => {
  openAuthSessionAsync.mockResolvedValue({
    type: "success",
    url: "querent://auth?code=abc&state=x",
  });

  await expect(authorize()).rejects.toThrow("state_mismatch");
});
