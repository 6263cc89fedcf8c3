import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GUTTER } from '@/theme/metrics';
import { entriesPastEnd } from '@/timing/queries';
import { formatCount } from '@/wording/numbers';

import { goToAudit } from '../frame/navigation';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable } from '../primitives/Touchable';
import { useWorkspace } from '../workspace/useWorkspace';

/** Points off the Map's right edge at the events it cannot show, and leads to their issues. */
export const PastTheEnd = memo(function PastTheEnd(): ReactNode {
  const { timeline } = useWorkspace().project;
  const count = entriesPastEnd(timeline).length;
  if (count === 0) return null;
  return (
    <Touchable onPress={() => goToAudit(timeline.doc.project.id)} style={styles.pointer}>
      <Text variant="detail" color="fail" maxFontSizeMultiplier={1.3}>
        {formatCount(count, 'event')} past the end
      </Text>
      <Icon name="later" color="fail" size={18} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  pointer: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -8,
    paddingHorizontal: GUTTER,
  },
});
