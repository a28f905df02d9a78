import { mkdir, writeFile } from "node:fs/promises";
import path from "node:path";

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from "expo/config-plugins";

/** AsyncStorage's default of 6 MB is too small for the history, the threads and the feed. */
const ANDROID_DATABASE_SIZE_MB = "100";

const EXCLUSIONS = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

const withoutIosBackup: ConfigPlugin = (config) =>
  withInfoPlist(config, (mod) => {
    mod.modResults.RCTAsyncStorageExcludeFromBackup = true;
    return mod;
  });

/** From Android 12, `allowBackup="false"` no longer stops a transfer to another device. */
const withoutAndroidTransfer: ConfigPlugin = (config) => {
  const withAttribute = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
    return mod;
  });
  return withDangerousMod(withAttribute, [
    "android",
    async (mod) => {
      const directory = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(directory, { recursive: true });
      await writeFile(path.join(directory, "data_extraction_rules.xml"), EXTRACTION_RULES);
      return mod;
    },
  ]);
};

const withAndroidDatabaseSize: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      "AsyncStorage_db_size_in_MB",
      ANDROID_DATABASE_SIZE_MB,
    );
    return mod;
  });

/** Keeps anonymous history and threads out of backups and transfers, and makes room for them. */
const withDeviceStorage: ConfigPlugin = (config) =>
  withPlugins(config, [withoutIosBackup, withoutAndroidTransfer, withAndroidDatabaseSize]);

export default withDeviceStorage;
