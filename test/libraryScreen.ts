import { fireEvent, screen } from '@testing-library/react-native';
import type { LyricsEntry } from '@/core/model';
import type { LibraryItem } from '@dev/initialState';
import { buildEntry, buildTrack } from './builders';
import { renderApp } from './renderApp';
import { pressControl } from './screenActions';
import { advanceTime, startTestApp, type TestAppOptions } from './startTestApp';

export function buildLibraryItem(title: string, fields: Partial<LyricsEntry> = {}): LibraryItem {
  const track = buildTrack({ title });
  return { track, entry: buildEntry({ trackId: track.id, ...fields }) };
}

/** Starts the app and opens the Library from Home. */
export async function openLibrary(options: TestAppOptions) {
  const testApp = await renderApp(await startTestApp(options));
  await pressControl(/^Library/);
  return testApp;
}

export function getSongRow(title: string) {
  return screen.getByRole('button', { name: new RegExp(`^${title},`) });
}

export function listSongTitles(): string[] {
  return screen
    .queryAllByLabelText(/, last used /)
    .map(({ props }) => props.accessibilityLabel.split(',')[0]);
}

/** Jest has no layout to drag in, so test/browser/library.spec.ts covers the gesture itself. */
export async function swipeAndDelete(title: string): Promise<void> {
  fireEvent(getSongRow(title), 'swipeableOpenStartDrag');
  // The row has not moved, so it blocks a touch on the button. A click does not depend on that.
  fireEvent(screen.getByRole('button', { name: `Delete ${title}` }), 'click', { nativeEvent: {} });
  await advanceTime();
}
