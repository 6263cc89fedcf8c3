import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Text } from './Text';

interface AnnouncedProps extends ComponentProps<typeof Text> {
  readonly children: string;
}

/** Text that a screen reader speaks as it appears: by its role in a browser, by a call on a phone. */
export function Announced(props: AnnouncedProps): ReactNode {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(props.children);
  }, [props.children]);
  return <Text role="alert" {...props} />;
}
