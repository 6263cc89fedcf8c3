import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useApp } from '@/state/app';
import { positionAt } from '@/timing/barGrid';
import type { AbsTick } from '@/timing/units';
import { formatPosition } from '@/wording/numbers';

import { useEditors } from '../editors/useEditors';
import { Menu } from '../overlays/Menu';
import { Floating } from '../primitives/Floating';
import { AddButton, IconButton } from '../primitives/IconButton';
import { useWorkspace } from '../workspace/useWorkspace';
import type { ZoomActions } from './useMapZoom';

const ZOOM_STEP = 2;
const PAN_STEP = 0.75;

interface MapButtonsProps {
  readonly actions: ZoomActions;
  readonly cursorTick: AbsTick;
  readonly hasEarlier: boolean;
  readonly hasLater: boolean;
  readonly canZoomIn: boolean;
}

export const MapButtons = memo(function MapButtons({
  actions: { pan, magnify, fit },
  cursorTick,
  hasEarlier,
  hasLater,
  canZoomIn,
}: MapButtonsProps): ReactNode {
  const { overlays } = useApp();
  const { add } = useEditors();
  const { grid } = useWorkspace().project.timeline;
  const isZoomed = hasEarlier || hasLater;

  function offerKinds(): void {
    const items = (['tempo', 'meter', 'marker'] as const).map((kind) => ({
      label: `Add ${kind}`,
      icon: kind,
      onChoose: () => add(kind),
    }));
    overlays.show(
      <Menu title={`At ${formatPosition(positionAt(grid, cursorTick))}`} items={items} />,
    );
  }

  return (
    <View style={styles.row}>
      <Floating>
        <IconButton
          icon="earlier"
          label="Pan earlier"
          onPress={hasEarlier ? () => pan(-PAN_STEP) : undefined}
        />
        <IconButton
          icon="zoomOut"
          label="Zoom out"
          onPress={isZoomed ? () => magnify(1 / ZOOM_STEP, cursorTick) : undefined}
        />
        <IconButton icon="fit" label="Fit the whole piece" onPress={isZoomed ? fit : undefined} />
        <IconButton
          icon="zoomIn"
          label="Zoom in"
          onPress={canZoomIn ? () => magnify(ZOOM_STEP, cursorTick) : undefined}
        />
        <IconButton
          icon="later"
          label="Pan later"
          onPress={hasLater ? () => pan(PAN_STEP) : undefined}
        />
      </Floating>
      <AddButton label="Add at the cursor" size={52} onPress={offerKinds} />
    </View>
  );
});

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center', gap: 14 } });
