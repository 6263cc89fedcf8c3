import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { anyText } from '../../test/support/arbitraries';
import { projectOf } from '../../test/support/projects';
import { exportFileName } from './fileName';

const nameFor = (name: string, signs?: string[]) =>
  exportFileName({ ...projectOf({ name }).project, revisionLabel: 'r2' }, 'csv', signs);

test('a name keeps the letters and digits of every script, and nothing else', () => {
  const stems = {
    'Reel 3 (r2)': 'Reel-3',
    '3M2 7/8: "Chase"?': '3M2-7-8-Chase',
    'Reel [v2]': 'Reel-v2',
    '50% #1': '50-1',
    CON: 'CON',
    '..': 'Project',
    ['❤️'.repeat(40)]: 'Project',
    'Cafe\u0301 ドア संगीत': 'Café-ドア-संगीत',
  };
  for (const [name, stem] of Object.entries(stems))
    assert.equal(nameFor(name), `${stem}-r2-480ppq.csv`);
});

test('any name gives at most 120 safe bytes', () => {
  fc.assert(
    fc.property(anyText, (text) => {
      const name = nameFor(`${text}楽`.repeat(40), [
        'bars-1000-9999',
        'partial',
        'no-notes',
        'semicolon',
      ]);
      assert.ok(Buffer.byteLength(name) <= 120);
      assert.match(name, /^[\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.csv$/u);
    }),
  );
});
