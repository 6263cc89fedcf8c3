import type { Position } from '@/project/records';
import { absTickOf } from '@/timing/barGrid';
import { between } from '@/timing/search';
import type { Timeline } from '@/timing/timeline';
import { embedName } from '@/wording/names';

import { warning, type Remark } from './remark';

/** A marker moves nothing else, so all it can do is join another. */
export function markerRemarks(
  { grid, markers }: Timeline,
  position: Position,
  eventId: string,
): Remark[] {
  const absTick = absTickOf(grid, position);
  const other = between(markers, absTick, absTick + 1).find(({ event }) => event.id !== eventId);
  return other
    ? [warning(`This marker will share a position with ${embedName(other.event.name)}.`)]
    : [];
}
