import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

const EXPORTED = 'test/fixtures/export-version-1.json';

const inspect = (...args: string[]) =>
  spawnSync(process.execPath, ['--import', 'tsx', 'dev/inspect.ts', ...args], { encoding: 'utf8' });

test("inspect prints a project file's summary, or its CSV", () => {
  const { duration, minBpm, maxBpm, audit } = JSON.parse(inspect(EXPORTED).stdout);
  assert.deepEqual([duration, minBpm, maxBpm], ['0:00:25.090', 60, 132.55]);
  assert.deepEqual(
    audit.map(({ ruleId }: any) => ruleId),
    ['A3', 'A3', 'A3', 'A3', 'A6', 'A6'],
  );
  assert.match(
    inspect(EXPORTED, '--csv').stdout,
    /\r\ntempo,5,1,0,7680,11\.090,60\.00,hold,,,,,\r\n/,
  );
});

test('a file that is not a project gets one line that says why', () => {
  for (const [path, line] of Object.entries({
    'LOOK.md': /^LOOK\.md: not JSON: .+\n$/,
    'package.json': /^package\.json: not Project JSON: format: .+\n$/,
    'absent.json': /^absent\.json: .*no such file.+\n$/,
  })) {
    const { status, stdout, stderr } = inspect(path);
    assert.deepEqual([status, stdout], [1, '']);
    assert.match(stderr, line);
  }
});
