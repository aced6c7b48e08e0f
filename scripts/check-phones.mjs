// Checks what both phones' bundles and native projects hold and ask for.
// Compiles nothing native.
import assert from "node:assert/strict";
import { existsSync, readdirSync } from "node:fs";
import { basename, join } from "node:path";

import {
  androidLibraries,
  appConfig,
  bundleFor,
  expoModules,
  prebuild,
  read,
  readManifest,
  readPlist,
} from "./phoneProjects.mjs";

/** Every permission that the app may have on Android, and what needs it. */
const PERMISSIONS = {
  "android.permission.INTERNET": "share links",
  "android.permission.VIBRATE": "key haptics",
  "android.permission.MODIFY_AUDIO_SETTINGS": "key sound",
  "android.permission.ACCESS_NETWORK_STATE": "Play billing and widget jobs",
  "com.android.vending.BILLING": "buying Pro",
};

const check = async (name, test) => {
  try {
    await test();
    console.log(`✓ ${name}`);
  } catch (error) {
    console.error(`✗ ${name}\n${error.message}\n${error.stdout ?? ""}`);
    process.exitCode = 1;
  }
};

const permissionsIn = (manifest) =>
  Object.keys(manifest)
    .filter((tag) => tag.startsWith("uses-permission"))
    .flatMap((tag) => manifest[tag].map(({ $ }) => $));

const appId = appConfig().ios.bundleIdentifier;
const { ios, android } = prebuild();
const iosApp = join(ios, "PaperTape");
const iosWidget = join(ios, "ExpoWidgetsTarget");
const info = readPlist(iosApp, "Info.plist");
const manifest = await readManifest(
  join(android, "app/src/main/AndroidManifest.xml"),
);
const [application] = manifest.application;

await check("iOS: the widget is a target of the project", () => {
  const project = read(`${iosApp}.xcodeproj`, "project.pbxproj");
  assert.match(project, /com\.apple\.product-type\.app-extension/);
  assert.ok(project.includes(`${appId}.widget`));
  assert.match(read(iosWidget, "Calculator.swift"), /\.systemLarge/);
});

await check(
  "iOS: the App Group is the only entitlement of app and widget",
  () => {
    for (const target of [iosApp, iosWidget]) {
      const entitlements = readPlist(
        target,
        `${basename(target)}.entitlements`,
      );
      assert.deepEqual(
        { ...entitlements },
        { "com.apple.security.application-groups": [`group.${appId}`] },
      );
    }
  },
);

await check("iOS: no permission, background mode or Live Activity", () => {
  const asked = /UsageDescription|UIBackgroundModes|LiveActivities/;
  assert.deepEqual(
    Object.keys(info).filter((key) => asked.test(key)),
    [],
  );
});

await check(
  "iOS: landscape, the link scheme, and no plain http beyond the local network",
  () => {
    for (const side of ["Left", "Right"]) {
      assert.ok(
        info.UISupportedInterfaceOrientations.includes(
          `UIInterfaceOrientationLandscape${side}`,
        ),
      );
    }
    assert.ok(
      info.CFBundleURLTypes[0].CFBundleURLSchemes.includes("papertape"),
    );
    assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
  },
);

await check("Android: the widget's receiver, and its library's patch", () => {
  const receivers = application.receiver.map(({ $ }) => $["android:name"]);
  assert.ok(receivers.includes(".widget.Calculator"));
  const library = androidLibraries().find((folder) =>
    folder.includes("react-native-android-widget"),
  );
  const sources = join(library, "src/main/java/com/reactnativeandroidwidget");
  assert.ok(
    read(sources, "RNWidget.java").includes("getImageSecret") &&
      read(sources, "RNWidgetJsCommunication.java").includes(
        "APPEND_OR_REPLACE",
      ),
    "Run `npm install`, which applies app/patches.",
  );
});

await check(
  "Android: room for sheets, no cloud backup, no plain http in a release",
  () => {
    assert.match(
      read(android, "gradle.properties"),
      /^AsyncStorage_db_size_in_MB=1024$/m,
    );
    assert.equal(application.$["android:allowBackup"], "false");
    assert.notEqual(application.$["android:usesCleartextTraffic"], "true");
  },
);

await check(
  "Android: neither the app nor a library asks for more than is needed",
  async () => {
    const paths = androidLibraries()
      .map((folder) => join(folder, "src/main"))
      .filter(existsSync)
      .flatMap((main) =>
        readdirSync(main)
          .filter((name) => name.startsWith("AndroidManifest"))
          .map((name) => join(main, name)),
      );
    assert.ok(paths.length > 10, "The libraries' manifests were not found.");

    const blocked = permissionsIn(manifest)
      .filter((each) => each["tools:node"] === "remove")
      .map((each) => each["android:name"]);
    const needless = (source, each) =>
      permissionsIn(each)
        .map((permission) => permission["android:name"])
        .filter((name) => !(name in PERMISSIONS) && !blocked.includes(name))
        .map((name) => `${name} in ${source}`);
    const found = needless("the app", manifest);
    for (const path of paths)
      found.push(...needless(path, await readManifest(path)));
    assert.deepEqual(found, []);
  },
);

await check(
  "Native modules: billing on both phones, expo-widgets on iOS alone",
  () => {
    for (const platform of ["apple", "android"]) {
      const names = expoModules(platform).map(({ packageName }) => packageName);
      assert.ok(
        names.some((name) => name.includes("billing")),
        `No billing on ${platform}`,
      );
      assert.equal(names.includes("expo-widgets"), platform === "apple");
    }
  },
);

await check("iOS: the bundle builds, with the widget's layout", () => {
  assert.ok(bundleFor("ios").includes("return module.exports.layoutFor"));
});

await check("Android: the bundle builds, with the widget's task", () => {
  assert.ok(bundleFor("android").includes("RNWidgetBackgroundTask"));
});
