import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { isAnchor } from '@/project/anchors';
import { useApp } from '@/state/app';
import { GUTTER, HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { rampTarget } from '@/timing/queries';
import type { Entry, Timeline } from '@/timing/timeline';
import { capitalize, embedName, entryName, entryPosition } from '@/wording/names';
import { formatBpm, formatClock, formatPosition } from '@/wording/numbers';

import { deletionOf } from '../editors/deletion';
import { useEditors } from '../editors/useEditors';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useWorkspace } from '../workspace/useWorkspace';
import { entryLook } from './entryLook';
import { SwipeToDelete } from './SwipeToDelete';

function detailOf(entry: Entry, timeline: Timeline): string | undefined {
  if (entry.kind === 'marker') {
    const [firstLine = ''] = entry.event.note.trimStart().split('\n', 1);
    return capitalize(entry.event.category) + (firstLine && ` · ${embedName(firstLine)}`);
  }
  if (entry.kind === 'meter' || entry.event.curve === 'hold') return undefined;
  const target = rampTarget(timeline, entry);
  return target
    ? `to ${entryName(target)} at ${formatPosition(target.event)}`
    : 'holds: no tempo follows';
}

export const EntryRow = memo(function EntryRow({ entry }: { readonly entry: Entry }): ReactNode {
  const styles = useStyles();
  const { library } = useApp();
  const { edit } = useEditors();
  const { timeline, audit } = useWorkspace().project;
  const { id, projectId } = entry.event;
  const { icon, iconColor } = entryLook(entry);
  const value =
    entry.kind === 'tempo'
      ? `${formatBpm(entry.event.bpm)} BPM ${entry.event.curve}`
      : entryName(entry);
  const detail = detailOf(entry, timeline);
  const severity = audit.flagged.get(entry);

  return (
    <SwipeToDelete
      itemId={id}
      onPress={() => edit(id)}
      onDelete={
        isAnchor(timeline.doc, id) ? undefined : () => library.edit(projectId, deletionOf(entry))
      }
      style={styles.row}
    >
      <View style={styles.when}>
        <Text variant="position" maxFontSizeMultiplier={1.3}>
          {entryPosition(entry)}
        </Text>
        <Text variant="footnote" color="grey" maxFontSizeMultiplier={1.3}>
          {formatClock(entry.seconds)}
        </Text>
      </View>
      <Icon name={icon} color={iconColor} size={20} />
      <View style={styles.what}>
        <Text>{value}</Text>
        {detail !== undefined && (
          <Text
            variant="detail"
            color="grey"
            numberOfLines={entry.kind === 'marker' ? 1 : undefined}
          >
            {detail}
          </Text>
        )}
      </View>
      {severity && (
        <View accessible role="img" aria-label={`Audit ${severity}`}>
          <Icon name={severity} color={severity} />
        </View>
      )}
    </SwipeToDelete>
  );
});

const useStyles = themedStyles((palette) => ({
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    borderBottomWidth: HAIRLINE,
    borderBottomColor: palette.hairline,
  },
  when: { minWidth: 84, gap: 2 },
  what: { flex: 1, gap: 2 },
}));
