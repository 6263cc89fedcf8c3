import type { ReactNode } from 'react';
import { View } from 'react-native';

import { GUTTER, HAIRLINE, RADIUS } from '@/theme/metrics';
import type { ColorName } from '@/theme/palette';
import { themedStyles } from '@/theme/themed';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function GroupHeading({ children }: { readonly children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="footnote" color="grey" style={useStyles().heading}>
      {children}
    </Text>
  );
}

interface GroupProps {
  readonly heading?: string;
  /** For content that is not made of `GroupRow`s. */
  readonly isPadded?: boolean;
  readonly children: ReactNode;
}

/** An inset group on the grey canvas. */
export function Group({ heading, isPadded, children }: GroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View>
      {heading !== undefined && <GroupHeading>{heading}</GroupHeading>}
      <View style={[styles.group, isPadded && styles.padded]}>{children}</View>
    </View>
  );
}

interface GroupRowProps {
  readonly icon: IconName;
  readonly iconColor?: ColorName;
  /** Rows round their own corners, so that a virtualized list can make a group of them. */
  readonly isFirst?: boolean;
  readonly isLast?: boolean;
  readonly spokenAs?: string;
  readonly onPress?: () => void;
  readonly children: ReactNode;
}

export function GroupRow({
  icon,
  iconColor,
  isFirst,
  isLast,
  spokenAs,
  onPress,
  children,
}: GroupRowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, isFirst && styles.first, isLast && styles.last];
  const content = (
    <>
      <Icon name={icon} color={iconColor} />
      <View style={styles.content}>{children}</View>
      {onPress && <Icon name="forward" color="grey" size={13} />}
      {!isLast && <View style={styles.separator} />}
    </>
  );
  return onPress ? (
    <Touchable aria-label={spokenAs} onPress={onPress} style={style}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={style}>
      {content}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    paddingHorizontal: GUTTER,
    paddingTop: 14,
    paddingBottom: 7,
    textTransform: 'uppercase',
  },
  group: { borderRadius: RADIUS, overflow: 'hidden', backgroundColor: palette.sheet },
  padded: { paddingHorizontal: GUTTER, paddingVertical: 10, gap: 8 },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 9,
    backgroundColor: palette.sheet,
  },
  first: { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
  last: { borderBottomLeftRadius: RADIUS, borderBottomRightRadius: RADIUS },
  content: { flex: 1, gap: 2 },
  separator: {
    position: 'absolute',
    left: 50,
    right: 0,
    bottom: 0,
    height: HAIRLINE,
    backgroundColor: palette.hairline,
  },
}));
