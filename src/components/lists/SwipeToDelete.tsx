import { useCallback, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { themedStyles } from '@/theme/themed';

import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

const DELETE_DISTANCE = 110;
const BRISK_SPRING = { mass: 0.2 };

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
  const deleteShown = useRef(onDelete);
  /** Set from the start of a swipe to its end. */
  const deleteSwiped = useRef<typeof onDelete>(undefined);

  useEffect(() => {
    deleteShown.current = onDelete;
  });
  useEffect(() => {
    if (!deleteSwiped.current) return;
    swipeable.current?.reset();
    // Only closing turns off the tap handler of an open row, which would swallow presses.
    swipeable.current?.close();
    deleteSwiped.current = undefined;
  }, [itemId]);

  // These never change, or each recycled row would rebuild its gestures.
  const begin = useCallback(() => {
    deleteSwiped.current = deleteShown.current;
  }, []);
  const end = useCallback(() => {
    deleteSwiped.current = undefined;
  }, []);
  const deleteOrReturn = useCallback(async () => {
    if (!(await deleteSwiped.current?.())) swipeable.current?.close();
  }, []);

  return (
    <Swipeable
      ref={swipeable}
      enabled={onDelete !== undefined}
      rightThreshold={DELETE_DISTANCE}
      // Leaves a drag to the right to the system's back gesture.
      dragOffsetFromLeftEdge={10_000}
      animationOptions={BRISK_SPRING}
      renderRightActions={renderStrip}
      childrenContainerStyle={useStyles().cover}
      onSwipeableOpenStartDrag={begin}
      onSwipeableClose={end}
      onSwipeableWillOpen={deleteOrReturn}
    >
      {/* A mouse swipe ends in a click on the row. */}
      <Touchable {...row} onPress={() => deleteSwiped.current ?? onPress?.()} />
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
