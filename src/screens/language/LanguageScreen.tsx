import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LanguageScreen(): ReactElement {
  return <Screen title="Translate to" />;
}
