import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countingIds } from '../../test/standIns/ids';
import { projectOf } from '../../test/support/projects';
import type { ProjectDocument } from './records';
import { nextRevision } from './revisions';

const newId = countingIds();
const revise = (source: ProjectDocument, ...others: ProjectDocument[]) =>
  nextRevision(
    source,
    [source, ...others].map((doc) => doc.project),
    newId,
    'now',
  );

test('a revision takes the number after the highest in its family, and replaces the suffix', () => {
  const r1 = projectOf();
  const r2 = revise(r1);
  assert.equal(r2.project.name, 'Reel 3 (r2)');
  assert.equal(revise(r1, r2).project.revisionLabel, 'r3');
  const { name, revisionOf } = revise(r2).project;
  assert.deepEqual([name, revisionOf], ['Reel 3 (r3)', r1.project.id]);
});

test('a long name is shortened to 80 code points', () => {
  assert.equal(
    revise(projectOf({ name: '🎬'.repeat(80) })).project.name,
    `${'🎬'.repeat(75)} (r2)`,
  );
});

test('every record of a revision is new and its own', () => {
  const { project, tempo, meter, markers } = revise(projectOf({ markers: [['2']] }));
  for (const event of [...tempo, ...meter, ...markers]) {
    assert.match(event.id, /^id-/);
    assert.equal(event.projectId, project.id);
  }
});
