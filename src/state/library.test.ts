import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { putMarker, removeEvent } from '@/project/eventEdits';
import type { ProjectDocument } from '@/project/records';
import { withFreshIds } from '@/project/revisions';

import { countingIds } from '../../test/standIns/ids';
import { anyEdit, anyProject } from '../../test/support/arbitraries';
import { libraryWith, shownProject } from '../../test/support/library';
import { at, projectOf } from '../../test/support/projects';

const addMarker = (id: string) => ({
  label: 'add marker',
  apply: (doc: ProjectDocument) =>
    putMarker(doc, { id, ...at('2'), name: id, category: 'hit', note: '' }),
});
const markerIds = (doc?: ProjectDocument) => doc?.markers.map(({ id }) => id);

test('any edit, undone, restores the stored project but for updatedAt', async () => {
  await fc.assert(
    fc.asyncProperty(anyProject, anyEdit, async (doc, edit) => {
      const { library, projects } = await libraryWith(doc);
      assert.ok(
        await library.edit('p', {
          label: 'edit',
          apply: (current) => edit(current, countingIds()),
        }),
      );
      await library.undo('p');
      const stored = await projects.get('p');
      assert.deepEqual(stored, {
        ...doc,
        project: { ...doc.project, updatedAt: stored!.project.updatedAt },
      });
      assert.deepEqual(shownProject(library), stored);
    }),
  );
});

test('the toast of a delete undoes it, until the next edit', async () => {
  const { library, toast } = await libraryWith(projectOf({ markers: [['3']] }));
  const remove = {
    label: 'delete marker',
    report: () => 'Deleted.',
    apply: (doc: ProjectDocument) => removeEvent(doc, 'c1'),
  };
  await library.edit('p', remove);
  toast()!.onUndo!();
  await library.open('p');
  assert.deepEqual(markerIds(shownProject(library)), ['c1']);
  await library.edit('p', remove);
  await library.edit('p', addMarker('next'));
  assert.equal(toast(), undefined);
});

test('an edit moves updatedAt; opening and duplicating do not', async () => {
  const doc = projectOf();
  const { library, projects } = await libraryWith(doc);
  await library.duplicate('p');
  assert.deepEqual(await projects.get('p'), doc);
  await library.edit('p', addMarker('a'));
  assert.equal((await projects.list())[0]?.id, 'p');
});

test('a double tap on Save, Undo or Duplicate acts once', async () => {
  const { library, projects } = await libraryWith(projectOf());
  const twice = (action: () => Promise<boolean>) => Promise.all([action(), action()]);
  await twice(() => library.edit('p', addMarker('a')));
  assert.deepEqual(markerIds(await projects.get('p')), ['a']);
  await twice(() => library.undo('p'));
  assert.deepEqual(markerIds(await projects.get('p')), []);
  await twice(() => library.duplicate('p'));
  assert.equal((await projects.list()).length, 2);
});

test('edits made around a switch of project land in their own project', async () => {
  const { library, projects } = await libraryWith(projectOf());
  const other = withFreshIds(projectOf(), countingIds());
  await library.add(other);
  await Promise.all([
    library.edit('p', addMarker('a')),
    library.open(other.project.id),
    library.edit('p', addMarker('b')),
  ]);
  assert.deepEqual(markerIds(await projects.get('p')), ['a', 'b']);
  assert.deepEqual(markerIds(shownProject(library)), []);
});

test('a save that overlaps a delete does not bring the project back', async () => {
  const { library, projects } = await libraryWith(projectOf());
  const saved = await Promise.all([
    library.edit('p', addMarker('a')),
    library.remove('p'),
    library.edit('p', addMarker('b')),
  ]);
  assert.deepEqual(saved, [true, true, false]);
  assert.deepEqual(await projects.list(), []);
});
