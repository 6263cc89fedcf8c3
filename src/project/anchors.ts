import { positionOf, type ProjectDocument, type ProjectEvent } from './records';

function isAtOpening(event: ProjectEvent): boolean {
  const { bar, beat, tick } = positionOf(event);
  return bar === 1 && beat === 1 && tick === 0;
}

/** The events at 1.1.0, of which the last rules. A sound project has one. */
export function openingEvents<E extends ProjectEvent>(events: readonly E[]): readonly E[] {
  const firstLater = events.findIndex((event) => !isAtOpening(event));
  return firstLater < 0 ? events : events.slice(0, firstLater);
}

/** The only tempo, or the only meter, at 1.1.0: it can change value but never move or go. */
export function isAnchor(doc: ProjectDocument, eventId: string): boolean {
  return [openingEvents(doc.tempo), openingEvents(doc.meter)].some(
    (opening) => opening.length === 1 && opening[0]?.id === eventId,
  );
}
