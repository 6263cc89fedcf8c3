import type { ReactNode } from 'react';

import { CSV_FORMS, type CsvForm } from '@/export/csv';
import { capitalize } from '@/wording/names';

import { Group } from '../primitives/Group';
import { Pills } from '../primitives/Pills';
import { Text } from '../primitives/Text';

const PURPOSES: Record<CsvForm, string> = {
  standard: 'for most spreadsheets.',
  semicolon: 'for spreadsheets set to decimal commas.',
  raw: 'for scripts, with nothing added to your text.',
};

interface CsvFormPickerProps {
  readonly form: CsvForm;
  readonly onChange: (form: CsvForm) => void;
}

export function CsvFormPicker({ form, onChange }: CsvFormPickerProps): ReactNode {
  return (
    <Group heading="Form" isPadded>
      <Pills label="Form" options={CSV_FORMS} chosen={form} onPress={onChange} />
      {CSV_FORMS.map((option) => (
        <Text key={option} variant="footnote" color={option === form ? 'text' : 'grey'}>
          {capitalize(option)}: {PURPOSES[option]}
        </Text>
      ))}
    </Group>
  );
}
