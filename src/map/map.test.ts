import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { buildTimeline, type Timeline } from '@/timing/timeline';

import { anyProject } from '../../test/support/arbitraries';
import { timelineOf } from '../../test/support/projects';
import { traceContour } from './contour';
import { indexExtremes } from './extremes';
import { layOutLabels } from './labels';
import { rulerMarks, snapToRuler } from './ruler';
import { WHOLE_PIECE, magnified, panned, viewportOf, xOf } from './viewport';

const onPhone = (timeline: Timeline, zoom = WHOLE_PIECE) => viewportOf(zoom, timeline.endTick, 390);
const contourOf = (timeline: Timeline) =>
  traceContour(timeline, indexExtremes(timeline.curve), onPhone(timeline));
const rulerOf = (timeline: Timeline) =>
  rulerMarks(timeline, onPhone(timeline)).flatMap(({ label }) => label ?? []);
const anyZoom = fc
  .tuple(fc.integer({ min: 1, max: 20 }), fc.nat(100))
  .map(([factor, pivot]) => magnified(WHOLE_PIECE, factor, pivot / 100, 0));

test('a hold steps and a ramp slopes', () => {
  const shape = (curve: string) =>
    contourOf(timelineOf({ tempo: [`1 120 ${curve}`, '5 60'] })).map(
      ({ x, bpm }) => `${Math.round(x)}:${bpm}`,
    );
  assert.deepEqual(shape('hold'), ['16:120', '195:120', '195:60', '374:60']);
  assert.deepEqual(shape('linear'), ['16:120', '195:60', '195:60', '374:60']);
});

test('thinning follows the width and loses no peak', () => {
  const spikes: Record<number, number> = { 3001: 399, 7003: 21 };
  const tempo = Array.from(
    { length: 9999 },
    (_, index) => `${index + 1} ${spikes[index] ?? 100 + (index % 7)}`,
  );
  const bpms = contourOf(timelineOf({ bars: 9999, tempo })).map(({ bpm }) => bpm);
  assert.ok(bpms.length < 2 * 390);
  assert.deepEqual([Math.min(...bpms), Math.max(...bpms)], [21, 399]);
});

test('labels never overlap, and each marker on screen belongs to exactly one', () => {
  fc.assert(
    fc.property(anyProject, anyZoom, fc.integer({ min: 1, max: 3 }), (doc, zoom, lanes) => {
      const timeline = buildTimeline(doc);
      const viewport = onPhone(timeline, zoom);
      const layout = { lanes, minColumnWidth: 110, textOf: () => '', widthOf: () => 60 };
      const labels = layOutLabels(timeline.markers, timeline.endTick, viewport, layout);
      for (const a of labels) {
        const clashes = labels.filter(
          (b) => a.lane === b.lane && a.left < b.left + b.width && b.left < a.left + a.width,
        );
        assert.deepEqual(clashes, [a]);
      }
      timeline.markers.forEach(({ absTick }, index) => {
        const x = xOf(viewport, absTick);
        if (absTick >= timeline.endTick || x < 120 || x > 390) return;
        assert.equal(labels.filter(({ from, to }) => from <= index && index < to).length, 1);
      });
    }),
  );
});

test('the ruler thins itself from single beats to thousands of bars', () => {
  assert.deepEqual(rulerOf(timelineOf({ bars: 1 })), ['1', '1.2', '1.3', '1.4']);
  assert.deepEqual(rulerOf(timelineOf({ bars: 90 })), ['1', '17', '33', '49', '65', '81']);
  assert.deepEqual(rulerOf(timelineOf({ bars: 9999 })), ['1', '2000', '4000', '6000', '8000']);
});

test('a touch snaps to a beat, or to a bar line where beats are too fine, and stays inside the piece', () => {
  const snap = (bars: number, absTick: number) => {
    const timeline = timelineOf({ bars });
    return snapToRuler(timeline, onPhone(timeline), xOf(onPhone(timeline), absTick));
  };
  assert.deepEqual(
    [snap(4, 2500), snap(90, 2500), snap(4, 9000), snap(4, -300)],
    [2400, 1920, 7200, 0],
  );
});

test('zooming keeps its pivot still, and panning stops at the ends', () => {
  const zoom = magnified(WHOLE_PIECE, 4, 0.5, 0.01);
  assert.deepEqual(zoom, { start: 0.375, share: 0.25 });
  assert.deepEqual([panned(zoom, 9).start, panned(zoom, -9).start], [0.75, 0]);
  assert.deepEqual(magnified(zoom, 0.1, 0.2, 0.01), WHOLE_PIECE);
});
