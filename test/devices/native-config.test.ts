import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { beforeAll, describe, expect, it } from 'vitest';

const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');

describe.each(['apps/mobile', 'dev'])('the native config of %s', (project) => {
  const cwd = resolve(import.meta.dirname, '../..', project);
  let manifest, infoPlist;

  beforeAll(async () => {
    const { stdout } = await promisify(execFile)(
      process.execPath,
      [expoCli, 'config', '--type', 'introspect', '--json'],
      { cwd, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    const { android, ios } = JSON.parse(stdout)._internal.modResults;
    [manifest, infoPlist] = [android.manifest.manifest, ios.infoPlist];
  }, 60_000);

  const permissions = (node) =>
    manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] === node)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  it('declares one foreground service, of a type with no time limit, and its icon', () => {
    const [{ service, 'meta-data': metaData }] = manifest.application;
    expect(service).toMatchObject([
      {
        $: {
          'android:name': 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
          'android:foregroundServiceType': 'specialUse',
        },
        property: [{ $: { 'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' } }],
      },
    ]);
    expect(metaData.map(({ $ }) => $['android:resource'])).toContain('@drawable/notification_icon');
    expect(permissions(undefined)).toEqual(
      expect.arrayContaining([
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_SPECIAL_USE',
        'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
        'VIBRATE',
        'WAKE_LOCK',
      ]),
    );
  });

  it('keeps location and the microphone out of Android', async () => {
    expect(permissions(undefined).join()).not.toMatch(/LOCATION|RECORD_AUDIO/);
    expect(permissions('remove')).toEqual(
      expect.arrayContaining(['ACCESS_COARSE_LOCATION', 'ACCESS_FINE_LOCATION', 'RECORD_AUDIO']),
    );
    const { expo } = JSON.parse(await readFile(join(cwd, 'package.json'), 'utf8'));
    expect(expo.autolinking.android.exclude).toEqual(['expo-location', 'expo-task-manager']);
  });

  it('lets a locked iPhone run and sound, and says why', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(expect.arrayContaining(['audio', 'location']));
    expect(infoPlist.NSLocationWhenInUseUsageDescription).toContain('never recorded');
    expect(infoPlist.NSMotionUsageDescription).toContain('stop moving');
    expect(infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });
});
