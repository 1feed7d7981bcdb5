import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { AppText } from './AppText';
import { SlideUpView } from './SlideUpView';

const SLIDE_DISTANCE = 96;

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called by the Android Back button and by a press outside the sheet. */
  onClose: () => void;
  children: ReactNode;
}

/** Requires an Activity, so the overlay cannot use it. */
export function BottomSheet({
  isVisible,
  title,
  onClose,
  children,
}: BottomSheetProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <View style={[styles.window, { paddingTop: insets.top + spacing.xl }]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <SlideUpView
          distance={SLIDE_DISTANCE}
          style={[styles.sheet, { backgroundColor: colors.surface }]}
        >
          <ScrollView
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.l }]}
          >
            <AppText role="heading" variant="title">
              {title}
            </AppText>
            {children}
          </ScrollView>
        </SlideUpView>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  window: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.56)',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    overflow: 'hidden',
  },
  content: { gap: spacing.xs, padding: spacing.xl },
});
