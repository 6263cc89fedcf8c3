import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { withFreshIds } from '@/project/revisions';
import type { ProjectRepository } from '@/storage/repository';
import { openSqliteStorage } from '@/storage/sqliteStorage';

import { countingIds, tickingClock } from '../../test/standIns/ids';
import { memoryRepository } from '../../test/standIns/memoryRepository';
import { anyEdit, anyProject } from '../../test/support/arbitraries';
import { shownProject } from '../../test/support/library';
import { openTestDatabase } from '../../test/support/sqlite';
import { loadLibrary } from './library';
import { createToasts } from './toasts';

const anyAction = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'undo',
    'open',
    'open',
    'add',
    'duplicate',
    'remove',
  ),
  pick: fc.nat(3),
  edit: anyEdit,
  doc: anyProject,
});
/** The actions of a burst overlap. Its first write may fail, and the app may restart after it. */
const anyBurst = fc.record({
  actions: fc.array(anyAction, { minLength: 1, maxLength: 4 }),
  fails: fc.boolean(),
  restarts: fc.boolean(),
});
type Burst = typeof anyBurst extends fc.Arbitrary<infer T> ? T : never;

interface Backend {
  reopen(): Promise<ProjectRepository>;
  failNextWrite(fails: boolean): void;
}

async function play(bursts: Burst[], backend: Backend, now: () => string) {
  const newId = countingIds();
  let repository = await backend.reopen();
  let library = await loadLibrary(repository, createToasts(), now);
  const history = [];

  for (const { actions, fails, restarts } of bursts) {
    const { projects } = library.store.getState();
    backend.failNextWrite(fails);
    const results = await Promise.all(
      actions.map(({ kind, pick, edit, doc }) => {
        const id = projects[pick % projects.length]?.id;
        if (kind === 'add' || !id) return library.add(withFreshIds(doc, newId));
        return kind === 'edit'
          ? library.edit(id, { label: 'edit', apply: (current) => edit(current, newId) })
          : library[kind](id);
      }),
    );
    backend.failNextWrite(false);

    const shown = library.store.getState();
    if (restarts) repository = await backend.reopen();
    assert.deepEqual(shown.projects, await repository.list());
    assert.deepEqual(shownProject(library), await repository.get(shown.openId ?? ''));
    if (restarts) library = await loadLibrary(repository, createToasts(), now);
    history.push({
      results,
      docs: await Promise.all(shown.projects.map(({ id }) => repository.get(id))),
    });
  }
  return history;
}

async function onSqlite(bursts: Burst[], onFailure: () => void) {
  const [newId, now] = [countingIds('copy'), tickingClock()];
  let db = await openTestDatabase();
  const backend: Backend = {
    async reopen() {
      db = await openTestDatabase(db.bytes());
      return (await openSqliteStorage(db, newId, now)).projects;
    },
    failNextWrite(fails) {
      db.failWhen = (sql) => {
        if (!fails || sql !== 'COMMIT') return false;
        fails = false;
        onFailure();
        return true;
      };
    },
  };
  return play(bursts, backend, now);
}

function inMemory(bursts: Burst[]) {
  const now = tickingClock();
  const repository = memoryRepository(countingIds('copy'), now);
  return play(
    bursts,
    {
      reopen: async () => repository,
      failNextWrite: (fails) => (repository.failNextWrite = fails),
    },
    now,
  );
}

test('under random overlapping edits, failures and restarts, SQLite and memory agree', async (t) => {
  let failures = 0;
  await fc.assert(
    fc.asyncProperty(fc.array(anyBurst, { minLength: 15, maxLength: 25 }), async (bursts) => {
      assert.deepEqual(await onSqlite(bursts, () => failures++), await inMemory(bursts));
    }),
    { numRuns: 25 },
  );
  t.diagnostic(`${failures} failures injected`);
});
