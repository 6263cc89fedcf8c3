import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/palette';
import { themedStyles } from '@/theme/themed';

import { Floating } from './Floating';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress'> {
  readonly icon: IconName;
  readonly label: string;
  readonly color?: ColorName;
}

export function IconButton({ icon, label, color, onPress }: IconButtonProps): ReactNode {
  return (
    <Touchable aria-label={label} onPress={onPress} style={useStyles().round}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

export function FloatingButton(props: IconButtonProps): ReactNode {
  return (
    <Floating>
      <IconButton {...props} />
    </Floating>
  );
}

interface AddButtonProps extends Pick<IconButtonProps, 'label' | 'onPress'> {
  readonly size: number;
}

/** A screen's one round main button. */
export function AddButton({ label, size, onPress }: AddButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.round, styles.main, { width: size, height: size }]}
    >
      <Icon name="add" color="onFill" size={size / 2} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: 999 },
  main: { backgroundColor: palette.accentFill, boxShadow: `0 4px 14px ${palette.shadow}` },
}));
