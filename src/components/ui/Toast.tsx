import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppStore } from '@/hooks/useAppStore';
import type { ToastRoot } from '@/stores/toastStore';
import { radii, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { SlideUpView } from './SlideUpView';

interface ToastProps {
  root: ToastRoot;
  /** The distance from the parent's bottom edge, in dp. */
  bottom: number;
}

/** Shows the toast store's message when it is addressed to `root`. It takes no touches. */
export function Toast({ root, bottom }: ToastProps): ReactElement {
  const { colors } = useTheme();
  const text = useAppStore('toast', ({ toast }) => (toast?.root === root ? toast.text : null));
  return (
    // The live region stays mounted, because TalkBack announces only changes inside one.
    <View collapsable={false} aria-live="polite" style={[styles.region, { bottom }]}>
      {text !== null && (
        <SlideUpView
          key={text}
          distance={spacing.xs}
          style={[styles.toast, { backgroundColor: colors.textPrimary }]}
        >
          <AppText role="alert" variant="detailStrong" color="background" style={styles.text}>
            {text}
          </AppText>
        </SlideUpView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: spacing.m,
    right: spacing.m,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 420,
    paddingHorizontal: spacing.m,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  text: { textAlign: 'center' },
});
