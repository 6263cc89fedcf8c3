import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { useWindowShape } from '@/theme/metrics';
import { absTickOf, positionAt } from '@/timing/barGrid';
import type { AbsTick } from '@/timing/units';

import { cursorPosition } from '../workspace/cursor';
import { useWorkspace } from '../workspace/useWorkspace';
import { CursorReadout } from './CursorReadout';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { PastTheEnd } from './PastTheEnd';
import { SummaryTiles } from './SummaryTiles';
import { useMapZoom } from './useMapZoom';

export function MapScreen(): ReactNode {
  const isLow = useWindowShape() === 'low';
  const { project, cursor } = useWorkspace();
  const { timeline } = project;
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [zoom, actions] = useMapZoom(timeline, size.width);
  const cursorTick = absTickOf(timeline.grid, cursorPosition(timeline, useStore(cursor)));

  const moveCursor = useCallback(
    (absTick: AbsTick) => {
      cursor.setState(positionAt(timeline.grid, absTick));
      actions.reveal(absTick);
    },
    [actions, cursor, timeline],
  );

  return (
    <>
      <View style={isLow && styles.lowSummary}>
        <SummaryTiles />
        <PastTheEnd />
      </View>
      <View
        testID="map-area"
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={styles.canvas}
      >
        {size.width > 0 && (
          <MapCanvas
            size={size}
            zoom={zoom}
            actions={actions}
            cursorTick={cursorTick}
            onPlaceCursor={moveCursor}
          />
        )}
      </View>
      <View style={[styles.controls, isLow && styles.lowControls]}>
        <CursorReadout
          absTick={cursorTick}
          onMove={moveCursor}
          room={isLow ? Math.min(150, size.width / 4) : Math.max(200, size.width - 120)}
        />
        <MapButtons
          actions={actions}
          cursorTick={cursorTick}
          hasEarlier={zoom.start > 0}
          hasLater={zoom.start < 1 - zoom.share}
          canZoomIn={zoom.share > actions.minShare}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lowSummary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
  },
  canvas: { flex: 1 },
  controls: {
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 12,
    paddingTop: 2,
    paddingBottom: 12,
  },
  lowControls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: 0,
    paddingLeft: 0,
    paddingBottom: 6,
  },
});
