import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

// The Hermes compiler has no build for Linux on Arm.
const canCompile = process.platform !== 'linux' || process.arch === 'x64';
execSync(`npm run build:phone -- --source-maps ${canCompile ? '' : '--no-bytecode'}`);

const readJson = (path: string) => JSON.parse(readFileSync(`dist/${path}`, 'utf8'));

for (const platform of ['ios', 'android']) {
  test(`the ${platform} bundle holds the real services, and nothing from dev/, test/ or bench/`, () => {
    const { bundle } = readJson('metadata.json').fileMetadata[platform];
    const ours: string[] = readJson(`${bundle}.map`).sources.filter(
      (path: string) => !path.includes('node_modules'),
    );
    assert.ok(ours.includes('/src/phone/sharing.ts'));
    assert.deepEqual(
      ours.filter((path) => /^\/(dev|test|bench)\/|\.test\./.test(path)),
      [],
    );
  });
}
