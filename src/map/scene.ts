import type { Audit } from '@/audit/audit';
import type { Severity } from '@/audit/issue';
import type { Category } from '@/project/records';
import type { Entry, MeterEntry, Timeline } from '@/timing/timeline';
import { formatCount, formatMeter } from '@/wording/numbers';

import { LABEL_HEIGHT, LANE_HEIGHT, bandsOf, type Bands } from './bands';
import { bpmScale, type BpmScale } from './bpmScale';
import { traceContour, type ContourPoint } from './contour';
import { indexExtremes } from './extremes';
import { layOutLabels, type Label } from './labels';
import { rulerMarks, type RulerMark } from './ruler';
import { tempoPoints, type TempoPoint } from './tempoPoints';
import { runsBySlot } from './thinning';
import { visibleTicks, xOf, type Viewport } from './viewport';

export interface MarkerLine {
  readonly x: number;
  readonly top: number;
  readonly category: Category;
  readonly isInCrowd: boolean;
}

/** Everything on the Map that depends on the zoom, in points. */
export interface Scene {
  readonly viewport: Viewport;
  readonly bands: Bands;
  readonly scale: BpmScale;
  readonly contour: readonly ContourPoint[];
  readonly points: readonly TempoPoint[];
  readonly ruler: readonly RulerMark[];
  readonly markerLabels: readonly Label[];
  readonly markerLines: readonly MarkerLine[];
  readonly meterLabels: readonly Label[];
  readonly meterXs: readonly number[];
  readonly flaggedXs: Readonly<Record<Severity, readonly number[]>>;
}

// Lines closer than this would merge into a wall.
const LINE_GAP = 12;

/** An estimate is enough: a label that turns out longer ends in an ellipsis. */
function textWidth(text: string): number {
  const widthOf = (character: string): number => {
    if (character > '\u1100') return 15;
    return /[^a-z\d /.,]|[mw]/.test(character) ? 10 : 7;
  };
  return [...text].reduce((total, character) => total + widthOf(character), 0);
}

/** An odd bar and its return are the commonest crowd, so a pair is spelt out. */
function meterText(first: MeterEntry, count: number, last: MeterEntry): string {
  if (count > 2) return formatCount(count, 'meter');
  return formatMeter(first.event) + (count === 2 ? `, ${formatMeter(last.event)}` : '');
}

/** Does the work that depends on the project once, and returns the work for each frame. */
export function createSceneComposer(
  timeline: Timeline,
  { flagged }: Audit,
): (viewport: Viewport, height: number) => Scene {
  const { markers, meter, curve, endTick } = timeline;
  const extremes = indexExtremes(curve);
  // The first segment stands in for a missing initial tempo, and otherwise has no length.
  const range = extremes(timeline.tempo[0]?.absTick === 0 ? 1 : 0, curve.segments.length);
  const flaggedAs = (severity: Severity): Entry[] =>
    [...flagged.keys()]
      .filter((entry) => flagged.get(entry) === severity)
      .sort((a, b) => a.absTick - b.absTick);
  const [fails, warnings] = [flaggedAs('fail'), flaggedAs('warning')];

  return (viewport, height) => {
    const bands = bandsOf(height, markers.length);
    const scale = bpmScale(range, bands.plotTop, bands.plotBottom);
    const thinned = <E extends Entry>(
      entries: readonly E[],
      ticks = visibleTicks(viewport, endTick),
    ): E[] =>
      runsBySlot(entries, ticks, LINE_GAP * viewport.ticksPerPoint).map(
        ({ from }) => entries[from]!,
      );
    const xsOf = (entries: readonly Entry[]): number[] =>
      thinned(entries).map(({ absTick }) => xOf(viewport, absTick));

    const markerLabels = layOutLabels(markers, endTick, viewport, {
      lanes: bands.markerLanes,
      // With room to spare, names get more of it.
      minColumnWidth: viewport.width > 600 && bands.markerLanes > 2 ? 148 : 112,
      textOf: ({ event }, count) => (count === 1 ? event.name : formatCount(count, 'marker')),
      widthOf: (text) => Math.max(LANE_HEIGHT, textWidth(text) + 30),
    });
    const meterLabels = layOutLabels(meter, endTick, viewport, {
      lanes: 1,
      // A count of three figures needs a wider label.
      minColumnWidth: meter.length < 100 ? 70 : 84,
      textOf: meterText,
      widthOf: (text) => Math.max(LANE_HEIGHT, textWidth(text) + 12),
    });
    const markerLines = markerLabels.flatMap(({ from, to, lane }) =>
      thinned(markers, { start: markers[from]!.absTick, end: markers[to - 1]!.absTick + 1 }).map(
        ({ absTick, event }) => ({
          x: xOf(viewport, absTick),
          top: lane * LANE_HEIGHT + (LANE_HEIGHT + LABEL_HEIGHT) / 2,
          category: event.category,
          isInCrowd: to - from > 1,
        }),
      ),
    );

    return {
      viewport,
      bands,
      scale,
      contour: traceContour(timeline, extremes, viewport),
      points: tempoPoints(timeline, viewport, scale),
      ruler: rulerMarks(timeline, viewport),
      markerLabels,
      markerLines,
      meterLabels,
      meterXs: xsOf(meter),
      flaggedXs: { fail: xsOf(fails), warning: xsOf(warnings) },
    };
  };
}
