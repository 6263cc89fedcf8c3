import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { writeJson } from '@/export/json';
import { openSqliteStorage } from '@/storage/sqliteStorage';
import { buildTimeline } from '@/timing/timeline';
import { formatClock } from '@/wording/numbers';

import { countingIds, tickingClock } from './standIns/ids';
import { openTestDatabase } from './support/sqlite';

// The fixtures stand for what users already hold. Add one for each new version; never remake one.

async function openSchema1() {
  const db = await openTestDatabase(readFileSync('test/fixtures/schema-1.sqlite'));
  return openSqliteStorage(db, countingIds(), tickingClock());
}

test('a schema 1 database opens whole, and can be written to', async () => {
  const { projects, notice } = await openSchema1();
  const listed = await projects.list();
  assert.deepEqual(
    listed.map(({ name }) => name),
    ['Reel 3 – Café (r2)', 'Reel 3 – Café'],
  );
  assert.equal(await notice.wasSeen(), true);

  const copy = await projects.duplicate(listed[1]!.id);
  assert.equal(copy.revisionLabel, 'r3');
  for (const { id } of [...listed, copy]) {
    const { duration, markers } = buildTimeline((await projects.get(id))!);
    // An 11.090 s ramp, then 14 quarter notes at 60 BPM.
    assert.equal(formatClock(duration), '0:00:25.090');
    assert.deepEqual(
      markers.map(({ event }) => event.name),
      ['Door slam', 'Zulu', 'Alpha', 'טריקת דלת', '007'],
    );
  }
});

test('its project is written as the same version 1 JSON, byte for byte', async () => {
  const expected = readFileSync('test/fixtures/export-version-1.json', 'utf8');
  const { projects } = await openSchema1();
  const doc = await projects.get(JSON.parse(expected).project.id);
  assert.equal(writeJson(buildTimeline(doc!)), expected);
});
