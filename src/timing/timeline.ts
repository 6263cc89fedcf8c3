import type {
  EventKind,
  Marker,
  MeterEvent,
  ProjectDocument,
  ProjectEvent,
  TempoEvent,
} from '@/project/records';

import { absTickInSpan, barStart, buildBarGrid, type BarGrid } from './barGrid';
import { buildTempoCurve, secondsAt, secondsInto, type TempoCurve } from './tempoCurve';
import type { AbsTick, Seconds } from './units';

interface Placed<K extends EventKind, E extends ProjectEvent> {
  kind: K;
  event: E;
  absTick: AbsTick;
  seconds: Seconds;
  /** Its written beat or tick does not exist in its bar's meter. */
  stranded: boolean;
}

export type MeterEntry = Readonly<Placed<'meter', MeterEvent>>;
export type TempoEntry = Readonly<Placed<'tempo', TempoEvent>>;
export type MarkerEntry = Readonly<Placed<'marker', Marker>>;

/** An event with the tick and the time at which it sounds. */
export type Entry = MeterEntry | TempoEntry | MarkerEntry;

/** The one derivation that every screen and file reads. Its lists are in musical order. */
export interface Timeline {
  readonly doc: ProjectDocument;
  readonly grid: BarGrid;
  readonly curve: TempoCurve;
  readonly meter: readonly MeterEntry[];
  readonly tempo: readonly TempoEntry[];
  readonly markers: readonly MarkerEntry[];
  readonly endTick: AbsTick;
  readonly duration: Seconds;
}

function placeOnGrid<K extends EventKind, E extends TempoEvent | Marker>(
  kind: K,
  events: readonly E[],
  grid: BarGrid,
): Placed<K, E>[] {
  let span = grid[0]!;
  let nextIndex = 1;
  let next = grid[nextIndex];
  let anyStranded = false;
  const entries = events.map((event) => {
    while (next && next.bar <= event.bar) {
      span = next;
      next = grid[++nextIndex];
    }
    const stranded = event.beat > span.numerator || event.tick >= span.ticksPerBeat;
    if (stranded) anyStranded = true;
    return { kind, event, absTick: absTickInSpan(span, event), seconds: 0, stranded };
  });
  // Written order is musical order until an event spills out of its bar.
  return anyStranded
    ? entries.sort((a, b) => a.absTick - b.absTick || a.event.rank - b.event.rank)
    : entries;
}

function fillInSeconds(entries: Placed<EventKind, ProjectEvent>[], curve: TempoCurve): void {
  const { segments, ppq } = curve;
  let segment = segments[0]!;
  let nextIndex = 1;
  let next = segments[nextIndex];
  for (let index = 0; index < entries.length; index++) {
    const entry = entries[index]!;
    const { absTick } = entry;
    while (next && next.absTick <= absTick) {
      segment = next;
      next = segments[++nextIndex];
    }
    entry.seconds = segment.seconds + secondsInto(segment, absTick - segment.absTick, ppq);
  }
}

export function buildTimeline(doc: ProjectDocument): Timeline {
  const { ppq, lengthBars } = doc.project;
  const grid = buildBarGrid(doc.meter, ppq);
  const meter = doc.meter.map((event): Placed<'meter', MeterEvent> => {
    return {
      kind: 'meter',
      event,
      absTick: barStart(grid, event.bar),
      seconds: 0,
      stranded: false,
    };
  });
  const tempo = placeOnGrid('tempo', doc.tempo, grid);
  const markers = placeOnGrid('marker', doc.markers, grid);
  const curve = buildTempoCurve(tempo, ppq);
  // Each tempo starts a segment, after the curve's own first one.
  for (let index = 0; index < tempo.length; index++) {
    tempo[index]!.seconds = curve.segments[index + 1]!.seconds;
  }
  fillInSeconds(meter, curve);
  fillInSeconds(markers, curve);
  const endTick = barStart(grid, lengthBars + 1);
  return { doc, grid, curve, meter, tempo, markers, endTick, duration: secondsAt(curve, endTick) };
}
