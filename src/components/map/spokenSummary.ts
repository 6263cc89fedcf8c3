import { bpmRange } from '@/timing/queries';
import type { Timeline } from '@/timing/timeline';
import { formatClock, formatCount, formatShortBpm } from '@/wording/numbers';

/** What a screen reader says for the Map. */
export function spokenSummary(timeline: Timeline): string {
  const { doc, duration, tempo, meter, markers } = timeline;
  const { min, max } = bpmRange(timeline);
  const pace =
    min === max
      ? `at ${formatShortBpm(min)}`
      : `from ${formatShortBpm(min)} to ${formatShortBpm(max)}`;
  const counts = `${formatCount(tempo.length, 'tempo')}, ${formatCount(meter.length, 'meter')} and ${formatCount(markers.length, 'marker')}`;
  return `Tempo map of ${formatCount(doc.project.lengthBars, 'bar')} lasting ${formatClock(duration)}, ${pace} BPM, with ${counts}. The Events and Markers tabs list them.`;
}
