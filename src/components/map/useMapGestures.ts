import { useMemo } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import { SIDE_MARGIN } from '@/map/viewport';

import type { ZoomActions } from './useMapZoom';

export interface MapGestures {
  readonly gesture: ComposedGesture;
  /** Whether a press is only the end of a drag or a pinch, which a browser also reports as a press. */
  readonly isEndOfDrag: () => boolean;
}

const CLICK_DELAY_MS = 100;

/** Drag and pinch. They run on the JavaScript thread, because each frame is laid out there. */
export function useMapGestures({ drag, pinch }: ZoomActions): MapGestures {
  return useMemo(() => createGestures(drag, pinch), [drag, pinch]);
}

function createGestures(drag: ZoomActions['drag'], pinch: ZoomActions['pinch']): MapGestures {
  let endedAt = -Infinity;
  const begin = (): void => void (endedAt = Infinity);
  const end = (): void => void (endedAt = performance.now());
  return {
    gesture: Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .averageTouches(true)
        .enableTrackpadTwoFingerGesture(true)
        .activeOffsetX([-6, 6])
        // Leaves the edge to the system's back gesture.
        .hitSlop({ left: -SIDE_MARGIN })
        .onStart(begin)
        .onChange(({ changeX }) => drag(changeX))
        .onEnd(end),
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(begin)
        .onChange(({ scaleChange, focalX }) => pinch(scaleChange, focalX))
        .onEnd(end),
    ),
    isEndOfDrag: () => performance.now() - endedAt < CLICK_DELAY_MS,
  };
}
