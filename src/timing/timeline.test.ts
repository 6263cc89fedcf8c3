import assert from 'node:assert/strict';
import { test } from 'node:test';

import * as fc from 'fast-check';

import { positionOf, type ProjectDocument, type ProjectEvent } from '@/project/records';
import { formatClock, formatSeconds } from '@/wording/numbers';

import { anyProject } from '../../test/support/arbitraries';
import { timelineOf } from '../../test/support/projects';
import { absTickOf, positionAt } from './barGrid';
import { allEntries, bpmRange, nearestBeat } from './queries';
import { nearestTickAt, secondsAt } from './tempoCurve';
import { buildTimeline } from './timeline';

type Shorthand = Parameters<typeof timelineOf>[0];
const duration = (project: Shorthand) => formatClock(timelineOf(project).duration);
const markerTimes = (project: Shorthand) =>
  timelineOf(project).markers.map(({ seconds }) => formatSeconds(seconds));
const RITARDANDO = ['1 120 linear', '5 60'];

test('eight bars of 4/4 at 120 last 16 seconds', () => {
  assert.equal(duration({}), '0:00:16.000');
});

test('BPM counts quarter notes in 6/8 too', () => {
  assert.equal(duration({ meter: ['1 6/8'] }), '0:00:12.000');
});

test('a ramp is linear in quarter notes', () => {
  assert.deepEqual(markerTimes({ tempo: RITARDANDO, markers: [['3'], ['5']] }), [
    '4.603',
    '11.090',
  ]);
});

test('a ramp that crosses the end keeps its slope, and its target counts in the range', () => {
  assert.equal(duration({ bars: 2, tempo: RITARDANDO }), '0:00:04.603');
  assert.deepEqual(bpmRange(timelineOf({ bars: 2, tempo: RITARDANDO })), { min: 60, max: 120 });
});

test('a last linear tempo holds', () => {
  assert.equal(duration({ tempo: ['1 120 linear'] }), '0:00:16.000');
});

test('on a shared tick a ramp arrives at the first tempo, and the last tempo and meter rule', () => {
  const tempo = ['1 120 linear', '5 60 linear', '5 132'];
  assert.equal(duration({ tempo, meter: ['1 4/4', '6 3/4', '6 5/8'] }), '0:00:16.318');
});

test('half milliseconds round up, and rounding carries into the seconds', () => {
  const markers = [['1.1.12'], ['1.1.36'], ['3.1.36'], ['5.3.108']];
  assert.deepEqual(markerTimes({ markers }), ['0.013', '0.038', '4.038', '9.113']);
  assert.equal(duration({ tempo: ['1 91.43'] }), '0:00:21.000');
});

test('a half millisecond still rounds up after 30,000 tempo events', () => {
  const tempo = Array.from(
    { length: 30_000 },
    (_, beat) => `${1 + (beat >> 2)}.${1 + (beat % 4)} 100`,
  );
  assert.deepEqual(markerTimes({ bars: 9999, tempo, markers: [['7501.1.2']] }), ['18000.003']);
});

test('the longest project passes 2^31 ticks and 1,000 hours', () => {
  const tempo = ['1 20 linear', '9999.32.7679 20.01'];
  const timeline = timelineOf({ bars: 9999, ppq: 1920, meter: ['1 32/1'], tempo });
  assert.equal(timeline.tempo[1]?.absTick, 2_457_354_239);
  assert.equal(formatClock(timeline.duration), '1066:17:36.416');
});

test('damaged data is timed at 120 BPM in 4/4 where it gives nothing usable', () => {
  assert.equal(duration({ tempo: ['3 60'], meter: ['2 3/4', '5 4/3'] }), '0:00:30.833');
  assert.equal(duration({ tempo: [], meter: [] }), '0:00:16.000');
  assert.equal(duration({ tempo: ['1 0 linear', '2 -5'], meter: ['1 4/0'] }), '0:00:16.000');
});

test('a stranded event takes its place where it sounds', () => {
  const timeline = timelineOf({
    meter: ['1 3/4'],
    tempo: ['1 120', '2 90'],
    markers: [['1.4.240'], ['2']],
  });
  assert.deepEqual(
    allEntries(timeline).map(({ event, absTick }) => `${event.id}@${absTick}`),
    ['m1@0', 't1@0', 't2@1440', 'c2@1440', 'c1@1680'],
  );
});

test('the nearest beat is measured in time', () => {
  assert.deepEqual(nearestBeat(timelineOf(), 600), { absTick: 480, offset: 0.125 });
  assert.deepEqual(nearestBeat(timelineOf(), 840), { absTick: 960, offset: -0.125 });
});

/** Walks bar by bar and tick by tick, sharing no code with the app. */
function naively(doc: ProjectDocument) {
  const { ppq } = doc.project;
  const meterOf = (bar: number) => doc.meter.findLast((meter) => meter.bar <= bar)!;
  function tickOf(event: ProjectEvent | { bar: number }) {
    const { bar, beat, tick } = positionOf(event);
    let ticks = ((beat - 1) * ppq * 4) / meterOf(bar).denominator + tick;
    for (let b = 1; b < bar; b++)
      ticks += (meterOf(b).numerator * ppq * 4) / meterOf(b).denominator;
    return ticks;
  }
  const tempi = doc.tempo
    .map((event) => ({ ...event, at: tickOf(event) }))
    .sort((a, b) => a.at - b.at || a.rank - b.rank);
  const lastTick = Math.max(...[{ bar: 15 }, ...doc.tempo, ...doc.markers].map(tickOf));
  const seconds = [0];
  tempi.forEach((from, index) => {
    const to = tempi[index + 1];
    const gain = from.curve === 'linear' && to ? (to.bpm - from.bpm) / (to.at - from.at) : 0;
    const pace = (tick: number) => 60 / ppq / (from.bpm + gain * (tick - from.at));
    const slices = Math.abs(gain) > 0.5 ? 400 : 1;
    for (let tick = from.at; tick < (to?.at ?? lastTick); tick++) {
      let total = seconds[tick]!;
      for (let slice = 0; slice < slices; slice++) {
        const [a, b] = [tick + slice / slices, tick + (slice + 1) / slices];
        total += ((pace(a) + 4 * pace((a + b) / 2) + pace(b)) * (b - a)) / 6;
      }
      seconds.push(total);
    }
  });
  return { tickOf, seconds };
}

test('the closed form agrees with a naive integrator to a microsecond', () => {
  fc.assert(
    fc.property(anyProject, (doc) => {
      const timeline = buildTimeline(doc);
      const { tickOf, seconds } = naively(doc);
      for (const entry of allEntries(timeline)) {
        assert.equal(entry.absTick, tickOf(entry.event));
        assert.ok(Math.abs(entry.seconds - seconds[entry.absTick]!) < 1e-6);
      }
      const end = tickOf({ bar: doc.project.lengthBars + 1 });
      assert.ok(Math.abs(timeline.duration - seconds[end]!) < 1e-6);
    }),
  );
});

test('tick → seconds → tick and tick → position → tick are the identity', () => {
  fc.assert(
    fc.property(anyProject, fc.array(fc.nat(), { minLength: 30 }), (doc, picks) => {
      const { curve, grid, tempo, endTick } = buildTimeline(doc);
      const edges = tempo.flatMap(({ absTick }) => [
        Math.max(0, absTick - 1),
        absTick,
        absTick + 1,
      ]);
      for (const tick of [...edges, ...picks.map((pick) => pick % (2 * endTick))]) {
        assert.equal(nearestTickAt(curve, secondsAt(curve, tick)), tick);
        assert.equal(absTickOf(grid, positionAt(grid, tick)), tick);
      }
    }),
  );
});
