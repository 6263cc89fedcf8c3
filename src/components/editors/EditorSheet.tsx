import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Remark } from '@/forecast/remark';
import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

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

/** Save sits in the header, where no keyboard can cover it. */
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
  return (
    <Sheet
      title={title}
      height={height}
      leading={<FloatingButton icon="close" label="Cancel" onPress={askToDiscard ?? close} />}
      trailing={<Button label="Save" onPress={save} />}
      onDismiss={askToDiscard}
      onSubmit={save}
    >
      {children}
      {remarks.length > 0 && (
        <View aria-live="polite" style={styles.remarks}>
          {remarks.map(({ text, isWarning }, index) => (
            <Note key={index} severity={isWarning ? 'warning' : undefined}>
              {text}
            </Note>
          ))}
        </View>
      )}
      {onDelete && (
        <Button
          label="Delete"
          icon="delete"
          look="destructive"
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
