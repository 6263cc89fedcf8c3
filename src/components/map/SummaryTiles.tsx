import { memo, type ReactNode } from 'react';
import { View, useWindowDimensions } from 'react-native';

import { GUTTER, RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { bpmRange } from '@/timing/queries';
import { formatBpmRange, formatClock } from '@/wording/numbers';

import { Text } from '../primitives/Text';
import { useWorkspace } from '../workspace/useWorkspace';

export const SummaryTiles = memo(function SummaryTiles(): ReactNode {
  const styles = useStyles();
  // In a short window the tiles give their height to the Map.
  const isCompact = useWindowDimensions().height < 640;
  const { timeline } = useWorkspace().project;
  const tiles = {
    'BPM range': formatBpmRange(bpmRange(timeline)),
    Duration: formatClock(timeline.duration),
    PPQ: timeline.doc.project.ppq,
  };
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {Object.entries(tiles).map(([label, value]) => (
        <View key={label} accessible style={isCompact ? styles.compactTile : styles.tile}>
          <Text variant="caption" color="grey" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
          <Text
            testID={label}
            variant={isCompact ? 'footnote' : 'headline'}
            maxFontSizeMultiplier={1.1}
          >
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingTop: 2,
    paddingBottom: 10,
  },
  tile: {
    flexGrow: 1,
    gap: 1,
    paddingLeft: 10,
    paddingRight: 4,
    paddingVertical: 7,
    borderRadius: RADIUS,
    backgroundColor: palette.band,
  },
  compactRow: { columnGap: 8, rowGap: 0, paddingTop: 0, paddingBottom: 4 },
  compactTile: { flexDirection: 'row', alignItems: 'baseline', gap: 4 },
}));
