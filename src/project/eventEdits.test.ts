import assert from 'node:assert/strict';
import { test } from 'node:test';

import { buildTimeline } from '@/timing/timeline';
import { formatClock, formatMeter, formatPosition } from '@/wording/numbers';

import { at, projectOf } from '../../test/support/projects';
import {
  putMarker,
  putMeter,
  putMeterForOneBar,
  putTempo,
  putTempoAfterRamp,
  removeEvent,
} from './eventEdits';
import type { ProjectDocument } from './records';

const tempi = (doc: ProjectDocument) =>
  buildTimeline(doc).tempo.map(({ event }) => `${formatPosition(event)} ${event.bpm}`);
const meters = (doc: ProjectDocument) =>
  doc.meter.map((meter) => `${meter.bar} ${formatMeter(meter)}`);
const tempo = (id: string, position: string, bpm: number) => ({
  id,
  ...at(position),
  bpm,
  curve: 'hold' as const,
});
const sevenEight = (bar: number, id = 'new') => ({ id, bar, numerator: 7, denominator: 8 });

test('an event added or moved to a shared tick goes last, and one edited there keeps its place', () => {
  const doc = projectOf({ tempo: ['1 120', '2 70', '5 60', '5 90'] });
  assert.equal(tempi(putTempo(doc, tempo('new', '5', 100))).at(-1), '5.1.0 100');
  assert.equal(tempi(putTempo(doc, tempo('t2', '5', 70))).at(-1), '5.1.0 70');
  assert.deepEqual(tempi(putTempo(doc, tempo('t3', '5', 61))).slice(-2), ['5.1.0 61', '5.1.0 90']);
});

test('saving unchanged values gives back the same project', () => {
  const doc = projectOf({ markers: [['3']] });
  assert.equal(putMarker(doc, { ...doc.markers[0]! }), doc);
});

test('anchors change value but neither move nor go', () => {
  const doc = projectOf();
  assert.deepEqual(tempi(putTempo(doc, tempo('t1', '3', 90))), ['1.1.0 90']);
  assert.deepEqual(meters(putMeter(doc, sevenEight(3, 'm1'))), ['1 7/8']);
  assert.equal(removeEvent(removeEvent(doc, 't1'), 'm1'), doc);
});

test('of two tempi at the opening, either can go until one is left', () => {
  const doc = projectOf({ tempo: ['1 120', '1 90'] });
  assert.deepEqual(tempi(removeEvent(removeEvent(doc, 't1'), 't2')), ['1.1.0 90']);
  assert.deepEqual(tempi(removeEvent(removeEvent(doc, 't2'), 't1')), ['1.1.0 120']);
});

test('a meter change leaves every written position alone', () => {
  const doc = projectOf({ markers: [['3.4.240']] });
  assert.equal(putMeter(doc, sevenEight(3)).markers, doc.markers);
});

test('a meter for one bar adds the return, unless the next bar has its own or is past the end', () => {
  const doc = projectOf({ meter: ['1 4/4', '5 3/4'] });
  const forOneBar = (bar: number, id?: string) =>
    meters(putMeterForOneBar(doc, sevenEight(bar, id), 'return'));
  assert.deepEqual(forOneBar(6), ['1 4/4', '5 3/4', '6 7/8', '7 3/4']);
  assert.deepEqual(forOneBar(4), ['1 4/4', '4 7/8', '5 3/4']);
  assert.deepEqual(forOneBar(8), ['1 4/4', '5 3/4', '8 7/8']);
  assert.deepEqual(forOneBar(1), ['1 7/8', '2 4/4', '5 3/4']);
  assert.deepEqual(forOneBar(5), ['1 4/4', '5 7/8', '6 3/4']);
  assert.deepEqual(forOneBar(1, 'm1'), ['1 7/8', '2 4/4', '5 3/4']);
  assert.deepEqual(forOneBar(5, 'm2'), ['1 4/4', '5 7/8', '6 4/4']);
});

test('a tempo after a rit. ends the ramp one tick earlier', () => {
  const doc = putTempoAfterRamp(
    projectOf({ tempo: ['1 120', '3 120 linear', '5 60'] }),
    tempo('new', '5', 120),
  );
  assert.deepEqual(tempi(doc), ['1.1.0 120', '3.1.0 120', '4.4.479 60', '5.1.0 120']);
  assert.equal(formatClock(buildTimeline(doc).duration), '0:00:17.546');
});

test('an arrival is not moved by editing it, nor onto the start of its ramp', () => {
  const rit = projectOf({ tempo: ['1 120 linear', '5 60'] });
  assert.deepEqual(tempi(putTempoAfterRamp(rit, tempo('t2', '5', 50))), ['1.1.0 120', '5.1.0 50']);
  const oneTick = projectOf({ tempo: ['1 120 linear', '1.1.1 60'] });
  assert.equal(tempi(putTempoAfterRamp(oneTick, tempo('new', '1.1.1', 90)))[1], '1.1.1 60');
});
