import type { ReactNode } from 'react';

import type { OpenProject } from '@/state/openProject';
import { formatCount } from '@/wording/numbers';

import { goToAudit } from '../frame/navigation';
import { useOverlay } from '../overlays/useOverlay';
import { GroupRow } from '../primitives/Group';
import { Text } from '../primitives/Text';

export function AuditWarning({ project }: { readonly project: OpenProject }): ReactNode {
  const { close } = useOverlay();
  const { failCount } = project.audit;
  if (failCount === 0) return null;
  return (
    <GroupRow
      isFirst
      isLast
      icon="fail"
      iconColor="fail"
      onPress={() => close(() => goToAudit(project.timeline.doc.project.id))}
    >
      <Text color="fail">The audit has {formatCount(failCount, 'fail')}</Text>
      <Text variant="footnote" color="grey">
        Open the Audit tab, or export anyway.
      </Text>
    </GroupRow>
  );
}
