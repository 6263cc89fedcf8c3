import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, ScrollView, View } from 'react-native';

import type { Remark } from '@/forecast/remark';
import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { DestructiveButton } from '../overlays/DestructiveButton';
import { Sheet } from '../overlays/Sheet';
import { useOverlay } from '../overlays/useOverlay';
import { Button } from '../primitives/Button';
import { FloatingButton } from '../primitives/IconButton';
import { Note } from '../primitives/Note';
import { useFormExits, type Write } from './useFormExits';

export interface EditorSheetProps {
  readonly title: string;
  readonly height: number;
  readonly isChanged: boolean;
  /** What Save will do. */
  readonly remarks: readonly Remark[];
  /** Undefined while any field is invalid. */
  readonly onSave: Write | undefined;
  readonly onDelete?: Write;
  readonly children: ReactNode;
}

function Remarks({ remarks }: Pick<EditorSheetProps, 'remarks'>): ReactNode {
  return (
    <View aria-live="polite" style={useStyles().remarks}>
      {remarks.map(({ text, isWarning }, index) => (
        <Note key={index} severity={isWarning ? 'warning' : undefined}>
          {text}
        </Note>
      ))}
    </View>
  );
}

/** Save sits in the header and warnings at the foot, where neither scrolling nor a keyboard hides them. */
export function EditorSheet({
  title,
  height,
  isChanged,
  remarks,
  onSave,
  onDelete,
  children,
}: EditorSheetProps): ReactNode {
  const styles = useStyles();
  const { close } = useOverlay();
  const { askToDiscard, closingAfter } = useFormExits(isChanged);
  const save = closingAfter(onSave);
  const facts = remarks.filter(({ isWarning }) => !isWarning);
  const warnings = remarks.filter(({ isWarning }) => isWarning);

  const spokenWarnings = warnings.map(({ text }) => text).join(' ');
  useEffect(() => {
    // iOS has no live regions.
    if (spokenWarnings && Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(spokenWarnings);
  }, [spokenWarnings]);

  return (
    <Sheet
      title={title}
      height={height}
      leading={<FloatingButton icon="close" label="Cancel" onPress={askToDiscard ?? close} />}
      trailing={<Button label="Save" onPress={save} />}
      onDismiss={askToDiscard}
      onSubmit={save}
      footer={
        warnings.length > 0 ? (
          <ScrollView tabIndex={0}>
            <Remarks remarks={warnings} />
          </ScrollView>
        ) : undefined
      }
    >
      {children}
      {facts.length > 0 && <Remarks remarks={facts} />}
      {onDelete && (
        <DestructiveButton
          label="Delete"
          icon="delete"
          onPress={closingAfter(onDelete)}
          style={styles.delete}
        />
      )}
    </Sheet>
  );
}

const useStyles = themedStyles((palette) => ({
  remarks: {
    gap: 8,
    marginTop: 4,
    paddingTop: 14,
    borderTopWidth: HAIRLINE,
    borderTopColor: palette.hairline,
  },
  delete: { alignSelf: 'center' },
}));
