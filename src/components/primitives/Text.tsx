import type { ReactNode } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { MONO_FONT } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { usePalette } from '@/theme/themed';

const variants = StyleSheet.create({
  largeTitle: { fontSize: 34, fontWeight: '700' },
  title: { fontSize: 22, fontWeight: '700' },
  headline: { fontSize: 17, fontWeight: '600' },
  body: { fontSize: 17 },
  label: { fontSize: 15 },
  detail: { fontSize: 14 },
  footnote: { fontSize: 13 },
  caption: { fontSize: 11, fontWeight: '500' },
  position: { fontSize: 15, fontFamily: MONO_FONT },
});

// Left-aligned even for a right-to-left name, which would otherwise leave its column.
const { base } = StyleSheet.create<{ base: TextStyle }>({
  base: { fontVariant: ['tabular-nums'], textAlign: 'left' },
});

interface TextProps extends NativeTextProps {
  readonly variant?: keyof typeof variants;
  readonly color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[base, variants[variant], { color: palette[color] }, style]}
    />
  );
}
