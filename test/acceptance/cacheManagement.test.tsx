import { screen } from '@testing-library/react-native';
import { buildLibraryItem, openLibrary, swipeAndDelete } from '@test/libraryScreen';
import { pressControl } from '@test/screenActions';

it('acceptance 10: deleting one entry and then clearing all counts 3, 2, 0 and shows the empty state', async () => {
  await openLibrary({ library: ['One', 'Two', 'Three'].map((title) => buildLibraryItem(title)) });
  expect(screen.getByText('3 songs')).toBeOnTheScreen();

  await swipeAndDelete('Two');
  expect(screen.getByText('2 songs')).toBeOnTheScreen();

  await pressControl('Clear all');
  await pressControl('Delete all');
  expect(screen.getByText('0 songs')).toBeOnTheScreen();
  expect(screen.getByText('No saved lyrics yet')).toBeOnTheScreen();
});
