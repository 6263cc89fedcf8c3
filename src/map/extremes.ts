import type { BpmRange } from '@/timing/queries';
import type { TempoCurve } from '@/timing/tempoCurve';

/** The slowest and fastest tempo among the segments from `from` up to, and not including, `to`. */
export type Extremes = (from: number, to: number) => BpmRange;

/** A segment tree, so that thinning finds every peak without visiting every event. */
export function indexExtremes({ segments }: TempoCurve): Extremes {
  const count = segments.length;
  const lows = new Float64Array(2 * count);
  for (let index = 0; index < count; index++) lows[count + index] = segments[index]!.bpm;
  const highs = lows.slice();
  for (let node = count - 1; node > 0; node--) {
    lows[node] = Math.min(lows[2 * node]!, lows[2 * node + 1]!);
    highs[node] = Math.max(highs[2 * node]!, highs[2 * node + 1]!);
  }

  return (from, to) => {
    const range = { min: Infinity, max: -Infinity };
    const include = (node: number): void => {
      range.min = Math.min(range.min, lows[node]!);
      range.max = Math.max(range.max, highs[node]!);
    };
    for (let left = from + count, right = to + count; left < right; left >>= 1, right >>= 1) {
      if (left & 1) include(left++);
      if (right & 1) include(--right);
    }
    return range;
  };
}
