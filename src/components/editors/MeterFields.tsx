import type { ReactNode } from 'react';

import { checkDenominator, parseNumerator } from '@/input/numbers';
import type { Parsed } from '@/input/parsed';
import { DENOMINATORS } from '@/project/limits';
import type { Meter } from '@/project/records';

import { InputField, PillsField } from '../primitives/Field';

export interface MeterDraft {
  readonly numerator: string;
  readonly denominator: number;
}

export function draftMeter({ numerator, denominator }: Meter): MeterDraft {
  return { numerator: String(numerator), denominator };
}

export function readMeter({
  numerator,
  denominator,
}: MeterDraft): Record<keyof Meter, Parsed<number>> {
  return { numerator: parseNumerator(numerator), denominator: checkDenominator(denominator) };
}

interface MeterFieldsProps {
  readonly value: MeterDraft;
  readonly onChange: (value: MeterDraft) => void;
}

export function MeterFields({ value, onChange }: MeterFieldsProps): ReactNode {
  const read = readMeter(value);
  return (
    <>
      <InputField
        label="Numerator"
        kind="whole"
        unit="beats in a bar"
        value={value.numerator}
        onChange={(numerator) => onChange({ ...value, numerator })}
        error={read.numerator.error}
      />
      <PillsField
        isSpread
        label="Denominator"
        options={DENOMINATORS}
        chosen={value.denominator}
        onPress={(denominator) => onChange({ ...value, denominator })}
        error={read.denominator.error}
      />
    </>
  );
}
