import { useLocales } from 'expo-localization';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Audit } from '@/audit/audit';
import { countApostrophes, type CsvStyle } from '@/export/csv';
import type { CsvFile } from '@/export/exportFile';
import { formatCount } from '@/wording/numbers';

import { Group, GroupRow } from '../primitives/Group';
import { Text } from '../primitives/Text';
import { CsvTable } from './CsvTable';
import { FileSummary } from './FileSummary';

interface CsvPreviewProps {
  /** Undefined while the bar range is invalid. */
  readonly file: CsvFile | undefined;
  readonly style: CsvStyle;
  readonly audit: Audit;
}

export function CsvPreview({ file, style, audit }: CsvPreviewProps): ReactNode {
  const writesCommas = useLocales()[0].decimalSeparator === ',';
  const rows = file?.rows ?? [];
  const apostrophes = countApostrophes(rows, style);
  return (
    <>
      {file ? (
        <FileSummary file={file} icon="table" entries={rows}>
          <Text variant="footnote" color="grey">
            {apostrophes > 0
              ? `${formatCount(apostrophes, 'cell')} got an apostrophe, to stay text`
              : 'No apostrophes added'}
          </Text>
        </FileSummary>
      ) : (
        <GroupRow isFirst isLast icon="table" iconColor="grey">
          <Text color="grey" style={styles.waiting}>
            Correct the bar range to see the file.
          </Text>
        </GroupRow>
      )}
      {writesCommas && style.form === 'standard' && (
        <GroupRow isFirst isLast icon="info">
          <Text variant="detail">
            This device writes decimal commas. For a spreadsheet that does too, choose Semicolon
            below.
          </Text>
        </GroupRow>
      )}
      <Group heading={`Preview · ${formatCount(rows.length, 'row')}`}>
        <View style={styles.table}>
          <CsvTable rows={rows} style={style} flagged={audit.flagged} />
        </View>
      </Group>
    </>
  );
}

// Steady heights keep the choices below from moving under the thumb.
const styles = StyleSheet.create({
  waiting: { paddingVertical: 17 },
  table: { height: 232 },
});
