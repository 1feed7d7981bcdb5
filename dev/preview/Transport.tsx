import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { useEffect, useState, type CSSProperties, type ReactElement } from 'react';
import { formatDuration } from '@/core/formatDuration';
import type { MediaSession } from '@/core/model';
import { computeSessionPosition, type FakeMediaSessions } from '../fakeMediaSessions';
import { findSongIndex, playSong } from './playlist';

const PROGRESS_INTERVAL_MS = 500;

interface TransportProps {
  mediaSessions: FakeMediaSessions;
  session: MediaSession;
}

function SeekBar({ mediaSessions, session }: TransportProps): ReactElement {
  const [, setTickCount] = useState(0);
  useEffect(() => {
    if (session.state !== 'playing') return;
    const timer = setInterval(() => {
      setTickCount((count) => count + 1);
    }, PROGRESS_INTERVAL_MS);
    return () => {
      clearInterval(timer);
    };
  }, [session.state]);

  const positionMs = computeSessionPosition(session) ?? 0;
  const durationMs = session.durationMs ?? 0;
  const progress = durationMs > 0 ? positionMs / durationMs : 0;
  return (
    <div className="seek-bar">
      <input
        type="range"
        aria-label="Player position"
        max={durationMs}
        value={positionMs}
        style={{ '--progress': `${progress * 100}%` } as CSSProperties}
        onChange={({ target }) => {
          mediaSessions.updateSession(session.id, { positionMs: target.valueAsNumber });
        }}
      />
      <time>{formatDuration(positionMs)}</time>
      <time>{formatDuration(durationMs)}</time>
    </div>
  );
}

export function Transport({ mediaSessions, session }: TransportProps): ReactElement {
  const isPlaying = session.state === 'playing';
  const PlayIcon = isPlaying ? Pause : Play;
  const createSkipHandler = (step: number) => () => {
    playSong(mediaSessions, findSongIndex(session) + step);
  };

  return (
    <div className="transport">
      <SeekBar mediaSessions={mediaSessions} session={session} />
      <button aria-label="Previous song" onClick={createSkipHandler(-1)}>
        <SkipBack color="currentColor" fill="currentColor" />
      </button>
      <button
        className="play-button"
        aria-label={isPlaying ? 'Pause' : 'Play'}
        onClick={() => {
          mediaSessions.updateSession(session.id, { state: isPlaying ? 'paused' : 'playing' });
        }}
      >
        <PlayIcon color="currentColor" fill="currentColor" />
      </button>
      <button aria-label="Next song" onClick={createSkipHandler(1)}>
        <SkipForward color="currentColor" fill="currentColor" />
      </button>
    </div>
  );
}
