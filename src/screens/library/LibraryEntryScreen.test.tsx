import { screen } from '@testing-library/react-native';
import type { LyricsEntry } from '@/core/model';
import { buildResult, buildTrack } from '@test/builders';
import { buildLibraryItem, listSongTitles, openLibrary } from '@test/libraryScreen';
import { pressControl } from '@test/screenActions';
import type { TestAppOptions } from '@test/startTestApp';

const CORRECTED_RESULT = buildResult({ lines: [{ timeMs: 5000, text: 'Corrected line' }] });

async function openEntry(fields: Partial<LyricsEntry> = {}, options: TestAppOptions = {}) {
  const library = [buildLibraryItem('Song', fields), buildLibraryItem('Other')];
  const testApp = await openLibrary({ library, results: [CORRECTED_RESULT], ...options });
  await pressControl(/^Song,/);
  return testApp;
}

it('shows synced lines with their times', async () => {
  await openEntry();

  expect(screen.getByText('Fourth line')).toBeOnTheScreen();
  expect(screen.getByText('1:30')).toBeOnTheScreen();
});

it('shows plain lyrics line by line', async () => {
  await openEntry({ plainText: 'One\n\nTwo' });

  expect(screen.getAllByText(/^(One|Two)$/)).toHaveLength(2);
});

it('mounts only the first 24 of 2,000 lines', async () => {
  const lines = Array.from({ length: 2000 }, (_, index) => ({ index, timeMs: index, text: 'La' }));

  await openEntry({ lines });

  expect(screen.getAllByText('La')).toHaveLength(24);
});

it('returns to a Library without the entry after Delete', async () => {
  await openEntry();

  await pressControl('Delete');
  await pressControl('Delete lyrics');

  expect(listSongTitles()).toEqual(['Other']);
});

it('offers to delete an entry whose lyrics are corrupt', async () => {
  await openEntry(
    {},
    { prepare: ({ cacheStorage }) => void cacheStorage.rows.set(`lyrics:${buildTrack().id}`, '{') },
  );
  expect(screen.getByText("Couldn't open these lyrics")).toBeOnTheScreen();

  await pressControl('Delete');
  await pressControl('Delete lyrics');

  expect(listSongTitles()).toEqual(['Other']);
});

describe('Refresh', () => {
  it('shows the current lyrics of the source', async () => {
    await openEntry();

    await pressControl('Refresh');

    expect(screen.getByText('Corrected line')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent('Lyrics updated');
  });

  it('keeps the lyrics on screen when it fails', async () => {
    await openEntry({}, { network: 'none' });

    await pressControl('Refresh');

    expect(screen.getByText('First line')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(
      "You're offline. Your saved copy is unchanged.",
    );
  });

  it.each([
    ['a file', { kind: 'file', fileName: 'song.lrc' }],
    ['another source', { kind: 'provider', baseUrl: 'https://old.example.org', resultId: 'r1' }],
  ] as const)('is absent for lyrics from %s', async (_, origin) => {
    await openEntry({ origin });

    expect(screen.getByText('First line')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Refresh' })).toBeNull();
  });
});
