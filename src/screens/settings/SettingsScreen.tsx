import { useRef, type ReactElement } from 'react';
import { StyleSheet, View, type LayoutChangeEvent, type ScrollView } from 'react-native';
import { OverlayPreview } from '@/components/lyrics/OverlayPreview';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { useApp } from '@/hooks/useApp';
import type { ScreenProps } from '@/navigation/screenProps';
import { radii, spacing } from '@/theme/tokens';
import { AboutSection } from './AboutSection';
import { AppearanceSection } from './AppearanceSection';
import { LyricsSourceSection } from './LyricsSourceSection';
import { PlaybackSection } from './PlaybackSection';
import { TranslationSection } from './TranslationSection';

/** Stands for another app, so that the panel's transparency is visible. */
const PREVIEW_BACKDROP_COLORS = ['#43245E', '#B0445A', '#F29B57'];

export function SettingsScreen({ route }: ScreenProps<'Settings'>): ReactElement {
  const { LinearGradient } = useApp();
  const scrollView = useRef<ScrollView>(null);
  const sourceSectionY = useRef<number | null>(null);

  function scrollToSourceSection(animated: boolean): void {
    scrollView.current?.scrollTo({ y: sourceSectionY.current ?? 0, animated });
  }

  function handleSourceSectionLayout({ nativeEvent }: LayoutChangeEvent): void {
    const isFirstLayout = sourceSectionY.current === null;
    sourceSectionY.current = nativeEvent.layout.y;
    if (isFirstLayout && route.params?.section === 'lyrics-source') scrollToSourceSection(false);
  }

  return (
    <Screen title="Settings">
      <ScreenScrollView ref={scrollView}>
        <LinearGradient
          colors={PREVIEW_BACKDROP_COLORS}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={styles.preview}
        >
          <OverlayPreview />
        </LinearGradient>
        <AppearanceSection />
        <PlaybackSection />
        <TranslationSection />
        <View onLayout={handleSourceSectionLayout} style={styles.section}>
          <LyricsSourceSection
            onFocus={() => {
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
  preview: { height: 168, padding: spacing.s, borderRadius: radii.hero, overflow: 'hidden' },
  section: { gap: spacing.s },
});
