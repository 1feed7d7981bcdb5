import { useMemo, type ReactElement } from 'react';
import type { LyricsAppearance } from '@/components/lyrics/lyricsAppearance';
import { LyricsList } from '@/components/lyrics/LyricsList';
import { PlainLyrics } from '@/components/lyrics/PlainLyrics';
import { Roller } from '@/components/lyrics/Roller';
import { useIsRollerMode } from '@/components/lyrics/useIsRollerMode';
import { StateView } from '@/components/ui/StateView';
import { createLyricRows } from '@/core/lyricRows';
import { getLyricsTexts } from '@/core/lyricsEntry';
import type { LyricLine } from '@/core/model';
import { useApp } from '@/hooks/useApp';
import { useAppStore } from '@/hooks/useAppStore';
import type { LyricsView } from '@/hooks/useLyricsView';
import { selectTrack } from '@/stores/playbackStore';
import { LyricsSkeleton } from './LyricsSkeleton';
import { OverlayMessage } from './OverlayMessage';
import { useHasBacking } from './useHasBacking';

interface SyncedBodyProps extends LyricsAppearance {
  lines: readonly LyricLine[];
  translations: readonly string[] | null;
}

/** The only part of the panel that renders on a line change. */
function SyncedBody({ lines, translations, ...appearance }: SyncedBodyProps): ReactElement {
  const { seekToLine } = useApp().controllers.sync;
  const activeLineIndex = useAppStore('sync', (state) => state.activeLineIndex);
  const durationMs = useAppStore('playback', (state) => selectTrack(state)?.durationMs ?? null);
  const rows = useMemo(
    () => createLyricRows(lines, translations, durationMs),
    [lines, translations, durationMs],
  );
  const SyncedLyrics = useIsRollerMode() ? Roller : LyricsList;

  return (
    <SyncedLyrics
      {...appearance}
      rows={rows}
      activeLineIndex={activeLineIndex}
      onSeek={seekToLine}
    />
  );
}

interface OverlayBodyProps {
  content: LyricsView;
  /** A locked window takes no touches, so a notice shows no buttons. */
  isLocked: boolean;
}

export function OverlayBody({ content, isLocked }: OverlayBodyProps): ReactElement {
  const isRollerMode = useIsRollerMode();
  const fontSize = useAppStore('settings', (settings) => settings.fontSize);
  const hasBacking = useHasBacking();
  const translations = useAppStore('translation', ({ translation }) =>
    translation.status === 'ready' ? translation.lines : null,
  );
  const lyricsProps = { fontSize, hasBacking, translations };

  switch (content.kind) {
    case 'notice':
      return (
        <OverlayMessage>
          <StateView
            isCompact
            {...content.notice}
            actions={isLocked ? [] : content.notice.actions}
          />
        </OverlayMessage>
      );
    case 'searching':
      return (
        <OverlayMessage>
          <LyricsSkeleton isCentered={isRollerMode} />
        </OverlayMessage>
      );
    case 'plain':
      return (
        <PlainLyrics
          key={content.entry.id}
          texts={getLyricsTexts(content.entry)}
          {...lyricsProps}
        />
      );
    case 'synced':
      return <SyncedBody key={content.entry.id} lines={content.entry.lines} {...lyricsProps} />;
  }
}
