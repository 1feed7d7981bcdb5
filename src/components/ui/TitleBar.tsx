import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { OVERLAY_PILL_HEIGHT } from '@/core/overlayWindowMetrics';
import { useAppStore } from '@/hooks/useAppStore';
import { sizes, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface TitleBarProps {
  title: string;
  action: ReactNode;
}

export function TitleBar({ title, action }: TitleBarProps): ReactElement {
  const navigation = useNavigation();
  const isOverlayDocked = useAppStore('overlay', (overlay) => overlay.isDocked);
  return (
    <View style={[styles.bar, isOverlayDocked && styles.belowDockedOverlay]}>
      <IconButton
        icon={ArrowLeft}
        label="Back"
        onPress={() => {
          navigation.goBack();
        }}
      />
      <AppText role="heading" variant="title" numberOfLines={1} style={styles.title}>
        {title}
      </AppText>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    gap: spacing.xxs,
    width: '100%',
    maxWidth: sizes.contentMaxWidth,
    minHeight: sizes.titleBarHeight,
    paddingHorizontal: spacing.xs,
  },
  belowDockedOverlay: { marginTop: OVERLAY_PILL_HEIGHT },
  title: { flex: 1 },
});
