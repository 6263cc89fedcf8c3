import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useMemo, useRef, type ReactNode } from 'react';
import { Platform, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER, HAIRLINE, MOTION_MS, TOUCH_TARGET } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { FormContext } from '../primitives/Input';
import { Text } from '../primitives/Text';
import { Layer } from './Layer';
import { SheetBody } from './SheetBody';
import { useOverlay } from './useOverlay';

interface Header {
  readonly title: string;
  readonly leading?: ReactNode;
  readonly trailing?: ReactNode;
}

interface SheetProps extends Header {
  /** Fixed, so that buttons stay under the thumb as messages come and go. The body scrolls. */
  readonly height: number;
  /** A wider sheet of inset groups on the grey canvas. */
  readonly isGrouped?: boolean;
  readonly footer?: ReactNode;
  /** Takes the place of closing, and turns off swiping the sheet away. */
  readonly onDismiss?: () => void;
  /** Runs on Enter in a field. */
  readonly onSubmit?: () => unknown;
  readonly children: ReactNode;
}

const SLIDE = { duration: MOTION_MS };
const TOP_GAP = 10;

// The library takes a component for the handle, so the header reaches it through context.
const HeaderContext = createContext<Header>({ title: '' });

function Handle(): ReactNode {
  const styles = useStyles();
  const { title, leading, trailing } = use(HeaderContext);
  return (
    <View>
      <View style={styles.grabber} />
      <View style={styles.header}>
        <View style={styles.leading}>{leading}</View>
        <Text role="heading" variant="headline" maxFontSizeMultiplier={1.3} style={styles.title}>
          {title}
        </Text>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </View>
  );
}

/** The library's own background announces itself as a slider. */
function Background({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={style} />;
}

export function Sheet({
  height,
  isGrouped,
  footer,
  onDismiss,
  onSubmit,
  children,
  ...header
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const { close, isLeaving } = useOverlay();
  const sheet = useRef<BottomSheet>(null);
  const topInset = insets.top + TOP_GAP;
  const fitted = Math.min(
    height * Math.max(1, window.fontScale) + insets.bottom,
    // The library cannot move a sheet to position 0, so the tallest stops a point short.
    window.height - topInset - 1,
  );
  const snapPoints = useMemo(() => [fitted], [fitted]);

  useEffect(() => {
    if (isLeaving) sheet.current?.forceClose();
  }, [isLeaving]);

  return (
    <Layer title={header.title} onDismiss={onDismiss ?? close}>
      <View
        style={[
          styles.column,
          isGrouped && styles.wideColumn,
          {
            width: window.width - insets.left - insets.right,
            marginLeft: insets.left,
            marginRight: insets.right,
          },
        ]}
      >
        <HeaderContext value={header}>
          <BottomSheet
            // It reads the screen's height once, and would misjudge the keyboard after a turn.
            key={window.width > window.height ? 'wide' : 'tall'}
            ref={sheet}
            snapPoints={snapPoints}
            topInset={topInset}
            animationConfigs={SLIDE}
            // An attached sheet's clipping box scrolls in a browser when focus moves inside it.
            detached={Platform.OS === 'web'}
            enableOverDrag={false}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            enablePanDownToClose={!onDismiss}
            onClose={() => close()}
            keyboardBlurBehavior="restore"
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            handleComponent={Handle}
            backgroundComponent={Background}
            backgroundStyle={[styles.background, isGrouped && styles.canvas]}
          >
            <View style={[styles.content, { paddingBottom: insets.bottom }]}>
              <SheetBody key={header.title}>
                <FormContext value={{ isInSheet: true, onSubmit }}>{children}</FormContext>
              </SheetBody>
              {footer !== undefined && <View style={styles.footer}>{footer}</View>}
            </View>
          </BottomSheet>
        </HeaderContext>
      </View>
    </Layer>
  );
}

const useStyles = themedStyles((palette) => ({
  column: { flex: 1, maxWidth: 560, alignSelf: 'center', pointerEvents: 'box-none' },
  wideColumn: { maxWidth: 760 },
  background: { borderTopLeftRadius: 28, borderTopRightRadius: 28, backgroundColor: palette.sheet },
  canvas: { borderWidth: HAIRLINE, borderColor: palette.hairline, backgroundColor: palette.canvas },
  grabber: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 6,
    borderRadius: 3,
    backgroundColor: palette.hairline,
  },
  header: {
    minHeight: TOUCH_TARGET + 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom: 10,
  },
  leading: { minWidth: 72, alignItems: 'flex-start' },
  trailing: { minWidth: 72, alignItems: 'flex-end' },
  title: { flex: 1, textAlign: 'center' },
  content: { flex: 1 },
  footer: { maxHeight: '40%', gap: 8, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 12 },
}));
