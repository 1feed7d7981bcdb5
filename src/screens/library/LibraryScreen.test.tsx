import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildLibraryItem,
  getSongRow,
  listSongTitles,
  openLibrary,
  swipeAndDelete,
} from '@test/libraryScreen';
import { pressControl } from '@test/screenActions';
import { advanceTime } from '@test/startTestApp';

const library = [
  buildLibraryItem('Copper Sky', { lastUsedAt: new Date('2020-03-04T12:00').getTime() }),
  buildLibraryItem('Marée Haute', {
    lastUsedAt: new Date('2022-05-06T12:00').getTime(),
    manualMatch: true,
  }),
  buildLibraryItem('Glasshouse', {
    lastUsedAt: new Date('2021-07-08T12:00').getTime(),
    plainText: 'Line',
  }),
];
const ALL_TITLES = ['Marée Haute', 'Glasshouse', 'Copper Sky'];

async function typeQuery(query: string, pauseMs = 200) {
  fireEvent.changeText(screen.getByLabelText('Search title or artist'), query);
  await advanceTime(pauseMs);
}

describe('the list', () => {
  it('shows each song with its badge and date, most recently used first', async () => {
    await openLibrary({ library });

    const labels = screen
      .getAllByLabelText(/last used/)
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual([
      'Marée Haute, Band, Your pick, last used 6 May 2022',
      'Glasshouse, Band, Plain, last used 8 Jul 2021',
      'Copper Sky, Band, last used 4 Mar 2020',
    ]);
  });

  it('shows the total size beside the limit', async () => {
    await openLibrary({ library: [buildLibraryItem('Long', { plainText: 'x'.repeat(102_400) })] });

    expect(screen.getByText('101 KB of 50 MB')).toBeOnTheScreen();
  });

  it('mounts only the first rows of a large library', async () => {
    const largeLibrary = Array.from({ length: 500 }, (_, index) =>
      buildLibraryItem(`Song ${index}`),
    );

    await openLibrary({ library: largeLibrary });

    expect(listSongTitles()).toHaveLength(11);
  });

  it('shows a loading state until storage answers', async () => {
    const { fakes } = await openLibrary({
      library,
      prepare: ({ cacheStorage }) => cacheStorage.gate.hold(),
    });
    expect(screen.getByLabelText('Loading your library')).toBeOnTheScreen();

    fakes.cacheStorage.gate.release();
    await advanceTime();

    expect(listSongTitles()).toEqual(ALL_TITLES);
  });

  it('loads on Retry after storage could not be read', async () => {
    const { fakes } = await openLibrary({
      library,
      prepare: ({ cacheStorage }) => void (cacheStorage.isReadFailing = true),
    });
    expect(screen.getByText("Couldn't open your library")).toBeOnTheScreen();
    fakes.cacheStorage.isReadFailing = false;

    await pressControl('Retry');

    expect(listSongTitles()).toEqual(ALL_TITLES);
  });
});

describe('search', () => {
  it('filters only once typing has paused', async () => {
    await openLibrary({ library });

    await typeQuery('mar', 150);
    await typeQuery('maree hauts', 150);
    expect(listSongTitles()).toEqual(ALL_TITLES);

    await advanceTime(50);
    expect(listSongTitles()).toEqual(['Marée Haute']);
  });

  it('offers every song again when nothing matches', async () => {
    await openLibrary({ library });
    await typeQuery('volcano');
    expect(screen.getByText('No matching songs')).toBeOnTheScreen();

    await pressControl('Show all songs');

    expect(listSongTitles()).toEqual(ALL_TITLES);
  });

  it('keeps its filter after a deletion', async () => {
    await openLibrary({ library });
    await typeQuery('s');

    await swipeAndDelete('Glasshouse');

    expect(listSongTitles()).toEqual(['Copper Sky']);
  });
});

describe('deletion', () => {
  it('has no Delete button before a swipe', async () => {
    await openLibrary({ library });

    expect(screen.queryByRole('button', { name: /^Delete/ })).toBeNull();
  });

  it('is available as an accessibility action', async () => {
    await openLibrary({ library });

    fireEvent(getSongRow('Glasshouse'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await advanceTime();

    expect(listSongTitles()).toEqual(['Marée Haute', 'Copper Sky']);
  });

  it('keeps the row and says so when storage fails', async () => {
    const { fakes } = await openLibrary({ library });
    fakes.cacheStorage.isWriteFailing = true;

    await swipeAndDelete('Glasshouse');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't delete these lyrics. Try again.");
    expect(listSongTitles()).toEqual(ALL_TITLES);
  });
});

describe('Clear all', () => {
  it('says how many songs were picked by hand', async () => {
    await openLibrary({ library });

    await pressControl('Clear all');

    expect(screen.getByText(/of 3 songs\. You picked 1 by hand/)).toBeOnTheScreen();
  });

  it('deletes nothing on Cancel', async () => {
    await openLibrary({ library });
    await pressControl('Clear all');

    await pressControl('Cancel');

    expect(listSongTitles()).toEqual(ALL_TITLES);
  });

  it('keeps the songs and says so when storage fails', async () => {
    const { fakes } = await openLibrary({ library });
    fakes.cacheStorage.isWriteFailing = true;
    await pressControl('Clear all');

    await pressControl('Delete all');

    expect(screen.getByRole('alert')).toHaveTextContent("Couldn't clear the library. Try again.");
    expect(listSongTitles()).toEqual(ALL_TITLES);
  });

  it('is absent from an empty library', async () => {
    await openLibrary({ library: [] });

    expect(screen.queryByRole('button', { name: 'Clear all' })).toBeNull();
  });
});
