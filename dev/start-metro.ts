import { spawn } from "node:child_process";

import { lanNetwork } from "lan-network";
import qrcode from "qrcode-terminal";

const port = process.env.RCT_METRO_PORT ?? "8081";

/** Starts Expo on dev/ and prints its addresses, which it omits without a terminal of its own. */
async function startMetro(): Promise<void> {
  const host = process.env.DEV_HOST ?? (await lanNetwork({ noProbe: true, noDhcp: true })).address;
  const hostType = host === "127.0.0.1" ? "localhost" : "lan";

  const expo = spawn(
    process.execPath,
    [require.resolve("expo/bin/cli"), "start", __dirname, "--port", port, "--host", hostType],
    {
      stdio: ["ignore", "inherit", "inherit"],
      env: {
        ...process.env,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
        // These keep Expo from contacting its own hosts and from downloading its DevTools.
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_UNSTABLE_HEADLESS: "1",
        EXPO_NO_TYPESCRIPT_SETUP: "1",
      },
    },
  );
  expo.on("exit", (exitCode) => process.exit(exitCode ?? 0));
  for (const signal of ["SIGINT", "SIGTERM"] as const) process.on(signal, () => expo.kill(signal));

  qrcode.generate(`exp://${host}:${port}`, { small: true });
  console.log(`Phone:   scan the code to open exp://${host}:${port} in Expo Go`);
  console.log(`Preview: http://localhost:${port}\n`);
}

void startMetro();
