import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import { Screen } from '@/components/ui/Screen';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { StateView } from '@/components/ui/StateView';
import { Toast } from '@/components/ui/Toast';
import type { CuelineApp } from '@/controllers/cuelineApp';
import { AppContext, useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { AppNavigator } from '@/navigation/AppNavigator';
import { spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

function renderErrorScreen(retryRender: () => void): ReactElement {
  return (
    <Screen>
      <ScreenScrollView>
        <StateView
          icon={TriangleAlert}
          tone="error"
          title="Something went wrong"
          detail="Your settings and saved lyrics are safe."
          actions={[{ label: 'Retry', onPress: retryRender }]}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function AppContent(): ReactElement {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isLoaded = useAppStore('startup', (state) => state.isLoaded);
  const isActivityVisible = useAppStore('device', (device) => device.isActivityVisible);
  const { systemBars } = useApp().controllers;

  useEffect(() => {
    if (isActivityVisible) systemBars.setNavigationBarDark(isDark);
  }, [isActivityVisible, isDark, systemBars]);

  return (
    <View style={[styles.root, { backgroundColor: colors.background }]}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <ErrorBoundary renderFallback={renderErrorScreen}>
        {isLoaded && <AppNavigator />}
      </ErrorBoundary>
      <Toast root="app" bottom={insets.bottom + spacing.xl} />
    </View>
  );
}

/** The React root of the Activity. */
export function App({ app }: { app: CuelineApp }): ReactElement {
  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider>
          <AppContent />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
