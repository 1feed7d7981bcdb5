import { screen } from '@testing-library/react-native';
import { startWithLyrics } from '@test/playbackHelpers';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { startTestApp } from '@test/startTestApp';

it('acceptance 8: choosing the roller in the overlay opens Premium and keeps the list', async () => {
  await renderApp(await startWithLyrics({}, { isActivityVisible: false }));

  await pressControl('Switch to roller');
  expect(screen.getByRole('button', { name: 'Buy for $2.99' })).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByRole('button', { name: 'Switch to roller' })).toBeOnTheScreen();
});

it('acceptance 8: choosing the roller in Settings opens Premium and keeps the list', async () => {
  await renderApp(await startTestApp());
  await pressControl(/^Settings/);

  await pressControl('Roller, needs Premium', 'radio');
  expect(screen.getByRole('button', { name: 'Buy for $2.99' })).toBeOnTheScreen();

  await pressControl('Back');
  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});
