import type { ReactNode } from 'react';

import type { ExportFile } from '@/export/exportFile';
import { byteLength } from '@/export/fileName';
import { EVENT_KINDS } from '@/project/records';
import type { Entry } from '@/timing/timeline';
import { formatCount, formatFileSize } from '@/wording/numbers';

import { GroupRow } from '../primitives/Group';
import type { IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface FileSummaryProps {
  readonly file: ExportFile;
  readonly icon: IconName;
  readonly entries: readonly Entry[];
  readonly children?: ReactNode;
}

export function FileSummary({ file, icon, entries, children }: FileSummaryProps): ReactNode {
  const counts = EVENT_KINDS.map((kind) =>
    formatCount(entries.filter((entry) => entry.kind === kind).length, kind),
  );
  return (
    <GroupRow isFirst isLast icon={icon}>
      <Text>{file.name}</Text>
      <Text variant="footnote" color="grey">
        {[formatFileSize(byteLength(file.text)), ...counts].join(' · ')}
      </Text>
      {children}
    </GroupRow>
  );
}
