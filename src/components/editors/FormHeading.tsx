import type { ReactNode } from 'react';

import { HAIRLINE } from '@/theme/metrics';
import { themedStyles } from '@/theme/themed';

import { Text } from '../primitives/Text';

export function FormHeading({ children }: { readonly children: string }): ReactNode {
  return (
    <Text role="heading" aria-level={2} variant="footnote" color="grey" style={useStyles().heading}>
      {children}
    </Text>
  );
}

const useStyles = themedStyles((palette) => ({
  heading: {
    marginTop: 2,
    paddingTop: 12,
    borderTopWidth: HAIRLINE,
    borderTopColor: palette.hairline,
    textTransform: 'uppercase',
  },
}));
