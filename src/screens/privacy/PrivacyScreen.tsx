import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function PrivacyScreen(): ReactElement {
  return <Screen title="Privacy" />;
}
