import { memo, type ReactNode } from 'react';
import { PixelRatio, Platform, ScrollView, View } from 'react-native';

import type { Audit } from '@/audit/audit';
import type { Severity } from '@/audit/issue';
import { CSV_COLUMNS, csvCells, type CsvStyle } from '@/export/csv';
import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import type { Entry } from '@/timing/timeline';

import { Icon } from '../primitives/Icon';
import { List } from '../primitives/List';
import { Text } from '../primitives/Text';

const FLAG_WIDTH = 28;
const MAX_FONT_SCALE = 1.2;
const CHARACTER_WIDTH = 7.25 * Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
const CHARACTERS: Record<(typeof CSV_COLUMNS)[number], number> = {
  type: 6,
  bar: 4,
  beat: 4,
  tick: 4,
  abs_tick: 10,
  seconds: 11,
  bpm: 6,
  curve: 6,
  numerator: 9,
  denominator: 11,
  name: 28,
  category: 10,
  note: 60,
};
const COLUMN_STYLES = CSV_COLUMNS.map((column) => ({
  width: CHARACTERS[column] * CHARACTER_WIDTH + 12,
}));
const TABLE_WIDTH = COLUMN_STYLES.reduce((total, { width }) => total + width, FLAG_WIDTH);

interface CellProps {
  readonly column: number;
  readonly value: string | number;
  readonly isHeader?: boolean;
}

// A recycled row redraws only the cells whose values differ.
const Cell = memo(function Cell({ column, value, isHeader }: CellProps): ReactNode {
  return (
    <Text
      role={isHeader ? 'columnheader' : 'cell'}
      variant="position"
      color={isHeader ? 'grey' : 'text'}
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[useStyles().cell, COLUMN_STYLES[column]]}
    >
      {String(value).replaceAll('\n', '↵')}
    </Text>
  );
});

interface RowProps {
  readonly cells: readonly (string | number)[];
  readonly severity?: Severity;
  readonly isHeader?: boolean;
}

function Row({ cells, severity, isHeader }: RowProps): ReactNode {
  const styles = useStyles();
  const flag = severity && `Audit ${severity}`;
  return (
    <View role="row" aria-label={flag} style={styles.row}>
      {/* A phone does not speak a row's label, and a browser allows only cells in a row. */}
      <View
        accessible={flag !== undefined}
        aria-label={flag}
        aria-hidden={Platform.OS === 'web'}
        style={styles.flag}
      >
        {severity && <Icon name={severity} color={severity} size={15} />}
      </View>
      {cells.map((value, column) => (
        <Cell key={column} column={column} value={value} isHeader={isHeader} />
      ))}
    </View>
  );
}

interface CsvTableProps {
  readonly rows: readonly Entry[];
  readonly style: CsvStyle;
  readonly flagged: Audit['flagged'];
}

export function CsvTable({ rows, style, flagged }: CsvTableProps): ReactNode {
  return (
    <ScrollView horizontal tabIndex={0}>
      <View role="table" aria-label="CSV preview" style={useStyles().table}>
        <Row isHeader cells={CSV_COLUMNS} />
        <List
          role="rowgroup"
          tabIndex={0}
          nestedScrollEnabled
          data={rows}
          renderItem={({ item }) => (
            <Row cells={csvCells(item, style)} severity={flagged.get(item)} />
          )}
        />
      </View>
    </ScrollView>
  );
}

const useStyles = themedStyles((palette) => ({
  table: { width: TABLE_WIDTH },
  row: {
    height: 27,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: HAIRLINE,
    borderBottomColor: palette.gridLine,
  },
  flag: { width: FLAG_WIDTH, alignItems: 'center' },
  cell: { paddingRight: 6, fontSize: 12 },
}));
