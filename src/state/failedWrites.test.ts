import assert from 'node:assert/strict';
import { test } from 'node:test';

import { putMarker, removeEvent } from '@/project/eventEdits';
import type { ProjectDocument } from '@/project/records';
import { changePpq } from '@/project/rescale';
import { withFreshIds } from '@/project/revisions';

import { countingIds } from '../../test/standIns/ids';
import { libraryWith, shownProject } from '../../test/support/library';
import { projectOf } from '../../test/support/projects';
import type { Library } from './library';

const doc = projectOf({
  ppq: 96,
  tempo: ['1 120 linear', '5.1.7 60'],
  markers: Array.from({ length: 1500 }, (_, index) => [`${index + 1}.2.49`]),
});
const edit = (apply: (doc: ProjectDocument) => ProjectDocument) => (library: Library) =>
  library.edit('p', { label: 'edit', apply });
const longNote = { ...doc.markers[0]!, id: 'new', note: '🎬'.repeat(2000) };

const WRITES: Record<string, (library: Library) => Promise<boolean>> = {
  create: (library) => library.add(withFreshIds(doc, countingIds())),
  save: edit((current) => putMarker(current, longNote)),
  'delete an event': edit((current) => removeEvent(current, 't2')),
  'change PPQ': edit((current) => changePpq(current, 1920)),
  undo: (library) => library.undo('p'),
  duplicate: (library) => library.duplicate('p'),
  'delete the project': (library) => library.remove('p'),
};

async function prepare() {
  const app = await libraryWith(doc);
  await edit((current) => changePpq(current, 48))(app.library);

  /** All that is stored, once it is known that the screens show the same. */
  async function stored() {
    const list = await app.projects.list();
    assert.deepEqual(app.library.store.getState().projects, list);
    assert.deepEqual(shownProject(app.library), await app.projects.get('p'));
    const docs = await Promise.all(list.map(({ id }) => app.projects.get(id)));
    return { docs, markerRows: app.db.scalar('SELECT count(*) FROM markers') };
  }

  const before = await stored();
  async function assertRefused() {
    assert.match(app.toast()?.message ?? '', /could not be saved/);
    assert.deepEqual(await stored(), before);
  }
  async function assertWritten() {
    assert.notDeepEqual(await stored(), before);
    assert.ok(!app.toast()?.isError);
  }
  return { ...app, assertRefused, assertWritten };
}

for (const [name, write] of Object.entries(WRITES)) {
  test(`${name}: whichever statement fails, nothing changes and the next write works`, async (t) => {
    const { db, library, assertRefused, assertWritten } = await prepare();
    let failures = 0;
    for (; ; failures++) {
      let statement = 0;
      db.failWhen = () => statement++ === failures;
      const saved = await write(library);
      db.failWhen = () => false;
      if (saved) break;
      await assertRefused();
    }
    await assertWritten();
    assert.ok(failures >= 3);
    t.diagnostic(`${failures} failures injected`);
  });
}

for (const name of ['create', 'save', 'change PPQ', 'duplicate']) {
  test(`${name}: a full database changes nothing, and the write works once there is room`, async () => {
    const { db, library, assertRefused, assertWritten } = await prepare();
    await db.execAsync('VACUUM; PRAGMA max_page_count = 1');
    assert.equal(await WRITES[name]!(library), false);
    await assertRefused();
    await db.execAsync('PRAGMA max_page_count = 100000');
    assert.equal(await WRITES[name]!(library), true);
    await assertWritten();
  });
}
