import type { ReactNode } from 'react';

import { DeadEndScreen } from '@/components/frame/ProblemScreens';

export default function UnknownRoute(): ReactNode {
  return <DeadEndScreen cause="unknownRoute" />;
}
