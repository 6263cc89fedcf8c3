import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { GUTTER } from '@/theme/metrics';

const ROOM_FOR_AN_ERROR = 40;

/** The scrolling part of a sheet, which shrinks to clear the keyboard. */
export function SheetBody({ children }: PropsWithChildren): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const lastHeight = useRef(0);

  // Android keeps the focused field in view as a scroll view shrinks. iOS does not.
  function revealFocusedField({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    const hasShrunk = layout.height < lastHeight.current;
    lastHeight.current = layout.height;
    if (Platform.OS !== 'ios' || !hasShrunk || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_x, top, _width, height) => {
        const y = Math.min(top, top + height + ROOM_FOR_AN_ERROR - layout.height);
        if (y > 0) scroller.current?.scrollTo({ y, animated: false });
      },
    );
  }

  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedField}
    >
      <View ref={content} collapsable={false} style={styles.content}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 20 },
});
