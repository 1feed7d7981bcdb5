import GalleryVertical from 'lucide-react-native/icons/gallery-vertical';
import Languages from 'lucide-react-native/icons/languages';
import List from 'lucide-react-native/icons/list';
import Minus from 'lucide-react-native/icons/minus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsRollerMode } from '@/components/lyrics/useIsRollerMode';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import { DRAG_HANDLE_ID } from '@/services/dependencies/overlayWindow';
import { selectTrack } from '@/stores/playbackStore';
import { ControlGroup } from './ControlGroup';
import { BAR_HEIGHT, MAX_FONT_SCALE } from './overlayMetrics';
import { useHasBacking } from './useHasBacking';

/** The title and the window's buttons. Dragging any part of it moves the window. */
export function OverlayHeader(): ReactElement {
  const { overlay, translation, entitlement } = useApp().controllers;
  const title = useAppStore('playback', (state) => selectTrack(state)?.title ?? 'Cueline');
  const isTranslationEnabled = useAppStore('settings', (state) => state.isTranslationEnabled);
  const isRollerMode = useIsRollerMode();
  const hasBacking = useHasBacking();

  return (
    <View nativeID={DRAG_HANDLE_ID} style={styles.header}>
      <ControlGroup style={styles.titleGroup}>
        <AppText
          role="heading"
          variant="detailStrong"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.title, hasBacking && styles.backedTitle]}
        >
          {title}
        </AppText>
      </ControlGroup>
      <ControlGroup>
        <IconButton
          size="compact"
          icon={Languages}
          label="Translate"
          isSelected={isTranslationEnabled}
          onPress={translation.toggleTranslation}
        />
        <IconButton
          size="compact"
          icon={isRollerMode ? List : GalleryVertical}
          label={isRollerMode ? 'Switch to list' : 'Switch to roller'}
          onPress={() => {
            entitlement.chooseMode(isRollerMode ? 'list' : 'roller');
          }}
        />
        <IconButton
          size="compact"
          icon={Minus}
          label="Minimize"
          onPress={overlay.minimizeOverlay}
        />
        <IconButton size="compact" icon={X} label="Close" onPress={overlay.closeOverlay} />
      </ControlGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingHorizontal: 2,
  },
  titleGroup: { flexShrink: 1 },
  title: { flexShrink: 1, marginLeft: 18 },
  backedTitle: { marginRight: 18 },
});
