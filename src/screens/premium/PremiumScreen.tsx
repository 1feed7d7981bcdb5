import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PremiumScreen(): ReactElement {
  return <Screen title="Premium" />;
}
