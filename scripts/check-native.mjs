// Generates both native projects in a temporary folder and checks what the config plugins wrote.
// Nothing is compiled, so it needs neither Xcode nor the Android SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, describe, it } from 'node:test';

import configPlugins from 'expo/config-plugins.js';

import { prebuild } from './lib/prebuild.mjs';
import { EXPO_ENV, ROOT } from './lib/run.mjs';

const APP_GROUP = /<string>group\.app\.jlptflashcard<\/string>/;
const IOS_APP = 'ios/JLPTFlashcard';
const IOS_WIDGET = 'ios/ExpoWidgetsTarget';
const ANDROID_MAIN = 'android/app/src/main';
const ANDROID_CODE = `${ANDROID_MAIN}/java/app/jlptflashcard`;
const NOTIFICATIONS = join(ROOT, 'node_modules/expo-notifications/android/src/main');
const { version, devDependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));

function askExpo([tool, ...args]) {
  const script = join(ROOT, 'node_modules/expo/bin', tool);
  const options = { cwd: ROOT, env: { ...process.env, ...EXPO_ENV }, encoding: 'utf8' };
  return JSON.parse(execFileSync(process.execPath, [script, ...args, '--json'], options));
}

const nameOf = (element) => element.$['android:name'];
const namesIn = (component, tag) =>
  (component['intent-filter'] ?? []).flatMap((filter) => filter[tag] ?? []).map(nameOf);

/** The activities and receivers of the manifest in `folder`, by name. */
async function componentsIn(folder) {
  const { Manifest } = configPlugins.AndroidConfig;
  const { manifest } = await Manifest.readAndroidManifestAsync(join(folder, 'AndroidManifest.xml'));
  const [{ activity, receiver }] = manifest.application;
  return Object.fromEntries([...activity, ...receiver].map((each) => [nameOf(each), each]));
}

/** Prebuilds before the enclosing suite, and returns the folder and a reader of its files. */
function prebuildFor(serverUrl) {
  const folder = mkdtempSync(join(tmpdir(), 'jlpt-native-'));
  before(() => {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(join(ROOT, name), join(folder, name), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
    prebuild(folder, [], { CI: '1', EXPO_PUBLIC_SERVER_URL: serverUrl });
  });
  after(() => rmSync(folder, { recursive: true, force: true }));
  return { folder, read: (path) => readFileSync(join(folder, path), 'utf8') };
}

describe('a build for an https server', () => {
  const { folder, read } = prebuildFor('https://study.example');

  it('leaves package.json as it was', () => {
    assert.equal(read('package.json'), readFileSync(join(ROOT, 'package.json'), 'utf8'));
  });

  it('starts in a scene, without which a build from Xcode 27 crashes at launch', () => {
    assert.match(
      read(`${IOS_APP}/Info.plist`),
      /UIApplicationSceneManifest[^]*EXExpoAppSceneDelegate/,
    );
    const delegate = read(`${IOS_APP}/AppDelegate.swift`);
    assert.match(delegate, /class AppDelegate: .*ExpoReactNativeFactoryProvider/);
    assert.doesNotMatch(delegate, /startReactNative/);
  });

  it("gives the app and its widget a reason for reading the app group's defaults", () => {
    const { objects } = configPlugins.IOSConfig.XcodeUtils.getPbxproj(folder).hash.project;
    const targets = Object.values(objects.PBXNativeTarget).filter(({ name }) => name);
    assert.equal(targets.length, 2);
    for (const { name, buildPhases } of targets) {
      const resources = buildPhases.flatMap(
        ({ value }) => objects.PBXResourcesBuildPhase[value]?.files ?? [],
      );
      assert.equal(resources.filter(({ comment }) => comment.startsWith('PrivacyInfo')).length, 1);
      assert.match(read(`ios/${name}/PrivacyInfo.xcprivacy`), /CategoryUserDefaults[^]*1C8F\.1/);
    }
  });

  it('declares that it uses only exempt encryption', () => {
    assert.match(read(`${IOS_APP}/Info.plist`), /ITSAppUsesNonExemptEncryption<\/key>\s*<false/);
  });

  it('keeps decks out of backups', () => {
    assert.match(
      read(`${IOS_APP}/AppDelegate.swift`),
      /^ +keepDocumentsOutOfBackups\(\)$[^]*isExcludedFromBackup = true/m,
    );
    // These rules include shared preferences alone.
    const manifest = read(`${ANDROID_MAIN}/AndroidManifest.xml`);
    assert.match(manifest, /fullBackupContent="@xml\/secure_store_backup_rules"/);
    assert.match(manifest, /dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
  });

  it('has an iOS widget target for the Home and Lock Screens', () => {
    const project = read(`${IOS_APP}.xcodeproj/project.pbxproj`);
    assert.match(project, /com\.apple\.product-type\.app-extension/);
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "?app\.jlptflashcard\.widgets/);
    assert.match(read('ios/Podfile'), /target "ExpoWidgetsTarget"/);
    assert.match(read(`${IOS_WIDGET}/WordWidget.swift`), /\.systemSmall.*\.accessoryRectangular/);
  });

  it('puts the app and its widget in one app group', () => {
    assert.match(read(`${IOS_APP}/JLPTFlashcard.entitlements`), APP_GROUP);
    assert.match(read(`${IOS_APP}/Info.plist`), APP_GROUP);
    assert.match(read(`${IOS_WIDGET}/ExpoWidgetsTarget.entitlements`), APP_GROUP);
    assert.match(read(`${IOS_WIDGET}/Info.plist`), APP_GROUP);
  });

  it('asks iOS for no push, background mode or private data', () => {
    assert.doesNotMatch(read(`${IOS_APP}/JLPTFlashcard.entitlements`), /aps-environment/);
    assert.doesNotMatch(
      read(`${IOS_APP}/Info.plist`),
      /UsageDescription|UIBackgroundModes|LiveActivities/,
    );
  });

  it('has an Android widget receiver that wakes every half hour', () => {
    assert.match(
      read(`${ANDROID_MAIN}/AndroidManifest.xml`),
      /<receiver android:name="\.widget\.WordWidget"/,
    );
    assert.match(read(`${ANDROID_CODE}/widget/WordWidget.java`), /extends RNWidgetProvider/);
    assert.match(
      read(`${ANDROID_MAIN}/res/xml/widgetprovider_wordwidget.xml`),
      /updatePeriodMillis="1800000"/,
    );
  });

  it("puts a receiver that clears the tray in the place of expo-notifications' own", async () => {
    const ours = await componentsIn(join(folder, ANDROID_MAIN));
    const theirs = (await componentsIn(NOTIFICATIONS))['.service.NotificationsService'];
    assert.deepEqual(namesIn(ours['.ReminderReceiver'], 'action'), namesIn(theirs, 'action'));
    assert.equal(ours[`expo.modules.notifications${nameOf(theirs)}`].$['tools:node'], 'remove');
    assert.match(
      read(`${ANDROID_CODE}/ReminderReceiver.kt`),
      /^package app\.jlptflashcard$[^]*dismissAllNotifications\(\)\s+super\.onPresentNotification/m,
    );
  });

  it('finds in expo-notifications what that receiver overrides and calls', () => {
    const source = (name) =>
      readFileSync(join(NOTIFICATIONS, 'java/expo/modules/notifications/service', name), 'utf8');
    const service = source('NotificationsService.kt');
    assert.match(service, /^open class NotificationsService :/m);
    assert.match(service, /open fun onPresentNotification\(context: Context, intent: Intent\)/);
    assert.match(service, /protected open fun getPresentationDelegate\(context: Context\)/);
    assert.match(source('interfaces/PresentationDelegate.kt'), /fun dismissAllNotifications\(\)/);
  });

  it("opens Android's icon in an activity that leaves the sign-in page on top", async () => {
    const { '.LauncherActivity': launcher, '.MainActivity': main } = await componentsIn(
      join(folder, ANDROID_MAIN),
    );
    assert.deepEqual(namesIn(launcher, 'category'), ['android.intent.category.LAUNCHER']);
    assert.equal(launcher.$['android:launchMode'], undefined);
    for (const look of ['android:theme', 'android:screenOrientation'])
      assert.equal(launcher.$[look], main.$[look]);
    assert.match(
      read(`${ANDROID_CODE}/LauncherActivity.kt`),
      /^package app\.jlptflashcard$[^]*if \(isTaskRoot\) startActivity.*MainActivity/m,
    );
  });

  it('sends links to the one MainActivity, which keeps them for a late JavaScript', async () => {
    const main = (await componentsIn(join(folder, ANDROID_MAIN)))['.MainActivity'];
    assert.equal(main.$['android:launchMode'], 'singleTask');
    assert.deepEqual(namesIn(main, 'action'), ['android.intent.action.VIEW']);
    assert.equal(main['intent-filter'][0].data[0].$['android:scheme'], 'jlptflashcard');
    const code = read(`${ANDROID_CODE}/MainActivity.kt`);
    assert.equal(code.match(/fun onNewIntent/g).length, 1);
    assert.match(code, /super\.onNewIntent\(intent\)\s+setIntent\(intent\)/);
  });

  it('adds no Android permission but network and vibration', () => {
    const permissions = read(`${ANDROID_MAIN}/AndroidManifest.xml`)
      .match(/<uses-permission [^>]*>/g)
      .filter((tag) => !tag.includes('tools:node="remove"'))
      .map((tag) => tag.match(/permission\.(\w+)/)[1]);
    assert.deepEqual(permissions.sort(), ['INTERNET', 'VIBRATE']);
  });

  it("raises Android's storage cap", () => {
    assert.match(read('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=256$/m);
  });

  it('prefers Japanese glyphs on Android', () => {
    const calls = (file) => read(`${ANDROID_CODE}/${file}`).match(/^ +preferJapaneseGlyphs\(\)$/gm);
    assert.match(read(`${ANDROID_CODE}/MainApplication.kt`), /fun preferJapaneseGlyphs/);
    assert.equal(calls('MainApplication.kt')?.length, 2);
    assert.equal(calls('MainActivity.kt')?.length, 1);
  });

  it('has an icon, and a splash screen in light and dark', () => {
    assert.match(read(`${IOS_APP}/Images.xcassets/AppIcon.appiconset/Contents.json`), /\.png/);
    assert.match(
      read(`${IOS_APP}/Images.xcassets/SplashScreenBackground.colorset/Contents.json`),
      /"dark"/,
    );
    assert.match(read(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<monochrome/);
    assert.match(read(`${ANDROID_MAIN}/res/values-night/colors.xml`), /splashscreen_background/);
  });

  it('takes its version from package.json', () => {
    assert.ok(read(`${IOS_APP}/Info.plist`).includes(`<string>${version}</string>`));
    assert.ok(read(`${IOS_WIDGET}/Info.plist`).includes(`<string>${version}</string>`));
    assert.ok(read('android/app/build.gradle').includes(`versionName "${version}"`));
    const reported = askExpo(['cli', 'config', '--type', 'public']);
    assert.equal(reported.version, version);
  });

  it('refuses plain http', () => {
    assert.doesNotMatch(read(`${ANDROID_MAIN}/AndroidManifest.xml`), /usesCleartextTraffic/);
    assert.doesNotMatch(read(`${IOS_APP}/Info.plist`), /NSExceptionDomains/);
  });
});

describe('a build for an http server', () => {
  const { read } = prebuildFor('http://laptop.example:4280');

  it('is let through on both platforms', () => {
    assert.match(read(`${ANDROID_MAIN}/AndroidManifest.xml`), /usesCleartextTraffic="true"/);
    assert.match(read(`${IOS_APP}/Info.plist`), /<key>laptop\.example<\/key>/);
    assert.match(read(`${IOS_APP}/Info.plist`), /NSLocalNetworkUsageDescription/);
  });
});

describe('autolinking, with the libraries in devDependencies', () => {
  const autolink = (command, platform) => askExpo(['autolinking', command, '--platform', platform]);
  const linkedOn = (platform) => [
    ...autolink('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
      ({ packageName }) => packageName,
    ),
    ...Object.keys(autolink('react-native-config', platform).dependencies),
  ];
  const unlinkedOn = (platform) => {
    const linked = linkedOn(platform);
    // React Native is built by the template, and jest-expo's platform folders hold only presets.
    return Object.keys(devDependencies)
      .filter((name) => !['react-native', 'jest-expo', ...linked].includes(name))
      .filter((name) => existsSync(join(ROOT, 'node_modules', name, platform)));
  };

  it('links every native library on iOS', () => {
    assert.deepEqual(unlinkedOn('ios'), []);
  });

  it('links every native library on Android but the stub of expo-widgets', () => {
    assert.deepEqual(unlinkedOn('android'), ['expo-widgets']);
  });
});
