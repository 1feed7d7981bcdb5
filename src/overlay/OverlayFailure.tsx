import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { StateView } from '@/components/ui/StateView';
import { useApp } from '@/hooks/useApp';
import { DRAG_HANDLE_ID } from '@/services/dependencies/overlayWindow';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';

/** Replaces the overlay after a rendering error. It uses none of the parts that may have failed. */
export function OverlayFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { colors } = useTheme();
  const { expandOverlay, closeOverlay } = useApp().controllers.overlay;

  // The pill lacks the height for the buttons, and a locked window takes no touches.
  useEffect(expandOverlay, [expandOverlay]);

  return (
    <View
      testID="overlay"
      nativeID={DRAG_HANDLE_ID}
      style={[styles.panel, { backgroundColor: colors.overlayBackground }]}
    >
      <StateView
        isCompact
        icon={TriangleAlert}
        tone="error"
        title="Couldn't show the lyrics"
        detail="Your music and saved lyrics are fine."
        actions={[
          { label: 'Retry', onPress: onRetry },
          { label: 'Close', onPress: closeOverlay },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, padding: spacing.m, borderRadius: radii.overlay },
});
