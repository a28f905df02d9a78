import { execFileSync } from "node:child_process";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

export const REPOSITORY_ROOT = path.resolve(__dirname, "../..");

/** Creates a directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), "querent-"));
  process.on("exit", () => rmSync(directory, { recursive: true }));
  return directory;
}

/** Runs Expo's CLI offline in `projectDirectory`, with the settings of a release. */
export function runExpo(projectDirectory: string, args: string[]): void {
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...args], {
    cwd: projectDirectory,
    stdio: "inherit",
    env: {
      ...process.env,
      APP_VARIANT: "release",
      CI: "1",
      EXPO_NO_TELEMETRY: "1",
      EXPO_OFFLINE: "1",
      EXPO_PUBLIC_API_URL: "https://querent.example",
    },
  });
}
