import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { beatAround, meterAt, positionAt } from '@/timing/barGrid';
import { bpmAt, secondsAt } from '@/timing/tempoCurve';
import type { AbsTick } from '@/timing/units';
import { formatBpm, formatClock, formatMeter, formatPosition } from '@/wording/numbers';

import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { useWorkspace } from '../workspace/useWorkspace';

interface CursorReadoutProps {
  readonly absTick: AbsTick;
  readonly onMove: (absTick: AbsTick) => void;
  /** The width that the time must fit. */
  readonly room: number;
}

const FIGURE_WIDTH_EMS = 0.53;

export const CursorReadout = memo(function CursorReadout({
  absTick,
  onMove,
  room,
}: CursorReadoutProps): ReactNode {
  const { grid, curve, endTick } = useWorkspace().project.timeline;
  const time = formatClock(secondsAt(curve, absTick));
  const facts = [
    formatPosition(positionAt(grid, absTick)),
    `${formatBpm(bpmAt(curve, absTick))} BPM`,
    formatMeter(meterAt(grid, absTick)),
  ];
  const nextBeat = beatAround(grid, absTick).end;
  const fontSize = Math.min(42, room / (time.length * FIGURE_WIDTH_EMS));

  return (
    <View style={styles.row}>
      <IconButton
        icon="back"
        label="Previous beat"
        onPress={absTick > 0 ? () => onMove(beatAround(grid, absTick - 1).start) : undefined}
      />
      <View testID="cursor" accessible aria-live="polite" style={styles.readout}>
        <Text maxFontSizeMultiplier={1} style={[styles.time, { fontSize }]}>
          {time}
        </Text>
        <Text variant="footnote" color="grey" maxFontSizeMultiplier={1.3} style={styles.facts}>
          {facts.join(' · ')}
        </Text>
      </View>
      <IconButton
        icon="forward"
        label="Next beat"
        onPress={nextBeat < endTick ? () => onMove(nextBeat) : undefined}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexShrink: 1, width: '100%', maxWidth: 400, flexDirection: 'row', alignItems: 'center' },
  readout: { flex: 1, alignItems: 'center' },
  time: { fontWeight: '300' },
  facts: { textAlign: 'center' },
});
