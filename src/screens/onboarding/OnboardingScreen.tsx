import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function OnboardingScreen(): ReactElement {
  return <Screen title="Permissions" />;
}
