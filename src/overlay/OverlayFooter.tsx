import LockOpen from 'lucide-react-native/icons/lock-open';
import MoveDiagonal from 'lucide-react-native/icons/move-diagonal-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useApp } from '@/hooks/useApp';
import type { LyricsView } from '@/hooks/useLyricsView';
import { RESIZE_HANDLE_ID } from '@/services/dependencies/overlayWindow';
import { sizes } from '@/theme/tokens';
import { useTheme } from '@/theme/useTheme';
import { ControlGroup } from './ControlGroup';
import { FooterStatus } from './FooterStatus';
import { BAR_HEIGHT } from './overlayMetrics';
import { TimingChip } from './TimingChip';

interface OverlayFooterProps {
  content: LyricsView;
  onOpenOffsetSheet: () => void;
}

export function OverlayFooter({ content, onOpenOffsetSheet }: OverlayFooterProps): ReactElement {
  const { colors } = useTheme();
  const { lockOverlay } = useApp().controllers.overlay;

  return (
    <View style={styles.footer}>
      {content.kind === 'synced' && <TimingChip onPress={onOpenOffsetSheet} />}
      <FooterStatus content={content} />
      <ControlGroup style={styles.windowControls}>
        <IconButton size="compact" icon={LockOpen} label="Lock" onPress={lockOverlay} />
        <View
          nativeID={RESIZE_HANDLE_ID}
          accessible
          role="img"
          aria-label="Drag to resize"
          style={styles.resizeHandle}
        >
          <MoveDiagonal size={18} color={colors.textSecondary} />
        </View>
      </ControlGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    bottom: 0,
    left: 0,
    right: 0,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    paddingHorizontal: 2,
  },
  windowControls: { marginLeft: 'auto' },
  resizeHandle: {
    width: sizes.overlayTouchTarget,
    height: sizes.overlayTouchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
