import { useMemo, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { CATEGORIES, type Category } from '@/project/records';
import { GUTTER } from '@/theme/metrics';

import { Pills } from '../primitives/Pills';
import { Placeholder } from '../primitives/Placeholder';
import { useWorkspace } from '../workspace/useWorkspace';
import { EntryList } from './EntryList';

const FILTERS = ['all', ...CATEGORIES] as const;

export function MarkersScreen(): ReactNode {
  const { timeline, lastEdit } = useWorkspace().project;
  const { markers } = timeline;
  const [filter, setFilter] = useState<Category | 'all'>('all');
  // Choosing a category starts the list afresh, at its top.
  const [listKey, setListKey] = useState(0);
  function choose(category: Category | 'all'): void {
    setFilter(category);
    setListKey(listKey + 1);
  }
  const entries = useMemo(
    () => (filter === 'all' ? markers : markers.filter(({ event }) => event.category === filter)),
    [markers, filter],
  );

  // A marker saved outside the filter would seem lost, so the filter gives way.
  const [seenEdit, setSeenEdit] = useState(lastEdit);
  if (seenEdit !== lastEdit) {
    setSeenEdit(lastEdit);
    const saved = markers.find(({ event }) => event.id === lastEdit?.eventId);
    if (saved && saved.event.category !== filter) setFilter('all');
  }

  const whenEmpty =
    filter === 'all' ? (
      <Placeholder
        icon="marker"
        title="No markers yet"
        message="Mark the hits, transitions and dialogue that the music must meet, by position or by time."
      />
    ) : (
      <Placeholder
        icon={filter}
        title={`No ${filter} markers`}
        message="Add one, or choose another category."
      />
    );

  return (
    <>
      <ScrollView horizontal showsHorizontalScrollIndicator={false} style={styles.filter}>
        <Pills
          label="Category filter"
          options={FILTERS}
          chosen={filter}
          onPress={choose}
          style={styles.pills}
        />
      </ScrollView>
      <EntryList key={listKey} entries={entries} kinds={['marker']} whenEmpty={whenEmpty} />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 0, flexShrink: 0 },
  pills: { flexWrap: 'nowrap', paddingHorizontal: GUTTER, paddingVertical: 2 },
});
