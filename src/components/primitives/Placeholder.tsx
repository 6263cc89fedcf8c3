import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PlaceholderProps {
  readonly icon: IconName;
  readonly title: string;
  readonly message: string;
  readonly action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** What an empty or failed screen shows: what happened, and what to do next. */
export function Placeholder({ icon, title, message, action }: PlaceholderProps): ReactNode {
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <View style={styles.above} />
      <Icon name={icon} color="grey" size={44} />
      <Text role="heading" aria-level={2} variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="label" color="grey" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      <View style={styles.below} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', gap: 8, paddingHorizontal: 28 },
  above: { flexGrow: 1 },
  below: { flexGrow: 2 },
  text: { maxWidth: 360, textAlign: 'center' },
  action: { marginTop: 12, minWidth: 132 },
});
