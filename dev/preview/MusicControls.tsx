import type { ReactElement } from 'react';
import type { FakeMediaSessions } from '../fakeMediaSessions';
import { DEMO_PLAYER } from '../songs/songSession';
import { Select } from './fields';
import { findSongIndex, PLAYLIST, playSong, useCurrentSession } from './playlist';
import { Transport } from './Transport';

const PLAYERS = {
  demo: { ...DEMO_PLAYER, canSeek: true },
  radio: {
    id: 'radio',
    sourcePackage: 'org.example.radio',
    playerLabel: 'Demo Radio',
    canSeek: false,
  },
};

const SONG_OPTIONS = Object.fromEntries(PLAYLIST.map(({ id, title }) => [id, title]));

export function MusicControls({
  mediaSessions,
}: {
  mediaSessions: FakeMediaSessions;
}): ReactElement {
  const session = useCurrentSession(mediaSessions);
  return (
    <section>
      <Select<string>
        label="Song"
        value={PLAYLIST[findSongIndex(session)]?.id ?? 'none'}
        options={{ ...SONG_OPTIONS, none: 'None' }}
        onChange={(songId) => {
          const index = PLAYLIST.findIndex(({ id }) => id === songId);
          if (index < 0) mediaSessions.setSessions([]);
          else playSong(mediaSessions, index);
        }}
      />
      {session && (
        <>
          <Select
            label="Player"
            value={session.id === PLAYERS.radio.id ? 'radio' : 'demo'}
            options={{ demo: 'Demo Player', radio: 'Demo Radio (no seeking)' }}
            onChange={(name) => {
              mediaSessions.setSessions([{ ...session, ...PLAYERS[name] }]);
            }}
          />
          <Transport mediaSessions={mediaSessions} session={session} />
        </>
      )}
    </section>
  );
}
