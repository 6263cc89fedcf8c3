import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Severity } from '@/audit/issue';

import { Icon } from './Icon';
import { Text } from './Text';

interface NoteProps {
  readonly severity?: Severity;
  readonly children: string;
}

/** A sentence behind a small symbol that says how much it matters. */
export function Note({ severity, children }: NoteProps): ReactNode {
  return (
    <View style={styles.note}>
      <Icon name={severity ?? 'info'} color={severity ?? 'grey'} size={17} />
      <Text variant="detail" color={severity ?? 'text'} style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
