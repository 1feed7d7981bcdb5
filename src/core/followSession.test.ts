import { buildSession } from '@test/builders';
import { followSession } from './followSession';

/** Applies one reading a second and returns the title of the resulting track. */
function followReadings(...readings) {
  const followed = readings.reduce((previous, fields, index) => {
    const now = index * 1000;
    return followSession(previous, buildSession({ positionUpdatedAt: now, ...fields }), now);
  }, null);
  return followed.track.title;
}

describe('car Bluetooth mode', () => {
  it('keeps the track while the title changes and the position continues', () => {
    const title = followReadings(
      { positionMs: 0 },
      { positionMs: 1000, title: 'First line' },
      { positionMs: 1900, title: 'Second line' },
    );
    expect(title).toBe('Song');
  });

  it('keeps the track when the player moves the title into the artist field', () => {
    const title = followReadings(
      { positionMs: 9000 },
      { positionMs: 10_000, title: 'First line', artist: 'Song - Band' },
    );
    expect(title).toBe('Song');
  });

  it('keeps the artist when the title returns while the artist field still holds it', () => {
    const first = followSession(null, buildSession(), 0);
    const second = followSession(first, buildSession({ artist: 'Song - Band' }), 1000);
    expect(second.track.artist).toBe('Band');
  });

  it('keeps the track across a seek', () => {
    const title = followReadings(
      { positionMs: 90_000 },
      { positionMs: 20_000, title: 'Second line' },
    );
    expect(title).toBe('Song');
  });

  it('keeps the track across a transient 0', () => {
    const title = followReadings(
      { positionMs: 60_000 },
      { positionMs: 61_000, title: 'Third line' },
      { positionMs: 0, title: 'Third line' },
      { positionMs: 63_000, title: 'Third line' },
    );
    expect(title).toBe('Song');
  });

  it.each([
    ['duration', { durationMs: 180_000 }],
    ['artist', { artist: 'Other' }],
    ['album', { album: 'Other' }],
    ['position of 0', { positionMs: 0 }],
  ])('starts a track at a new title with a new %s', (_, fields) => {
    const title = followReadings(
      { positionMs: 60_000 },
      { positionMs: 61_000, title: 'Next', ...fields },
    );
    expect(title).toBe('Next');
  });

  it('starts a track when the position resets after the title changed', () => {
    const title = followReadings(
      { positionMs: 60_000 },
      { positionMs: 61_000, title: 'Next' },
      { positionMs: 0, title: 'Next' },
      { positionMs: 1000, title: 'Next' },
    );
    expect(title).toBe('Next');
  });

  it.each([{ durationMs: null }, { positionMs: null }])(
    'starts a track at each new title with %j',
    (fields) => {
      const title = followReadings(
        { positionMs: 60_000, ...fields },
        { positionMs: 61_000, title: 'Next', ...fields },
      );
      expect(title).toBe('Next');
    },
  );
});

describe('a track change that arrives in pieces', () => {
  /** Applies each reading at its `positionUpdatedAt` and returns the title of the resulting track. */
  function followTimedReadings(...readings) {
    const sessions = readings.map((fields) => buildSession(fields));
    return sessions.reduce(
      (previous, session) => followSession(previous, session, session.positionUpdatedAt),
      null,
    ).track.title;
  }

  it.each([{ durationMs: 180_000 }, { artist: 'Other' }, { album: 'Other' }])(
    'takes the title that follows %j',
    (fields) => {
      const title = followTimedReadings(
        { positionUpdatedAt: 0, positionMs: 0 },
        { positionUpdatedAt: 60_000, positionMs: 0, ...fields },
        { positionUpdatedAt: 60_200, positionMs: 200, title: 'Next', ...fields },
      );
      expect(title).toBe('Next');
    },
  );

  it('takes the title that follows the position reset between two tracks of equal duration', () => {
    const title = followTimedReadings(
      { positionUpdatedAt: 0, positionMs: 0 },
      { positionUpdatedAt: 201_000, positionMs: 0 },
      { positionUpdatedAt: 201_200, positionMs: 200, title: 'Next' },
    );
    expect(title).toBe('Next');
  });

  it('confirms a position reset with a reading that comes a minute later', () => {
    const title = followTimedReadings(
      { positionUpdatedAt: 0, positionMs: 0 },
      { positionUpdatedAt: 90_000, positionMs: 90_000, title: 'Next' },
      { positionUpdatedAt: 90_100, positionMs: 0, title: 'Next' },
      { positionUpdatedAt: 150_100, positionMs: 60_000, title: 'Next' },
    );
    expect(title).toBe('Next');
  });

  it('returns to the song title when a track repeats in car Bluetooth mode', () => {
    const title = followTimedReadings(
      { positionUpdatedAt: 0, positionMs: 0 },
      { positionUpdatedAt: 190_000, positionMs: 190_000, title: 'Fifth line' },
      { positionUpdatedAt: 201_000, positionMs: 0, title: 'Fifth line' },
      { positionUpdatedAt: 201_200, positionMs: 200 },
      { positionUpdatedAt: 202_000, positionMs: 1000, title: 'First line' },
    );
    expect(title).toBe('Song');
  });

  it('keeps the title when a lyric line follows a late duration', () => {
    const title = followTimedReadings(
      { positionUpdatedAt: 0, positionMs: 0, durationMs: null },
      { positionUpdatedAt: 3000, positionMs: 3000 },
      { positionUpdatedAt: 3500, positionMs: 3500, title: 'First line' },
    );
    expect(title).toBe('Song');
  });
});

it('keeps a known duration when the player stops reporting it', () => {
  const first = followSession(null, buildSession(), 0);
  const second = followSession(first, buildSession({ durationMs: null }), 1000);
  expect(second.track.durationMs).toBe(201_000);
});
