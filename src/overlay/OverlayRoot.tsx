import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ErrorBoundary } from '@/components/ui/ErrorBoundary';
import type { CuelineApp } from '@/controllers/cuelineApp';
import { AppContext } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { MinimizedPill } from './MinimizedPill';
import { OverlayFailure } from './OverlayFailure';
import { OverlayPanel } from './OverlayPanel';

function OverlayWindowContent(): ReactElement {
  const isPill = useAppStore('overlay', ({ state, isDocked }) => isDocked || state === 'minimized');
  return isPill ? <MinimizedPill /> : <OverlayPanel />;
}

/** The React root of the overlay window. It must not use anything that needs an Activity. */
export function OverlayRoot({ app }: { app: CuelineApp }): ReactElement {
  return (
    <AppContext value={app}>
      <GestureHandlerRootView style={styles.root}>
        <ErrorBoundary renderFallback={(retryRender) => <OverlayFailure onRetry={retryRender} />}>
          <OverlayWindowContent />
        </ErrorBoundary>
      </GestureHandlerRootView>
    </AppContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
