import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themed';

import { Text } from '../primitives/Text';
import { Fade } from './Fade';
import { Layer } from './Layer';
import { useOverlay } from './useOverlay';

interface CardProps {
  readonly title: string;
  readonly buttons?: ReactNode;
  /** Takes the place of closing. */
  readonly onDismiss?: () => void;
  readonly children: ReactNode;
}

/** The centred card behind menus and dialogs. */
export function Card({ title, buttons, onDismiss, children }: CardProps): ReactNode {
  const styles = useStyles();
  const { close } = useOverlay();
  return (
    <Layer title={title} onDismiss={onDismiss ?? close}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <SafeAreaView style={[styles.fill, styles.centre]}>
          <Fade style={styles.card}>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              <Text role="heading" variant="headline" style={styles.title}>
                {title}
              </Text>
              {children}
            </ScrollView>
            {buttons !== undefined && <View style={styles.buttons}>{buttons}</View>}
          </Fade>
        </SafeAreaView>
      </KeyboardAvoidingView>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  fill: { flex: 1, pointerEvents: 'box-none' },
  centre: { alignItems: 'center', justifyContent: 'center', padding: 20 },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 330,
    borderRadius: 20,
    overflow: 'hidden',
    backgroundColor: palette.sheet,
    boxShadow: `0 8px 32px ${palette.shadow}`,
  },
  content: { paddingHorizontal: 20, paddingTop: 18, paddingBottom: 8 },
  title: { paddingBottom: 8 },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 12,
    paddingBottom: 12,
  },
}));
