// Generates both native projects in a temporary directory, and checks what a build would contain.
import assert from "node:assert/strict";
import { cpSync, existsSync, readdirSync, readFileSync, symlinkSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";

import plist from "@expo/plist";
import { AndroidConfig, XML, type AndroidManifest } from "expo/config-plugins";

import { ANDROID_WIDGETS, IOS_WIDGETS } from "../../plugins/with-widgets";
import permissionTexts from "../../src/i18n/permission-texts.json";
import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from "./expo-cli";

const EXPECTED_ANDROID_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "RECORD_AUDIO",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

const projectDirectory = createTemporaryDirectory();
const resolvePath = (relativePath: string): string => path.join(projectDirectory, relativePath);
const readText = (relativePath: string): string => readFileSync(resolvePath(relativePath), "utf8");

for (const name of ["app.config.ts", "assets", "package.json", "plugins", "src"]) {
  cpSync(path.join(REPOSITORY_ROOT, name), resolvePath(name), { recursive: true });
}
symlinkSync(path.join(REPOSITORY_ROOT, "node_modules"), resolvePath("node_modules"), "junction");
runExpo(projectDirectory, ["prebuild", "--no-install"]);

/** Returns the permissions that Gradle merges in from the manifests of npm packages. */
async function listLibraryPermissions(): Promise<string[]> {
  const packageNames = readdirSync(resolvePath("node_modules")).flatMap((name) =>
    name.startsWith("@")
      ? readdirSync(resolvePath(`node_modules/${name}`)).map((child) => `${name}/${child}`)
      : name,
  );
  const manifests = await Promise.all(
    packageNames
      .map((name) => resolvePath(`node_modules/${name}/android/src/main/AndroidManifest.xml`))
      .filter(existsSync)
      .map(readManifestPermissions),
  );
  return manifests.flat();
}

async function readManifestPermissions(filePath: string): Promise<string[]> {
  const { manifest } = (await XML.readXMLAsync({ path: filePath })) as Partial<AndroidManifest>;
  return (manifest?.["uses-permission"] ?? []).map(({ $ }) => $["android:name"]);
}

describe("iOS project", () => {
  const infoPlist = plist.parse(readText("ios/Querent/Info.plist"));

  test("embeds the widget extension", () => {
    const project = readText("ios/Querent.xcodeproj/project.pbxproj");
    assert.match(project, /productType = "com.apple.product-type.app-extension"/);
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.querent\.widgets/);
  });

  test("lists every widget in the extension", () => {
    const widgetBundle = readText("ios/ExpoWidgetsTarget/index.swift");
    for (const { name } of IOS_WIDGETS) assert.ok(widgetBundle.includes(`${name}()`), name);
  });

  test("has the app group as the only entitlement of both targets", () => {
    for (const target of ["Querent", "ExpoWidgetsTarget"]) {
      const entitlements = plist.parse(readText(`ios/${target}/${target}.entitlements`));
      assert.deepEqual(Object.entries(entitlements), [
        ["com.apple.security.application-groups", ["group.app.querent"]],
      ]);
    }
  });

  test("registers the URL scheme", () => {
    assert.ok(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes("querent"));
  });

  test("has exactly the app's permission texts", () => {
    const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith("UsageDescription"));
    assert.deepEqual(Object.fromEntries(texts), permissionTexts.en);
  });

  test("translates the permission texts", () => {
    for (const [language, texts] of Object.entries(permissionTexts)) {
      const strings = readText(`ios/Querent/Supporting/${language}.lproj/InfoPlist.strings`);
      for (const text of Object.values(texts)) assert.ok(strings.includes(text), text);
    }
  });

  test("has no background mode", () => {
    assert.equal(infoPlist.UIBackgroundModes, undefined);
  });

  test("refuses cleartext traffic", () => {
    assert.deepEqual(Object.values(infoPlist.NSAppTransportSecurity), [false, false]);
  });

  test("excludes AsyncStorage from backups", () => {
    assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, true);
  });

  test("has a privacy manifest without tracking", () => {
    const manifest = plist.parse(readText("ios/Querent/PrivacyInfo.xcprivacy"));
    assert.equal(manifest.NSPrivacyTracking, false);
    assert.notEqual(manifest.NSPrivacyAccessedAPITypes.length, 0);
  });
});

describe("Android project", async () => {
  const androidManifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    resolvePath("android/app/src/main/AndroidManifest.xml"),
  );
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidManifest);
  const readResource = (name: string): string => readText(`android/app/src/main/res/${name}`);

  test("has a receiver for every widget", () => {
    assert.deepEqual(
      application.receiver?.map(({ $ }) => $["android:name"]),
      ANDROID_WIDGETS.map(({ name }) => `.widget.${name}`),
    );
  });

  test("offers the widget on the home screen and the lock screen", () => {
    assert.match(readResource("xml/widgetprovider_searchwidget.xml"), /"home_screen\|keyguard"/);
  });

  test("contains the widget's icon font", () => {
    assert.ok(existsSync(resolvePath("android/app/src/main/assets/fonts/MaterialIcons.ttf")));
  });

  test("registers the URL scheme", () => {
    assert.deepEqual(AndroidConfig.Scheme.getSchemesFromManifest(androidManifest), ["querent"]);
  });

  test("has exactly the expected permissions", async () => {
    const declarations = (androidManifest.manifest["uses-permission"] ?? []).map(({ $ }) => $);
    const permissions = new Set(await listLibraryPermissions());
    for (const declaration of declarations) {
      if (declaration["tools:node"] === "remove") permissions.delete(declaration["android:name"]);
      else permissions.add(declaration["android:name"]);
    }
    assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  });

  test("refuses cleartext traffic", () => {
    assert.equal(application.$["android:usesCleartextTraffic"], "false");
  });

  test("disables backups", () => {
    assert.equal(application.$["android:allowBackup"], "false");
  });

  test("excludes the database from a transfer to another device", () => {
    assert.equal(application.$["android:dataExtractionRules"], "@xml/data_extraction_rules");
    assert.match(
      readResource("xml/data_extraction_rules.xml"),
      /<device-transfer>.*<exclude domain="database" path="\." \/>/s,
    );
  });

  test("has a monochrome icon", () => {
    assert.match(readResource("mipmap-anydpi-v26/ic_launcher.xml"), /<monochrome /);
  });
});
