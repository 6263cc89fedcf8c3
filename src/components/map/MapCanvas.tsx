import { useCallback, useMemo, type ReactNode } from 'react';
import { View, type GestureResponderEvent, type LayoutRectangle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { snapToRuler } from '@/map/ruler';
import { createSceneComposer } from '@/map/scene';
import { pointNear } from '@/map/tempoPoints';
import { viewportOf, xOf, type Zoom } from '@/map/viewport';
import { themedStyles } from '@/theme/themed';
import type { Entry } from '@/timing/timeline';
import type { AbsTick } from '@/timing/units';

import { useWorkspace } from '../workspace/useWorkspace';
import { MapDrawing } from './MapDrawing';
import { MapLabels } from './MapLabels';
import { spokenSummary } from './spokenSummary';
import { useMapGestures } from './useMapGestures';
import type { ZoomActions } from './useMapZoom';
import { useOpenEntries } from './useOpenEntries';

interface MapCanvasProps {
  readonly size: Pick<LayoutRectangle, 'width' | 'height'>;
  readonly zoom: Zoom;
  readonly actions: ZoomActions;
  readonly cursorTick: AbsTick;
  readonly onPlaceCursor: (absTick: AbsTick) => void;
}

export function MapCanvas({
  size: { width, height },
  zoom,
  actions,
  cursorTick,
  onPlaceCursor,
}: MapCanvasProps): ReactNode {
  const styles = useStyles();
  const { timeline, audit } = useWorkspace().project;
  const { gesture, isEndOfDrag } = useMapGestures(actions);
  const openEntries = useOpenEntries(actions);
  const summary = useMemo(() => spokenSummary(timeline), [timeline]);
  const compose = useMemo(() => createSceneComposer(timeline, audit), [timeline, audit]);
  const scene = useMemo(
    () => compose(viewportOf(zoom, timeline.endTick, width), height),
    [compose, zoom, timeline, width, height],
  );

  const openLabel = useCallback(
    (entries: readonly Entry[]) => (isEndOfDrag() ? undefined : openEntries(entries)),
    [isEndOfDrag, openEntries],
  );

  function tap({ nativeEvent: { locationX, locationY } }: GestureResponderEvent): void {
    if (isEndOfDrag()) return;
    const point = pointNear(scene.points, locationX, locationY);
    if (point) openEntries([point.entry]);
    else onPlaceCursor(snapToRuler(timeline, scene.viewport, locationX));
  }

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.fill}>
        <View aria-hidden>
          <MapDrawing scene={scene} height={height} flagged={audit.flagged} />
        </View>
        <View
          accessible
          role="img"
          aria-label={summary}
          onStartShouldSetResponder={() => true}
          onResponderRelease={tap}
          style={styles.fill}
        />
        <View
          style={[
            styles.cursor,
            { left: xOf(scene.viewport, cursorTick) - 1, height: scene.bands.rulerTop + 4 },
          ]}
        >
          <View style={styles.cursorCap} />
          <View style={styles.cursorCap} />
        </View>
        <MapLabels
          labels={scene.markerLabels}
          top={0}
          entries={timeline.markers}
          onOpen={openLabel}
        />
        <MapLabels
          labels={scene.meterLabels}
          top={scene.bands.meterTop}
          entries={timeline.meter}
          onOpen={openLabel}
        />
      </View>
    </GestureDetector>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden' },
  cursor: {
    position: 'absolute',
    width: 2,
    alignItems: 'center',
    justifyContent: 'space-between',
    backgroundColor: palette.text,
    pointerEvents: 'none',
  },
  cursorCap: { width: 8, height: 8, borderRadius: 4, backgroundColor: palette.text },
}));
