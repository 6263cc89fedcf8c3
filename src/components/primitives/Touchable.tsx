import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { TOUCH_TARGET } from '@/theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  readonly style?: StyleProp<ViewStyle>;
  /** Without one, the control is disabled. */
  readonly onPress: (() => unknown) | undefined;
}

/** The base of every control: a role, a thumb-sized target, and a pressed and a disabled look. */
export function Touchable({ style, onPress, ...props }: TouchableProps): ReactNode {
  // In a browser, Space presses only what has the role of a button.
  function onKeyDown(event: KeyboardEvent): void {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress?.();
  }

  return (
    <Pressable
      role="button"
      {...props}
      {...(Platform.OS === 'web' && props.role && ({ onKeyDown } as object))}
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        !onPress && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
