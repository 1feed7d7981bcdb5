import type { ReactElement } from 'react';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { TranslationSection } from './TranslationSection';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <ScreenScrollView>
        <TranslationSection />
      </ScreenScrollView>
    </Screen>
  );
}
