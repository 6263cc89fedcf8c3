import { useCallback } from 'react';

import { useApp } from '@/state/app';
import type { Entry } from '@/timing/timeline';
import { entryName, entryPosition } from '@/wording/names';
import { formatCount } from '@/wording/numbers';

import { useEditors } from '../editors/useEditors';
import { entryLook } from '../lists/entryLook';
import { Menu, type MenuItem } from '../overlays/Menu';
import { useWorkspace } from '../workspace/useWorkspace';
import type { ZoomActions } from './useMapZoom';

const MOST_TO_LIST = 8;

/** One event opens its editor. A small crowd is listed, and a large one is zoomed into while that can part it. */
export function useOpenEntries({
  frame,
  minShare,
}: ZoomActions): (entries: readonly Entry[]) => void {
  const { overlays } = useApp();
  const { edit } = useEditors();
  const { endTick } = useWorkspace().project.timeline;

  return useCallback(
    (entries) => {
      const [first, last] = [entries[0]!, entries.at(-1)!];
      const zoomIn = (): void => frame(first.absTick, last.absTick);
      if (first === last) return edit(first.event.id);
      if (entries.length > MOST_TO_LIST && last.absTick - first.absTick > (minShare * endTick) / 2)
        return zoomIn();

      const items = entries.map((entry): MenuItem => ({
        ...entryLook(entry),
        label: entryName(entry),
        detail: entryPosition(entry),
        onChoose: () => edit(entry.event.id),
      }));
      overlays.show(
        <Menu
          title={formatCount(entries.length, first.kind)}
          items={[...items, { label: 'Zoom in here', icon: 'zoomIn', onChoose: zoomIn }]}
        />,
      );
    },
    [edit, endTick, frame, minShare, overlays],
  );
}
