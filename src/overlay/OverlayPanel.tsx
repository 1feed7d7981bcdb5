import { useState, type ReactElement } from 'react';
import { LyricsPanel } from '@/components/lyrics/LyricsPanel';
import { useIsRollerMode } from '@/components/lyrics/useIsRollerMode';
import { Toast } from '@/components/ui/Toast';
import { useAppStore } from '@/hooks/useAppStore';
import { useLyricsView } from '@/hooks/useLyricsView';
import { spacing } from '@/theme/tokens';
import { OffsetSheet } from './OffsetSheet';
import { OverlayBody } from './OverlayBody';
import { OverlayFooter } from './OverlayFooter';
import { OverlayHeader } from './OverlayHeader';
import { BAR_HEIGHT, OFFSET_SHEET_HEIGHT } from './overlayMetrics';
import { usePanelTransparency } from './usePanelTransparency';

const LOCKED_INSET = spacing.s;

/** The expanded overlay. While it is locked, only the lyrics show. */
export function OverlayPanel(): ReactElement {
  const content = useLyricsView();
  const isRollerMode = useIsRollerMode();
  const transparency = usePanelTransparency();
  const isLocked = useAppStore('overlay', (overlay) => overlay.state === 'locked');

  // The sheet belongs to one song, so that a late tap cannot change the next song's offset.
  const [sheetTrackId, setSheetTrackId] = useState<string | null>(null);
  const trackId = content.kind === 'synced' ? content.entry.trackId : null;
  if (sheetTrackId !== null && sheetTrackId !== trackId) setSheetTrackId(null);
  const isSheetOpen = sheetTrackId !== null;
  const bottomBarHeight = isSheetOpen ? OFFSET_SHEET_HEIGHT : BAR_HEIGHT;
  const bottomInset = isLocked ? LOCKED_INSET : bottomBarHeight;

  const bottomBar = isSheetOpen ? (
    <OffsetSheet
      onClose={() => {
        setSheetTrackId(null);
      }}
    />
  ) : (
    <OverlayFooter
      content={content}
      onOpenOffsetSheet={() => {
        setSheetTrackId(trackId);
      }}
    />
  );

  return (
    <LyricsPanel
      testID="overlay"
      transparency={transparency}
      hasFadedEdges={isRollerMode && content.kind === 'synced'}
      topInset={isLocked ? LOCKED_INSET : BAR_HEIGHT}
      bottomInset={bottomInset}
      controls={
        <>
          {!isLocked && <OverlayHeader />}
          {!isLocked && bottomBar}
          <Toast root="overlay" bottom={bottomInset} />
        </>
      }
    >
      <OverlayBody content={content} isLocked={isLocked} />
    </LyricsPanel>
  );
}
