import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { expect, test } from 'vitest';
import { FONTS, THEMES } from '../frontend/constants/theme';
import { EXPO_ENV, ROOT } from '../scripts/run.js';

const FRONTEND = join(ROOT, 'frontend');
const expo = [join(ROOT, 'node_modules/expo/bin/cli'), 'config', '--type', 'introspect', '--json'];
const config = JSON.parse(
  execFileSync(process.execPath, expo, {
    cwd: FRONTEND,
    env: { ...process.env, ...EXPO_ENV },
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;
const manifest = android.manifest.manifest;
const notifications = config.plugins.find(([name]) => name === 'expo-notifications')[1];

test('both platforms have an identifier and open the app’s links', () => {
  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([
    'app.hyroxtraining.mobile',
    'app.hyroxtraining.mobile',
  ]);
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('hyroxtraining');
  expect(JSON.stringify(manifest.application[0].activity)).toContain(
    '"android:scheme":"hyroxtraining"',
  );
});

test('a phone’s styles name the app’s own typefaces', () => {
  const tailwind = [join(ROOT, 'node_modules/tailwindcss/lib/cli.js'), '--input', 'global.css'];
  const css = execFileSync(process.execPath, tailwind, {
    cwd: FRONTEND,
    env: { ...process.env, NATIVEWIND_OS: 'ios' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
  const families = [...css.matchAll(/\.font-(?:sans|strong) \{\s*font-family: (\w+)/g)];
  expect(families.map(([, family]) => family)).toEqual([FONTS.regular, FONTS.bold]);
});

test('Android asks only for what the timer and sync need', () => {
  const asked = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test('iOS asks only for the local network, and allows no plain HTTP beyond it', () => {
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSLocalNetworkUsageDescription',
  ]);
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
});

test('Android’s storage limit is raised', () => {
  expect(android.gradleProperties).toContainEqual({
    type: 'property',
    key: 'AsyncStorage_db_size_in_MB',
    value: '256',
  });
});

test('neither platform asks a host for updates, and Android has no push project to call', () => {
  expect(ios.expoPlist.EXUpdatesEnabled).toBe(false);
  expect(manifest.application[0]['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
  expect(config.android.googleServicesFile).toBeUndefined();
});

test('a timer cue has its own sound for each change, and may pass an iOS Focus', () => {
  expect(notifications.sounds.map((file) => basename(file))).toEqual([
    'cue_work.wav',
    'cue_rest.wav',
    'cue_finish.wav',
  ]);
  expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('the app icon is 1024 px and opaque, as Apple asks, and Android’s masks are transparent', () => {
  const [RGB, RGBA] = [2, 6];
  const header = (file) => {
    const png = readFileSync(join(FRONTEND, file));
    return [png.readUInt32BE(16), png.readUInt32BE(20), png[25]];
  };
  expect(header(config.icon)).toEqual([1024, 1024, RGB]);
  expect(header(config.android.adaptiveIcon.foregroundImage)).toEqual([1024, 1024, RGBA]);
  expect(header(notifications.icon)).toEqual([96, 96, RGBA]);
});

test('every icon and notification sound exists, in the theme’s colours', () => {
  const files = [
    config.icon,
    config.android.adaptiveIcon.foregroundImage,
    notifications.icon,
    ...notifications.sounds,
  ];
  expect(files.filter((file) => !existsSync(join(FRONTEND, file)))).toEqual([]);
  expect([config.backgroundColor, notifications.color, notifications.defaultChannel]).toEqual([
    THEMES.dark.page,
    THEMES.dark.accent,
    'reminders',
  ]);
});
