import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import type { ScreenProps } from '@/navigation/screenProps';
import { spacing } from '@/theme/tokens';
import { AboutSection } from './AboutSection';
import { AppearancePreview } from './AppearancePreview';
import { AppearanceSection } from './AppearanceSection';
import { LyricsSourceSection } from './LyricsSourceSection';
import { PlaybackSection } from './PlaybackSection';
import { TranslationSection } from './TranslationSection';
import { useOverlayPlacement } from './useOverlayPlacement';

export function SettingsScreen({ route }: ScreenProps<'Settings'>): ReactElement {
  const isOpenedOnSource = route.params?.section === 'lyrics-source';
  const { overlayBottom, dockOverlay } = useOverlayPlacement(!isOpenedOnSource);
  const scrollView = useRef<ScrollView>(null);
  const sourceSectionY = useRef<number | null>(null);

  function scrollToSourceSection(animated: boolean): void {
    scrollView.current?.scrollTo({ y: sourceSectionY.current ?? 0, animated });
  }

  function handleSourceSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = sourceSectionY.current === null;
    sourceSectionY.current = nativeEvent.layout.y;
    if (isFirstLayout && isOpenedOnSource) scrollToSourceSection(false);
  }

  return (
    <Screen title="Settings">
      <ScreenScrollView ref={scrollView}>
        <AppearancePreview overlayBottom={overlayBottom} />
        <AppearanceSection />
        <PlaybackSection />
        <TranslationSection />
        <View onLayout={handleSourceSectionLayout} style={styles.section}>
          <LyricsSourceSection
            onFocus={() => {
              dockOverlay();
              scrollToSourceSection(true);
            }}
          />
        </View>
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.s },
});
