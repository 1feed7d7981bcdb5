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

it('keeps a known duration when the player stops reporting it', () => {
  const first = followSession(null, buildSession(), 0);
  const second = followSession(first, buildSession({ durationMs: null }), 1000);
  expect(second.track.durationMs).toBe(201_000);
});
