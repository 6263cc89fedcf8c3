import { useMemo, useState } from 'react';

import {
  SIDE_MARGIN,
  WHOLE_PIECE,
  centredOn,
  clamp,
  innerWidth,
  magnified,
  panned,
  smallestShare,
  type Zoom,
} from '@/map/viewport';
import type { Timeline } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

export interface ZoomActions {
  readonly minShare: number;
  readonly fit: () => void;
  readonly pan: (screens: number) => void;
  readonly drag: (points: number) => void;
  readonly pinch: (factor: number, x: number) => void;
  /** Zooms about a tick that is on screen, and otherwise about the middle. */
  readonly magnify: (factor: number, absTick: AbsTick) => void;
  /** Pans only if the tick is off screen. */
  readonly reveal: (absTick: AbsTick) => void;
  readonly frame: (start: AbsTick, end: AbsTick) => void;
}

export function useMapZoom(timeline: Timeline, width: number): [Zoom, ZoomActions] {
  const [chosen, setZoom] = useState(WHOLE_PIECE);

  const actions = useMemo<ZoomActions>(() => {
    const { endTick } = timeline;
    const minShare = smallestShare(timeline, width);
    const pan = (screens: number): void => setZoom((zoom) => panned(zoom, screens));
    const pivotAt = (zoom: Zoom, absTick: AbsTick): number | undefined => {
      const pivot = (absTick / endTick - zoom.start) / zoom.share;
      return pivot >= 0 && pivot <= 1 ? pivot : undefined;
    };
    return {
      minShare,
      pan,
      fit: () => setZoom(WHOLE_PIECE),
      drag: (points) => pan(-points / innerWidth(width)),
      pinch: (factor, x) =>
        setZoom((zoom) => magnified(zoom, factor, (x - SIDE_MARGIN) / innerWidth(width), minShare)),
      magnify: (factor, absTick) =>
        setZoom((zoom) => magnified(zoom, factor, pivotAt(zoom, absTick) ?? 0.5, minShare)),
      reveal: (absTick) =>
        setZoom((zoom) =>
          pivotAt(zoom, absTick) === undefined ? centredOn(absTick / endTick, zoom.share) : zoom,
        ),
      frame: (start, end) =>
        setZoom(
          centredOn(
            (start + end) / 2 / endTick,
            clamp((1.25 * (end - start)) / endTick, minShare, 1),
          ),
        ),
    };
  }, [timeline, width]);

  // A shorter piece or a wider window can leave the chosen zoom too deep.
  if (chosen.share < actions.minShare) setZoom(magnified(chosen, 1, 0.5, actions.minShare));
  return [chosen, actions];
}
