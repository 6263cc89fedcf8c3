import { useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { themedStyles } from '@/theme/themed';

import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

const DELETE_DISTANCE = 110;

interface SwipeToDeleteProps extends TouchableProps {
  /** What the row shows. The list recycles rows, and a swipe must not pass to the next item. */
  readonly itemId: string;
  /** Resolves to whether it was deleted. Without one, the row does not swipe. */
  readonly onDelete: (() => Promise<boolean>) | undefined;
}

function DeleteStrip(): ReactNode {
  return (
    <View aria-hidden style={useStyles().strip}>
      <Text variant="headline" color="onFill">
        Delete
      </Text>
    </View>
  );
}

const renderStrip = (): ReactNode => <DeleteStrip />;

/** A row that opens on a tap and deletes on a long swipe to the left. */
export function SwipeToDelete({
  itemId,
  onDelete,
  onPress,
  ...row
}: SwipeToDeleteProps): ReactNode {
  const swipeable = useRef<SwipeableMethods>(null);
  // A mouse swipe ends in a click on the row.
  const isSwiping = useRef(false);

  useEffect(() => {
    if (isSwiping.current) swipeable.current?.reset();
    isSwiping.current = false;
  }, [itemId]);

  async function deleteOrReturn(): Promise<void> {
    if (!(await onDelete?.())) swipeable.current?.close();
  }

  return (
    <Swipeable
      ref={swipeable}
      enabled={onDelete !== undefined}
      rightThreshold={DELETE_DISTANCE}
      renderRightActions={renderStrip}
      childrenContainerStyle={useStyles().cover}
      onSwipeableOpenStartDrag={() => (isSwiping.current = true)}
      onSwipeableClose={() => (isSwiping.current = false)}
      onSwipeableOpen={() => void deleteOrReturn()}
    >
      <Touchable {...row} onPress={() => isSwiping.current || onPress?.()} />
    </Swipeable>
  );
}

const useStyles = themedStyles((palette) => ({
  cover: { backgroundColor: palette.page },
  strip: {
    flex: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    paddingRight: 24,
    backgroundColor: palette.destructiveFill,
  },
}));
