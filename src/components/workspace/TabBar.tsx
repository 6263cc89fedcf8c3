import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';
import { formatCount } from '@/wording/numbers';

import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useWorkspace } from './useWorkspace';

export const TABS = [
  { route: 'index', label: 'Map', icon: 'map' },
  { route: 'events', label: 'Events', icon: 'events' },
  { route: 'markers', label: 'Markers', icon: 'marker' },
  { route: 'audit', label: 'Audit', icon: 'audit' },
] as const;

interface TabBarProps {
  /** Down the side of a low window. */
  readonly isRail: boolean;
  readonly current: string;
  readonly onChoose: (route: string, params: { id: string }) => void;
}

export function TabBar({ isRail, current, onChoose }: TabBarProps): ReactNode {
  const styles = useStyles();
  const { audit, timeline } = useWorkspace().project;
  return (
    <View role="tablist" style={isRail ? styles.rail : styles.bar}>
      {TABS.map(({ route, label, icon }) => {
        const isCurrent = route === current;
        const issueCount = route === 'audit' ? audit.issues.length : 0;
        return (
          <Touchable
            key={route}
            role="tab"
            aria-selected={isCurrent}
            aria-label={issueCount ? `${label}, ${formatCount(issueCount, 'issue')}` : label}
            onPress={() => onChoose(route, { id: timeline.doc.project.id })}
            style={[styles.tab, isCurrent && styles.current]}
          >
            <Icon name={icon} color={isCurrent ? 'accent' : 'text'} />
            <Text
              variant="caption"
              color={isCurrent ? 'accent' : 'grey'}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
            {issueCount > 0 && (
              <View style={[styles.badge, audit.failCount > 0 && styles.failing]}>
                <Text variant="caption" color="page" maxFontSizeMultiplier={1.2}>
                  {issueCount}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-evenly',
    paddingVertical: 6,
    borderTopWidth: HAIRLINE,
    borderTopColor: palette.hairline,
  },
  rail: { justifyContent: 'space-evenly', paddingHorizontal: 4 },
  tab: { minWidth: 68, alignItems: 'center', gap: 3, paddingVertical: 6, borderRadius: 12 },
  current: { backgroundColor: palette.accentWash },
  badge: {
    position: 'absolute',
    top: 0,
    right: 2,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 2,
    borderRadius: 10,
    backgroundColor: palette.warning,
  },
  failing: { backgroundColor: palette.fail },
}));
