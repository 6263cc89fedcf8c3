import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';

import { packages } from '../package-lock.json';

const resolved = execSync('npx expo config --type introspect --json', {
  encoding: 'utf8',
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', BARWRIGHT_DEBUG_BUILD: '' },
});
const { android, ios } = JSON.parse(resolved)._internal.modResults;
const { manifest } = android.manifest;
const permissions: Record<string, string>[] = manifest['uses-permission'].map(({ $ }: any) => $);

test('Android is asked for no permission', () => {
  assert.deepEqual(
    permissions.filter((permission) => permission['tools:node'] !== 'remove'),
    [],
  );
});

test('every permission that a library would merge in is blocked', () => {
  const merged = Object.keys(packages)
    .map((folder) => `./${folder}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .flatMap((path) => readFileSync(path, 'utf8').match(/android\.permission\.\w+/g) ?? []);
  const blocked = permissions.map((permission) => permission['android:name']);
  assert.ok(merged.includes('android.permission.VIBRATE'));
  assert.deepEqual(
    merged.filter((name) => !blocked.includes(name)),
    [],
  );
});

test("Android's cloud backup is off", () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('iOS has no usage string', () => {
  assert.equal(ios.infoPlist.CFBundleDisplayName, 'Barwright');
  assert.deepEqual(
    Object.keys(ios.infoPlist).filter((key) => key.includes('Usage')),
    [],
  );
});
