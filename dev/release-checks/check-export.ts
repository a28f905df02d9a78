// Exports the release bundles, and checks their size and the modules in their source maps.
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import { ANDROID_WIDGETS, IOS_WIDGETS } from "../../plugins/with-widgets";
import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from "./expo-cli";

const MAX_BYTECODE_BYTES = 6_000_000;

const PLATFORMS = [
  { platform: "ios", widgets: IOS_WIDGETS, library: "expo-widgets" },
  { platform: "android", widgets: ANDROID_WIDGETS, library: "react-native-android-widget" },
];

const outputDirectory = createTemporaryDirectory();
runExpo(REPOSITORY_ROOT, ["export", "--source-maps", "--output-dir", outputDirectory]);

function readOutput(relativePath: string): Buffer {
  return readFileSync(path.join(outputDirectory, relativePath));
}

const { fileMetadata } = JSON.parse(readOutput("metadata.json").toString());

for (const { platform, widgets, library } of PLATFORMS) {
  describe(`${platform} export`, () => {
    const bundlePath: string = fileMetadata[platform].bundle;
    const bytecode = readOutput(bundlePath);
    const sources: string[] = JSON.parse(readOutput(`${bundlePath}.map`).toString()).sources;
    const listSources = (prefix: string): string[] =>
      sources.filter((source) => source.startsWith(prefix));

    test(`is less than ${MAX_BYTECODE_BYTES} bytes of Hermes bytecode`, (context) => {
      context.diagnostic(`${bytecode.length} bytes`);
      assert.equal(path.extname(bundlePath), ".hbc");
      assert.ok(bytecode.length < MAX_BYTECODE_BYTES, `the bundle has ${bytecode.length} bytes`);
    });

    test("contains the widget code and its library", () => {
      assert.notDeepEqual(listSources(`/src/widgets/${platform}/`), []);
      assert.notDeepEqual(listSources(`/node_modules/${library}/`), []);
    });

    test("contains the name of every declared widget", () => {
      assert.deepEqual(
        widgets.filter(({ name }) => !bytecode.includes(name)),
        [],
      );
    });

    test("contains nothing from dev/", () => {
      assert.deepEqual(listSources("/dev/"), []);
    });
  });
}
