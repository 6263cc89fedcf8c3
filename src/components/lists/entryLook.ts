import type { ColorName } from '@/theme/palette';
import type { Entry } from '@/timing/timeline';

import type { IconName } from '../primitives/Icon';

/** A marker shows its category; a tempo or a meter shows its kind. */
export function entryLook(entry: Entry): { icon: IconName; iconColor: ColorName } {
  return entry.kind === 'marker'
    ? { icon: entry.event.category, iconColor: entry.event.category }
    : { icon: entry.kind, iconColor: entry.kind === 'tempo' ? 'accent' : 'text' };
}
