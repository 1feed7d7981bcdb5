import './player.css';
import type { CSSProperties, ReactElement } from 'react';
import type { FakeMediaSessions } from '../fakeMediaSessions';
import { songs } from '../songs/songs';
import { DEMO_PLAYER } from '../songs/songSession';
import { findSongIndex, PLAYLIST, playSong, useCurrentSession } from './playlist';
import { Transport } from './Transport';

export function DemoPlayer({ mediaSessions }: { mediaSessions: FakeMediaSessions }): ReactElement {
  const session = useCurrentSession(mediaSessions);
  const { hue } = PLAYLIST[findSongIndex(session)] ?? songs.english;
  return (
    <section
      className="layer player"
      aria-label="Music player"
      style={{ '--hue': hue } as CSSProperties}
    >
      <header>{(session ?? DEMO_PLAYER).playerLabel}</header>
      <div className="cover">{session?.artworkUri && <img src={session.artworkUri} alt="" />}</div>
      {session ? (
        <footer>
          <h1>{session.title}</h1>
          <p>{session.artist}</p>
          <Transport mediaSessions={mediaSessions} session={session} />
        </footer>
      ) : (
        <footer>
          <h1>Nothing in the queue</h1>
          <button
            className="text-button"
            onClick={() => {
              playSong(mediaSessions, 0);
            }}
          >
            Play a song
          </button>
        </footer>
      )}
    </section>
  );
}
