import type { FlashListRef, ListRenderItem } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import type { EventKind } from '@/project/records';
import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import type { Entry } from '@/timing/timeline';

import { useEditors } from '../editors/useEditors';
import { Button } from '../primitives/Button';
import { List } from '../primitives/List';
import { useWorkspace } from '../workspace/useWorkspace';
import { EntryRow } from './EntryRow';

interface EntryListProps {
  readonly entries: readonly Entry[];
  /** Each gets an Add button. */
  readonly kinds: readonly EventKind[];
  readonly whenEmpty: ReactNode;
}

const keyOf = (entry: Entry): string => entry.event.id;
const renderRow: ListRenderItem<Entry> = ({ item }) => <EntryRow entry={item} />;

export function EntryList({ entries, kinds, whenEmpty }: EntryListProps): ReactNode {
  const styles = useStyles();
  const { add } = useEditors();
  const { lastEdit } = useWorkspace().project;
  const list = useRef<FlashListRef<Entry>>(null);

  const reveal = useEffectEvent((eventId: string) => {
    const index = entries.findIndex(({ event }) => event.id === eventId);
    const visible = list.current?.computeVisibleIndices();
    if (index < 0 || !visible || (index > visible.startIndex && index < visible.endIndex)) return;
    void list.current?.scrollToIndex({ index, viewPosition: 0.5 });
  });
  const editAtMount = useRef(lastEdit);
  useEffect(() => {
    if (lastEdit?.eventId && lastEdit !== editAtMount.current) reveal(lastEdit.eventId);
  }, [lastEdit]);

  return (
    <>
      {entries.length > 0 ? (
        <List ref={list} data={entries} keyExtractor={keyOf} renderItem={renderRow} />
      ) : (
        whenEmpty
      )}
      <View style={styles.buttons}>
        {kinds.map((kind) => (
          <Button
            key={kind}
            icon="add"
            label={`Add ${kind}`}
            onPress={() => add(kind)}
            style={styles.button}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  buttons: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 10,
    padding: 8,
    borderTopWidth: HAIRLINE,
    borderTopColor: palette.hairline,
  },
  button: { flexShrink: 1 },
}));
