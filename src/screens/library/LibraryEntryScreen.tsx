import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';

export function LibraryEntryScreen(): ReactElement {
  return <Screen title="Lyrics" />;
}
