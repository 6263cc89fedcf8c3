import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme/palette';

import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { Card } from './Card';
import { useOverlay } from './useOverlay';

export interface MenuItem {
  readonly label: string;
  readonly icon: IconName;
  readonly iconColor?: ColorName;
  readonly detail?: string;
  readonly isDestructive?: boolean;
  /** It opens nothing, so it need not wait for the menu to leave. */
  readonly isImmediate?: boolean;
  /** Without one, the row is disabled. */
  readonly onChoose: (() => unknown) | undefined;
}

interface MenuProps {
  readonly title: string;
  readonly items: readonly MenuItem[];
}

function MenuRow({
  label,
  icon,
  iconColor = 'text',
  detail,
  isDestructive,
  isImmediate,
  onChoose,
}: MenuItem): ReactNode {
  const { close } = useOverlay();

  function choose(): void {
    if (!isImmediate) return close(onChoose);
    close();
    onChoose?.();
  }

  return (
    <Touchable onPress={onChoose && choose} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'fail' : iconColor} />
      <Text color={isDestructive ? 'fail' : 'text'} style={styles.label}>
        {label}
      </Text>
      {detail !== undefined && (
        <Text variant="footnote" color="grey">
          {detail}
        </Text>
      )}
    </Touchable>
  );
}

export function Menu({ title, items }: MenuProps): ReactNode {
  return (
    <Card title={title}>
      {items.map((item, index) => (
        <MenuRow key={index} {...item} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  label: { flex: 1 },
});
