import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimeline } from '@/timing/timeline';
import { formatPosition } from '@/wording/numbers';

import { projectOf } from '../../test/support/projects';
import { changePpq, countMovedByPpq } from './rescale';

function atPpq24(positions: string[], meter = ['1 4/4']) {
  const doc = changePpq(projectOf({ meter, markers: positions.map((position) => [position]) }), 24);
  return buildTimeline(doc).markers.map(({ event }) => `${event.id} ${formatPosition(event)}`);
}

test('ticks round to the nearest, and carry into the next beat, bar or the end', () => {
  assert.deepEqual(atPpq24(['1.1.10', '1.2.240', '1.4.479', '8.4.479']), [
    'c1 1.1.1',
    'c2 1.2.12',
    'c3 2.1.0',
    'c4 9.1.0',
  ]);
});

test('a stranded event stays stranded', () => {
  assert.deepEqual(atPpq24(['1.2.240', '2.8.239'], ['1 7/8']), ['c1 1.2.12', 'c2 2.8.12']);
});

test('events brought together keep the order in which they sounded', () => {
  assert.deepEqual(atPpq24(['2.1.3', '1.4.478']), ['c2 2.1.0', 'c1 2.1.0']);
  assert.deepEqual(atPpq24(['1.4.5', '2.1.0'], ['1 3/4']), ['c2 2.1.0', 'c1 1.4.0']);
});

test('an event has moved when its new tick was not whole', () => {
  const doc = projectOf({ tempo: ['1 120', '2.1.7 90'], markers: [['1.1.20'], ['1.1.21']] });
  assert.equal(countMovedByPpq(doc, 24), 2);
  assert.equal(countMovedByPpq(doc, 960), 0);
});
