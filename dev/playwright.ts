import type { LaunchOptions, PlaywrightTestConfig } from "@playwright/test";
import which from "which";

const CHROMIUM_NAMES = ["chromium", "chromium-browser", "google-chrome"];

function findChromium(): string {
  const path =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error(`none of ${CHROMIUM_NAMES.join(", ")} is on PATH; set CHROMIUM_PATH`);
  return path;
}

/** Launches the installed Chromium with a fake camera and microphone, plus `extraArguments`. */
export function createLaunchOptions(extraArguments: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      ...extraArguments,
    ],
  };
}

type WebServer = Exclude<PlaywrightTestConfig["webServer"], unknown[] | undefined>;

/** Starts Metro on loopback. Waiting for the bundle's URL keeps its build out of the first test. */
export function createMetroServer(port: string, env: Record<string, string> = {}): WebServer {
  return {
    command: "npm run dev:app",
    cwd: `${__dirname}/..`,
    env: { ...env, RCT_METRO_PORT: port, DEV_HOST: "127.0.0.1" },
    url: `http://localhost:${port}/index.tsx.bundle?platform=web&dev=true&hot=false&lazy=true&transform.engine=hermes&transform.routerRoot=app&transform.reactCompiler=true&unstable_transformProfile=hermes-stable`,
    timeout: 600_000,
  };
}
