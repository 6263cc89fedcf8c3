import { countMovedByPpq } from '@/project/rescale';
import { collidingEntries, entriesPastEnd, strandedEntries } from '@/timing/queries';
import type { Entry, Timeline } from '@/timing/timeline';
import { toMillis } from '@/timing/units';
import { formatClock, formatCount, formatInterval } from '@/wording/numbers';

import { fact, warning, type Remark } from './remark';

function durationRemark(before: Timeline, after: Timeline): Remark {
  const [was, willBe] = [formatClock(before.duration), formatClock(after.duration)];
  return fact(
    was === willBe ? `The duration stays ${was}.` : `The duration becomes ${willBe}, from ${was}.`,
  );
}

/** A marker has shifted when the time shown for it changes. */
function shiftRemarks(before: Timeline, after: Timeline): Remark[] {
  const earlier = new Map(before.markers.map(({ event, seconds }) => [event.id, seconds]));
  let count = 0;
  let most = 0;
  for (const { event, seconds } of after.markers) {
    const millis = Math.abs(toMillis(seconds) - toMillis(earlier.get(event.id) ?? seconds));
    if (millis > 0) count++;
    most = Math.max(most, millis);
  }
  const amount = `${count > 1 ? 'up to ' : ''}${formatInterval(most / 1000)}`;
  return count
    ? [warning(`${formatCount(count, 'marker')} will shift in time, by ${amount}.`)]
    : [];
}

/** What a change of tempo, meter, length or PPQ does to the rest of the project. */
export function consequences(before: Timeline, after: Timeline): Remark[] {
  function countNewly(select: (timeline: Timeline) => Entry[]): number {
    const already = new Set(select(before).map(({ event }) => event.id));
    return select(after).filter(({ event }) => !already.has(event.id)).length;
  }
  const fates: [number, string][] = [
    [countNewly(strandedEntries), 'be stranded on a beat or tick that the bar no longer has'],
    [countNewly(entriesPastEnd), 'be left past the end'],
    [countMovedByPpq(before.doc, after.doc.project.ppq), 'move to the nearest tick'],
    [countNewly(collidingEntries), 'share a position with another of the same kind'],
  ];
  return [
    ...fates
      .filter(([count]) => count > 0)
      .map(([count, fate]) => warning(`${formatCount(count, 'event')} will ${fate}.`)),
    ...shiftRemarks(before, after),
    durationRemark(before, after),
  ];
}
