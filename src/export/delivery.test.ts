import assert from 'node:assert/strict';
import { test } from 'node:test';

import { memoryFileWriter, scriptedSharer } from '../../test/standIns/sharing';
import { timelineOf } from '../../test/support/projects';
import { createDelivery } from './delivery';
import { csvFile } from './exportFile';

const file = csvFile(timelineOf());
const anchor = { x: 0, y: 0, width: 44, height: 44 };

test('each way a share can end has its own outcome', async () => {
  const scripts = ['shared', 'cancelled', 'closed', 'throws', 'unavailable'] as const;
  const outcomes = scripts.map((script) =>
    createDelivery(memoryFileWriter(), scriptedSharer(script))(file, anchor),
  );
  assert.deepEqual(await Promise.all(outcomes), [
    'shared',
    'cancelled',
    'closed',
    'shareFailed',
    'unavailable',
  ]);
});

test('a failed write shares nothing', async () => {
  const sharer = scriptedSharer('shared');
  assert.equal(
    await createDelivery(memoryFileWriter({ fails: true }), sharer)(file, anchor),
    'writeFailed',
  );
  assert.deepEqual(sharer.shared, []);
});

test('a double tap shares once, and a later tap shares again', async () => {
  const [writer, sharer] = [memoryFileWriter(), scriptedSharer('closed')];
  const deliver = createDelivery(writer, sharer);
  await Promise.all([deliver(file, anchor), deliver(file, anchor)]);
  assert.deepEqual(
    sharer.shared.map((uri) => writer.files.get(uri)),
    [file.text],
  );
  await deliver(file, anchor);
  assert.equal(sharer.shared.length, 2);
});
