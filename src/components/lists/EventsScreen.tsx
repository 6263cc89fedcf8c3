import { useMemo, type ReactNode } from 'react';

import { interleave } from '@/timing/queries';

import { Placeholder } from '../primitives/Placeholder';
import { useWorkspace } from '../workspace/useWorkspace';
import { EntryList } from './EntryList';

export function EventsScreen(): ReactNode {
  const { meter, tempo } = useWorkspace().project.timeline;
  const entries = useMemo(() => interleave(meter, tempo), [meter, tempo]);
  return (
    <EntryList
      entries={entries}
      kinds={['tempo', 'meter']}
      whenEmpty={
        <Placeholder icon="events" title="No tempo or meter" message="Add one of each at bar 1." />
      }
    />
  );
}
