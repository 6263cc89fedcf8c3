import { absTickOf, buildBarGrid, meterOfBar, positionAt } from '@/timing/barGrid';
import { countBefore } from '@/timing/search';
import { buildTimeline, type TempoEntry, type Timeline } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

import { isAnchor } from './anchors';
import { compareWritten } from './order';
import {
  OPENING,
  positionOf,
  withChanges,
  type EventValues,
  type Marker,
  type MeterEvent,
  type Position,
  type ProjectDocument,
  type ProjectEvent,
  type TempoEvent,
} from './records';

/** Adds or replaces by id, so saving the same values twice changes nothing the second time. */
function put<E extends ProjectEvent>(
  doc: ProjectDocument,
  events: readonly E[],
  values: EventValues<E>,
): readonly E[] {
  const grid = buildBarGrid(doc.meter, doc.project.ppq);
  const tickOf = (event: E): AbsTick => absTickOf(grid, positionOf(event));
  const unranked = { ...values, projectId: doc.project.id, rank: 0 } as E;
  const absTick = tickOf(unranked);
  const stored = events.find((event) => event.id === values.id);
  const others = events.filter((event) => event !== stored);

  const rank =
    stored && tickOf(stored) === absTick
      ? stored.rank
      : others
          .filter((event) => event.bar <= unranked.bar && tickOf(event) === absTick)
          .reduce((next, event) => Math.max(next, event.rank + 1), 0);
  const placed = { ...unranked, rank };
  if (stored && withChanges(stored, placed) === stored) return events;

  const firstLater = others.findIndex((event) => compareWritten(event, placed) > 0);
  others.splice(firstLater < 0 ? others.length : firstLater, 0, placed);
  return others;
}

export function putTempo(doc: ProjectDocument, values: EventValues<TempoEvent>): ProjectDocument {
  const pinned = isAnchor(doc, values.id) ? { ...values, ...OPENING } : values;
  return withChanges(doc, { tempo: put(doc, doc.tempo, pinned) });
}

export function putMeter(doc: ProjectDocument, values: EventValues<MeterEvent>): ProjectDocument {
  const pinned = isAnchor(doc, values.id) ? { ...values, bar: OPENING.bar } : values;
  return withChanges(doc, { meter: put(doc, doc.meter, pinned) });
}

export function putMarker(doc: ProjectDocument, values: EventValues<Marker>): ProjectDocument {
  return withChanges(doc, { markers: put(doc, doc.markers, values) });
}

export function removeEvent(doc: ProjectDocument, eventId: string): ProjectDocument {
  if (isAnchor(doc, eventId)) return doc;
  const without = <E extends ProjectEvent>(events: readonly E[]): readonly E[] => {
    const kept = events.filter((event) => event.id !== eventId);
    return kept.length === events.length ? events : kept;
  };
  return withChanges(doc, {
    tempo: without(doc.tempo),
    meter: without(doc.meter),
    markers: without(doc.markers),
  });
}

/**
 * Takes the bar over from any meter in it, and then returns to the earlier meter, unless the next
 * bar has its own or lies past the end.
 */
export function putMeterForOneBar(
  doc: ProjectDocument,
  values: EventValues<MeterEvent>,
  returnId: string,
): ProjectDocument {
  const changed = doc.meter
    .filter(({ id, bar }) => bar === values.bar && id !== values.id)
    .reduce((rest, { id }) => removeEvent(rest, id), putMeter(doc, values));
  const nextBar = values.bar + 1;
  if (nextBar > doc.project.lengthBars || changed.meter.some(({ bar }) => bar === nextBar)) {
    return changed;
  }
  const gridWithout = buildBarGrid(removeEvent(doc, values.id).meter, doc.project.ppq);
  const { numerator, denominator } = meterOfBar(gridWithout, values.bar);
  return putMeter(changed, { id: returnId, bar: nextBar, numerator, denominator });
}

/** The other tempo that a ramp arrives at on this position, if it has room to move a tick back. */
export function rampArrivalAt(
  timeline: Timeline,
  position: Position,
  editedId: string,
): TempoEntry | undefined {
  const absTick = absTickOf(timeline.grid, position);
  const index = countBefore(timeline.tempo, absTick);
  const ramp = timeline.tempo[index - 1];
  const arrival = timeline.tempo[index];
  if (ramp?.event.curve !== 'linear' || arrival?.absTick !== absTick) return undefined;
  const isOwnRamp = ramp.event.id === editedId || arrival.event.id === editedId;
  return isOwnRamp || ramp.absTick === absTick - 1 ? undefined : arrival;
}

/** Rit., then a tempo: the ramp's arrival moves one tick earlier, so that both tempi survive. */
export function putTempoAfterRamp(
  doc: ProjectDocument,
  values: EventValues<TempoEvent>,
): ProjectDocument {
  const timeline = buildTimeline(doc);
  const arrival = rampArrivalAt(timeline, values, values.id);
  const cleared = arrival
    ? putTempo(doc, { ...arrival.event, ...positionAt(timeline.grid, arrival.absTick - 1) })
    : doc;
  return putTempo(cleared, values);
}
