// Generates the iOS and Android projects in a scratch folder, which needs no SDK, and checks what they declare.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { cpSync, existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { ROOT, run, TO_STDERR } from './run.js';

const folder = path.join(ROOT, '.cache/prebuild');
rmSync(folder, { recursive: true, force: true });
for (const name of ['app.json', 'package.json', 'assets']) {
  cpSync(path.join(ROOT, 'mobile', name), path.join(folder, name), { recursive: true });
}
run('npx', ['expo', 'prebuild', '--no-install'], { cwd: folder, env: { CI: '1' }, ...TO_STDERR });

const read = (file) => readFileSync(path.join(folder, file), 'utf8');
const info = read('ios/StockResearch/Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');

function autolinking(question, platform) {
  const command = `npx expo-modules-autolinking ${question} --json --platform ${platform}`;
  return JSON.parse(execSync(command, { cwd: path.join(ROOT, 'mobile') }));
}

function permissionsIn(xml) {
  const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
  return tags.map((tag) => ({ name: /permission\.(\w+)/.exec(tag)[1], removed: tag.includes('"remove"') }));
}

test('iOS has a scene manifest, without which a build for iOS 27 stops at launch', () => {
  assert.match(
    info,
    /UIApplicationSceneManifest<.*UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate</s,
  );
});

test('iOS asks for Face ID, and in a development build for the local network', () => {
  const asked = info.match(/\w+UsageDescription/g);
  assert.deepEqual(asked, ['NSFaceIDUsageDescription', 'NSLocalNetworkUsageDescription']);
  assert.match(read('ios/StockResearch.xcodeproj/project.pbxproj'), /Strip Local Network Keys/);
  assert.match(info, /NSAllowsArbitraryLoads<\/key>\s*<false/);
});

test('Android, with what its libraries add, asks for nothing that the user has to grant', () => {
  const { dependencies } = autolinking('react-native-config', 'android');
  const folders = [
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
    ...autolinking('resolve', 'android').modules.flatMap(({ projects }) =>
      projects.map(({ sourceDir }) => sourceDir),
    ),
  ];
  const manifests = folders
    .map((library) => path.join(library, 'src/main/AndroidManifest.xml'))
    .filter(existsSync);
  const all = [manifest, ...manifests.map((file) => readFileSync(file, 'utf8'))].flatMap(permissionsIn);
  const removed = all.filter((permission) => permission.removed).map(({ name }) => name);
  const asked = new Set(all.map(({ name }) => name).filter((name) => !removed.includes(name)));
  assert.deepEqual([...asked].sort(), [
    'ACCESS_NETWORK_STATE',
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ]);
});

test('Android makes no cloud backup, and iOS has no iCloud entitlement or shared folder', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  assert.doesNotMatch(read('ios/StockResearch/StockResearch.entitlements'), /<key>/);
  assert.doesNotMatch(info, /UIFileSharingEnabled|NSUbiquitous/);
});

test('neither mirrors the layout on a right-to-left phone', () => {
  assert.match(info, /_supportsRTL<\/key>\s*<false/);
  assert.match(read('android/app/src/main/res/values/strings.xml'), /_supportsRTL"[^>]*>false</);
});

test('both link the development client and the app’s own module', () => {
  for (const platform of ['apple', 'android']) {
    const linked = autolinking('resolve', platform).modules.map(({ packageName }) => packageName);
    for (const name of ['expo-dev-client', 'phone-system'])
      assert.ok(linked.includes(name), `${platform}: ${name}`);
  }
});
