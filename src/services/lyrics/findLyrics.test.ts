import { createFakeLyricsProvider } from '@dev/fakeLyricsProvider';
import { buildResult } from '@test/builders';
import { findLyrics } from './findLyrics';
import { createLyricsClient } from './lyricsClient';

async function findByArtist(artist, nextFailures = []) {
  const provider = createFakeLyricsProvider([buildResult()]);
  provider.nextFailures = nextFailures;
  const query = { title: 'Song', artist, durationMs: 201_000 };
  const response = await findLyrics(
    createLyricsClient(() => provider),
    'https://example.org',
    query,
    () => false,
  );
  return { status: response.status, artists: provider.requests.map((request) => request.artist) };
}

it('finds a match with one request', async () => {
  expect(await findByArtist('Band')).toEqual({ status: 'succeeded', artists: ['Band'] });
});

it('reports not-found when no result matches', async () => {
  expect(await findByArtist('Sorrel')).toEqual({ status: 'not-found', artists: ['Sorrel'] });
});

it.each(['Band, Sorrel', 'Band & Sorrel', 'Band x Sorrel', 'Band/Sorrel'])(
  'tries the first name after a miss for %s',
  async (artist) => {
    expect(await findByArtist(artist)).toEqual({ status: 'succeeded', artists: [artist, 'Band'] });
  },
);

it('tries the first name after a 404', async () => {
  expect((await findByArtist('Band, Sorrel', ['not-found'])).status).toBe('succeeded');
});

it('does not try the first name after a failure', async () => {
  expect(await findByArtist('Band, Sorrel', ['server-error'])).toEqual({
    status: 'unreachable',
    artists: ['Band, Sorrel'],
  });
});
