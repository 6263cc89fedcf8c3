import type { ReactNode } from 'react';
import { SafeAreaView, type Edge } from 'react-native-safe-area-context';

import { themedStyles } from '@/theme/themed';

interface PageProps {
  readonly edges?: readonly Edge[];
  readonly children: ReactNode;
}

/** A full screen, clear of the status bar, the notch and the home bar. */
export function Page({ edges, children }: PageProps): ReactNode {
  return (
    <SafeAreaView edges={edges} style={useStyles().page}>
      {children}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((palette) => ({ page: { flex: 1, backgroundColor: palette.page } }));
