import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, type ReactNode } from 'react';
import { Keyboard, Platform, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles, usePalette } from '@/theme/themed';

/** What an input needs to know of the sheet or dialog around it. */
export const FormContext = createContext<{ isInSheet: boolean; onSubmit?: () => unknown }>({
  isInSheet: false,
});

// `returnKeyType` also gives iOS number pads, which have no return key, a Done bar.
const ONE_LINE: TextInputProps = { returnKeyType: 'done', autoCorrect: false, autoComplete: 'off' };
const NUMERIC: TextInputProps = { ...ONE_LINE, selectTextOnFocus: true };

const KEYBOARDS = {
  name: ONE_LINE,
  note: { multiline: true },
  whole: { ...NUMERIC, keyboardType: 'number-pad' },
  decimal: { ...NUMERIC, keyboardType: 'decimal-pad' },
  // No number pad has a colon; off iOS this is the full keyboard.
  time: { ...NUMERIC, keyboardType: 'numbers-and-punctuation' },
} satisfies Record<string, TextInputProps>;

export interface InputProps {
  readonly label: string;
  readonly kind: keyof typeof KEYBOARDS;
  readonly value: string;
  readonly onChange: (typed: string) => void;
  readonly placeholder?: string;
  readonly autoFocus?: boolean;
  readonly isInvalid?: boolean;
}

export function Input({
  label,
  kind,
  onChange,
  autoFocus,
  isInvalid,
  ...props
}: InputProps): ReactNode {
  const styles = useStyles();
  const { isInSheet, onSubmit } = use(FormContext);
  // The sheet's own input lifts it over a phone's keyboard, but throws on blur in a browser.
  const Control = isInSheet && Platform.OS !== 'web' ? BottomSheetTextInput : TextInput;

  // Not the input's own autoFocus, which comes before a browser has put the dialog on the page.
  const focusOnArrival = useCallback(
    (input: Pick<TextInput, 'focus'> | null | undefined) => {
      if (autoFocus && input) requestAnimationFrame(() => input.focus());
    },
    [autoFocus],
  );

  function submitFromHardwareKeyboard(): void {
    if (!Keyboard.isVisible()) onSubmit?.();
  }

  return (
    <Control
      ref={focusOnArrival}
      {...KEYBOARDS[kind]}
      {...props}
      maxFontSizeMultiplier={1.5}
      aria-label={label}
      aria-invalid={isInvalid}
      onChangeText={onChange}
      onSubmitEditing={kind === 'note' ? undefined : submitFromHardwareKeyboard}
      placeholderTextColor={usePalette().grey}
      style={[styles.input, styles[kind], isInvalid && styles.invalid]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  input: {
    flexShrink: 1,
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 11,
    paddingVertical: 8,
    borderRadius: RADIUS,
    borderWidth: 1.5,
    borderColor: palette.field,
    backgroundColor: palette.field,
    color: palette.text,
    fontSize: 17,
    fontVariant: ['tabular-nums'],
  },
  invalid: { borderColor: palette.fail },
  name: { width: '100%' },
  note: { width: '100%', height: 108, textAlignVertical: 'top' },
  whole: { width: 104, textAlign: 'right' },
  decimal: { width: 128, textAlign: 'right' },
  time: { width: 194, textAlign: 'right' },
}));
