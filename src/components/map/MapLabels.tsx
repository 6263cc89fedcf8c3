import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { LABEL_HEIGHT, LANE_HEIGHT } from '@/map/bands';
import type { Label } from '@/map/labels';
import { themedStyles, usePalette } from '@/theme/themed';
import type { Entry } from '@/timing/timeline';
import { entryPosition } from '@/wording/names';

import { entryLook } from '../lists/entryLook';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useWorkspace } from '../workspace/useWorkspace';

interface Source {
  /** The list that the labels index. */
  readonly entries: readonly Entry[];
  readonly onOpen: (entries: readonly Entry[]) => void;
}

// Native text and not SVG, whose Android renderer cannot join Arabic or reorder Hebrew.
const Chip = memo(function Chip({
  entries,
  from,
  to,
  text,
  onOpen,
}: Source & Pick<Label, 'from' | 'to' | 'text'>): ReactNode {
  const styles = useStyles();
  const palette = usePalette();
  const { flagged } = useWorkspace().project.audit;
  const first = entries[from]!;
  const isCrowd = to - from > 1;
  const severity = isCrowd ? undefined : flagged.get(first);
  const look = first.kind === 'marker' && !isCrowd ? entryLook(first) : undefined;
  const color = severity ?? look?.iconColor;
  const place = `${isCrowd ? 'from' : `${first.kind} at`} ${entryPosition(first)}`;

  return (
    <Touchable
      aria-label={`${text}, ${place}`}
      onPress={() => onOpen(entries.slice(from, to))}
      style={styles.target}
    >
      <View style={[styles.chip, color && { borderColor: palette[color] }]}>
        {first.kind === 'marker' && (
          <Icon name={severity ?? look?.icon ?? 'marker'} color={color ?? 'grey'} size={14} />
        )}
        <Text numberOfLines={1} maxFontSizeMultiplier={1} style={styles.text}>
          {text}
        </Text>
      </View>
    </Touchable>
  );
});

interface MapLabelsProps extends Source {
  readonly labels: readonly Label[];
  readonly top: number;
}

export function MapLabels({ labels, top, ...source }: MapLabelsProps): ReactNode {
  const styles = useStyles();
  // Keyed by place in the list, so that zooming reuses chips and does not mount new ones.
  return labels.map(({ left, width, lane, ...label }, index) => (
    <View key={index} style={[styles.place, { left, width, top: top + lane * LANE_HEIGHT }]}>
      <Chip {...label} {...source} />
    </View>
  ));
}

const useStyles = themedStyles((palette) => ({
  place: { position: 'absolute' },
  target: { justifyContent: 'center' },
  chip: {
    height: LABEL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    paddingHorizontal: 4,
    borderRadius: 7,
    borderWidth: 1,
    borderColor: palette.hairline,
    backgroundColor: palette.raised,
  },
  text: { flexShrink: 1, fontSize: 12, fontWeight: '500' },
}));
