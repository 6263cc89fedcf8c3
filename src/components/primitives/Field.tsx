import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

import { Announced } from './Announced';
import { Input, type InputProps } from './Input';
import { Pills, type PillsProps } from './Pills';
import { Text } from './Text';

interface Captions {
  readonly label: string;
  readonly hint?: string;
  /** Takes the hint's place. */
  readonly error?: string;
}

interface FieldProps extends Captions {
  /** The control takes a line of its own where it does not fit beside the label. */
  readonly canDropBelow?: boolean;
  readonly children: ReactNode;
}

/** A form row: grey label left, control right, and a hint or an error under the control. */
export function Field({ label, hint, error, canDropBelow, children }: FieldProps): ReactNode {
  // Not collapsable: Android selects all of a focused input's text when its own frame moves.
  return (
    <View collapsable={false} style={styles.field}>
      <View style={styles.row}>
        <Text variant="label" color="grey" maxFontSizeMultiplier={1.4} style={styles.label}>
          {label}
        </Text>
        <View style={[styles.control, canDropBelow ? styles.dropping : styles.beside]}>
          {children}
        </View>
      </View>
      {error !== undefined && (
        <Announced variant="footnote" color="fail" style={styles.caption}>
          {error}
        </Announced>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="footnote" color="grey" style={styles.caption}>
          {hint}
        </Text>
      )}
    </View>
  );
}

interface InputFieldProps extends Omit<FieldProps, 'children'>, InputProps {
  /** A few grey words beside the input. */
  readonly unit?: string;
}

export function InputField({
  hint,
  error,
  unit,
  canDropBelow,
  ...input
}: InputFieldProps): ReactNode {
  return (
    <Field label={input.label} hint={hint} error={error} canDropBelow={canDropBelow}>
      {unit !== undefined && (
        <Text
          variant="footnote"
          color="grey"
          maxFontSizeMultiplier={1.2}
          style={[styles.caption, styles.unit]}
        >
          {unit}
        </Text>
      )}
      <Input {...input} isInvalid={error !== undefined} />
    </Field>
  );
}

export function PillsField<T extends string | number>({
  hint,
  error,
  ...pills
}: Captions & PillsProps<T>): ReactNode {
  return (
    <Field canDropBelow label={pills.label} hint={hint} error={error}>
      <Pills {...pills} style={styles.pills} />
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { gap: 3 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 12, rowGap: 4 },
  label: { minWidth: 52 },
  beside: { flex: 1 },
  dropping: { flexGrow: 1, flexShrink: 1 },
  control: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
  },
  pills: { flexShrink: 1 },
  unit: { flex: 1 },
  caption: { textAlign: 'right' },
});
