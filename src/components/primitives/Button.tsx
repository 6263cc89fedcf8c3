import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/palette';
import { themedStyles } from '@/theme/themed';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INK = {
  filled: 'onFill',
  tinted: 'accent',
  plain: 'accent',
  destructive: 'fail',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'style'> {
  readonly label: string;
  readonly icon?: IconName;
  readonly look?: keyof typeof INK;
}

export function Button({ label, icon, look = 'filled', style, onPress }: ButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={[styles.button, styles[look], style]}>
      {icon && <Icon name={icon} color={INK[look]} size={20} />}
      <Text color={INK[look]} maxFontSizeMultiplier={1.4} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: 6,
    borderRadius: 22,
  },
  filled: { backgroundColor: palette.accentFill },
  tinted: { backgroundColor: palette.accentWash },
  plain: { paddingHorizontal: 12 },
  destructive: { paddingHorizontal: 12 },
  label: { flexShrink: 1, fontSize: 16, fontWeight: '600', textAlign: 'center' },
}));
