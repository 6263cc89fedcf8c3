import type { ReactNode } from 'react';

import { CATEGORIES, EVENT_KINDS } from '@/project/records';

import { Checkbox } from '../primitives/Checkbox';
import { Field, PillsField } from '../primitives/Field';
import { Group } from '../primitives/Group';
import { Input } from '../primitives/Input';
import { Text } from '../primitives/Text';
import type { CsvDraft } from './useCsvDraft';

interface CsvContentFieldsProps extends CsvDraft {
  readonly lengthBars: number;
}

function toggled<T>(chosen: readonly T[], option: T): T[] {
  return chosen.includes(option) ? chosen.filter((other) => other !== option) : [...chosen, option];
}

export function CsvContentFields({
  draft,
  set,
  rangeError,
  lengthBars,
}: CsvContentFieldsProps): ReactNode {
  const { kinds, categories } = draft;
  const isInvalid = rangeError !== undefined;
  return (
    <Group heading="What goes in" isPadded>
      <Field label="Bars" error={rangeError} hint="A range keeps the tempo and meter it starts in.">
        <Input
          label="First bar"
          kind="whole"
          placeholder="1"
          value={draft.firstBar}
          onChange={set('firstBar')}
          isInvalid={isInvalid}
        />
        <Text color="grey">to</Text>
        <Input
          label="Last bar"
          kind="whole"
          placeholder={String(lengthBars)}
          value={draft.lastBar}
          onChange={set('lastBar')}
          isInvalid={isInvalid}
        />
      </Field>
      <PillsField
        isSpread
        label="Events"
        options={EVENT_KINDS}
        chosen={kinds}
        onPress={(kind) => set('kinds')(toggled(kinds, kind))}
      />
      {kinds.includes('marker') && (
        <>
          <PillsField
            isSpread
            label="Categories"
            options={CATEGORIES}
            chosen={categories}
            onPress={(category) => set('categories')(toggled(categories, category))}
          />
          <Checkbox label="Include notes" isChecked={draft.withNotes} onChange={set('withNotes')} />
        </>
      )}
    </Group>
  );
}
