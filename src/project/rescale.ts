import { absTickOf, buildBarGrid, positionAt } from '@/timing/barGrid';
import { buildTimeline } from '@/timing/timeline';

import { rankAsListed } from './order';
import { withChanges, type Marker, type ProjectDocument, type TempoEvent } from './records';

export function changePpq(doc: ProjectDocument, ppq: number): ProjectDocument {
  const oldPpq = doc.project.ppq;
  if (ppq === oldPpq) return doc;
  const before = buildTimeline(doc);
  const grid = buildBarGrid(doc.meter, ppq);

  function rescale<E extends TempoEvent | Marker>(entry: { event: E; stranded: boolean }): E {
    const { bar, beat, tick } = entry.event;
    const scaled = { bar, beat, tick: Math.round((tick * ppq) / oldPpq) };
    // Going through the absolute tick carries a tick that rounded up to a whole beat.
    const position = entry.stranded ? scaled : positionAt(grid, absTickOf(grid, scaled));
    return withChanges(entry.event, position as Partial<E>);
  }

  return {
    project: { ...doc.project, ppq },
    meter: doc.meter,
    tempo: rankAsListed(before.tempo.map(rescale), grid),
    markers: rankAsListed(before.markers.map(rescale), grid),
  };
}

/** How many events fall between two ticks of the new resolution. */
export function countMovedByPpq(doc: ProjectDocument, ppq: number): number {
  return [...doc.tempo, ...doc.markers].filter(({ tick }) => (tick * ppq) % doc.project.ppq !== 0)
    .length;
}
