import { useMemo, useState, type ReactNode } from 'react';

import { csvFile, jsonFile } from '@/export/exportFile';
import type { OpenProject } from '@/state/openProject';
import { allEntries } from '@/timing/queries';

import { Sheet } from '../overlays/Sheet';
import { useOverlay } from '../overlays/useOverlay';
import { Announced } from '../primitives/Announced';
import { Group, GroupRow } from '../primitives/Group';
import { FloatingButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { AuditWarning } from './AuditWarning';
import { CsvContentFields } from './CsvContentFields';
import { CsvFormPicker } from './CsvFormPicker';
import { CsvPreview } from './CsvPreview';
import { FileSummary } from './FileSummary';
import { ShareButton } from './ShareButton';
import { useCsvDraft } from './useCsvDraft';

const FORMATS = {
  csv: {
    icon: 'table',
    title: 'Events CSV',
    purpose: 'For a spreadsheet or a script',
  },
  json: {
    icon: 'braces',
    title: 'Project JSON',
    purpose: 'The whole project, for another program',
  },
} as const;

type Format = keyof typeof FORMATS;

function FormatList({ onChoose }: { readonly onChoose: (format: Format) => void }): ReactNode {
  return (
    <Group>
      {(['csv', 'json'] as const).map((format) => (
        <GroupRow
          key={format}
          icon={FORMATS[format].icon}
          isLast={format === 'json'}
          onPress={() => onChoose(format)}
        >
          <Text>{FORMATS[format].title}</Text>
          <Text variant="footnote" color="grey">
            {FORMATS[format].purpose}
          </Text>
        </GroupRow>
      ))}
    </Group>
  );
}

export function ExportSheet({ project }: { readonly project: OpenProject }): ReactNode {
  const { close } = useOverlay();
  const { timeline, audit } = project;
  const [format, setFormat] = useState<Format>();
  const csvDraft = useCsvDraft(timeline.doc.project.lengthBars);
  const { choices } = csvDraft;
  const csv = useMemo(
    () => (format === 'csv' && choices ? csvFile(timeline, choices) : undefined),
    [format, timeline, choices],
  );
  const json = useMemo(
    () => (format === 'json' ? jsonFile(timeline) : undefined),
    [format, timeline],
  );

  const isEmpty = csv?.rows.length === 0;

  const footer = (
    <>
      {isEmpty && (
        <Announced variant="detail" color="fail">
          These choices leave no rows. Put something back in to share.
        </Announced>
      )}
      <ShareButton file={isEmpty ? undefined : (csv ?? json)} />
    </>
  );

  return (
    <Sheet
      isGrouped
      title={format ? FORMATS[format].title : 'Export'}
      height={format === 'csv' ? 1000 : 340}
      leading={
        format && (
          <FloatingButton
            icon="back"
            label="Back to formats"
            onPress={() => setFormat(undefined)}
          />
        )
      }
      trailing={<FloatingButton icon="close" label="Close" onPress={close} />}
      footer={format && footer}
    >
      <AuditWarning project={project} />
      {!format && <FormatList onChoose={setFormat} />}
      {json && <FileSummary file={json} icon={FORMATS.json.icon} entries={allEntries(timeline)} />}
      {format === 'csv' && (
        <>
          <CsvPreview file={csv} style={csvDraft.draft} audit={audit} />
          <CsvFormPicker form={csvDraft.draft.form} onChange={csvDraft.set('form')} />
          <CsvContentFields {...csvDraft} lengthBars={timeline.doc.project.lengthBars} />
        </>
      )}
    </Sheet>
  );
}
