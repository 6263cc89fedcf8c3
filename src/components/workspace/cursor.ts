import type { Position } from '@/project/records';
import { meterOfBar } from '@/timing/barGrid';
import type { Timeline } from '@/timing/timeline';

/** The cursor rests on a beat. After an edit takes that beat away, it rests on the last one before it. */
export function cursorPosition({ doc, grid }: Timeline, placed: Position): Position {
  const bar = Math.min(placed.bar, doc.project.lengthBars);
  return { bar, beat: Math.min(placed.beat, meterOfBar(grid, bar).numerator), tick: 0 };
}
