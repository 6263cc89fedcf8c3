import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { putMarker, removeEvent } from '@/project/eventEdits';

import { countingIds, tickingClock } from '../../test/standIns/ids';
import { anyProject } from '../../test/support/arbitraries';
import { projectOf } from '../../test/support/projects';
import { openTestDatabase } from '../../test/support/sqlite';
import { causeOfOpenFailure } from './openFailure';
import { openSqliteStorage } from './sqliteStorage';

async function open(bytes?: Uint8Array) {
  const db = await openTestDatabase(bytes);
  return { db, ...(await openSqliteStorage(db, countingIds(), tickingClock())) };
}

test('any project comes back as it was saved', async () => {
  const { projects } = await open();
  await fc.assert(
    fc.asyncProperty(anyProject, async (doc) => {
      await projects.save(doc);
      assert.deepEqual(await projects.get(doc.project.id), doc);
    }),
  );
});

test('text that looks like SQL, JSON or a number stays text', async () => {
  const { projects } = await open();
  const texts = [
    "'); DROP TABLE markers; --",
    '{"a":[1]}',
    '007',
    'null',
    '\\u0041',
    '🎬'.repeat(2000),
  ];
  const doc = projectOf({ name: '1e3', markers: texts.map((text) => ['2', text, text]) });
  await projects.save(doc);
  assert.deepEqual(await projects.get('p'), doc);
});

test('an edit writes its own row and the project row, and no others', async () => {
  const { db, projects } = await open();
  const doc = projectOf({ markers: Array.from({ length: 200 }, (_, index) => [`${index + 1}`]) });
  await projects.save(doc);
  const written = db.scalar('SELECT total_changes()');
  const moved = putMarker(doc, { ...doc.markers[150]!, bar: 2 });
  await projects.save(moved, doc);
  await projects.save(removeEvent(moved, 'c1'), moved);
  assert.equal(db.scalar('SELECT total_changes()') - written, 4);
});

test('a duplicate leads the list, and outlives the project it was made from', async () => {
  const { db, projects } = await open();
  await projects.save(projectOf({ markers: [['2']] }));
  const copy = await projects.duplicate('p');
  assert.deepEqual(
    (await projects.list()).map(({ name }) => name),
    ['Reel 3 (r2)', 'Reel 3'],
  );
  await projects.delete('p');
  assert.equal(await projects.get('p'), undefined);
  assert.equal((await projects.get(copy.id))?.project.revisionOf, 'p');
  for (const table of ['tempo_events', 'meter_events', 'markers']) {
    assert.equal(db.scalar(`SELECT count(*) FROM ${table}`), 1);
  }
});

test('the notice stays seen', async () => {
  const { db, notice } = await open();
  assert.equal(await notice.wasSeen(), false);
  await notice.markSeen();
  assert.equal(await (await open(db.bytes())).notice.wasSeen(), true);
});

test('a damaged project is refused, but is still listed and can be deleted', async () => {
  const { db, projects } = await open();
  await projects.save(projectOf());
  await db.execAsync('UPDATE projects SET ppq = 0');
  await assert.rejects(projects.get('p'), /damaged/);
  assert.equal((await projects.list()).length, 1);
  await projects.delete('p');
  assert.deepEqual(await projects.list(), []);
});

test('a newer or unreadable database is named as such and left untouched', async () => {
  const newer = (await open()).db;
  await newer.execAsync('PRAGMA user_version = 99');
  const files = { newerRelease: newer.bytes(), damaged: new Uint8Array(4096).fill(7) };
  for (const [cause, bytes] of Object.entries(files)) {
    const db = await openTestDatabase(bytes);
    assert.equal(
      await openSqliteStorage(db, countingIds(), tickingClock()).catch(causeOfOpenFailure),
      cause,
    );
    assert.deepEqual(db.statements, ['PRAGMA foreign_keys = ON', 'PRAGMA user_version']);
  }
});
