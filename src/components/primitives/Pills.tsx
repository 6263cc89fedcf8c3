import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { capitalize } from '@/wording/names';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Option = string | number;

const MOST_ON_ONE_LINE = 6;

export interface PillsProps<T extends Option> {
  readonly label: string;
  readonly options: readonly T[];
  /** One value makes radio buttons; a list makes check boxes. */
  readonly chosen: T | readonly T[];
  readonly onPress: (option: T) => void;
  /** The pills widen to fill their lines. */
  readonly isSpread?: boolean;
  readonly style?: StyleProp<ViewStyle>;
}

export function Pills<T extends Option>({
  label,
  options,
  chosen,
  onPress,
  isSpread,
  style,
}: PillsProps<T>): ReactNode {
  const styles = useStyles();
  const isMultiple = typeof chosen === 'object';
  const isOnTwoLines = isSpread && options.length > MOST_ON_ONE_LINE;
  return (
    <View
      collapsable={false}
      role={isMultiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.row, isSpread && styles.spread, isOnTwoLines && styles.fullWidth, style]}
    >
      {options.map((option) => {
        const isChosen = isMultiple ? chosen.includes(option) : chosen === option;
        return (
          <Touchable
            key={option}
            role={isMultiple ? 'checkbox' : 'radio'}
            aria-checked={isChosen}
            onPress={() => onPress(option)}
            style={[styles.target, isSpread && styles.spread, isOnTwoLines && styles.fiveToALine]}
          >
            <View style={[styles.pill, isChosen && styles.chosen]}>
              {isMultiple && (
                <Icon
                  name={isChosen ? 'check' : 'add'}
                  color={isChosen ? 'onFill' : 'grey'}
                  size={14}
                />
              )}
              <Text variant="detail" color={isChosen ? 'onFill' : 'text'} style={styles.label}>
                {capitalize(String(option))}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4 },
  spread: { flexGrow: 1 },
  fullWidth: { width: '100%' },
  fiveToALine: { flexBasis: '17%' },
  target: { paddingVertical: 3, borderRadius: RADIUS },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: RADIUS,
    backgroundColor: palette.field,
  },
  chosen: { backgroundColor: palette.accentFill },
  label: { fontWeight: '500' },
}));
