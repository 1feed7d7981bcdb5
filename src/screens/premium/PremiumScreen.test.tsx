import { act, screen } from '@testing-library/react-native';
import type { Fakes } from '@dev/createFakes';
import { startWithLyrics } from '@test/playbackHelpers';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, startTestApp, type TestAppOptions } from '@test/startTestApp';

const BUY_LABEL = 'Buy for $2.99';

async function openPremium(options: TestAppOptions = {}): Promise<Fakes> {
  const { app, fakes } = await renderApp(await startTestApp(options));
  act(() => app.controllers.navigation.openScreen({ name: 'Premium' }));
  await advanceTime();
  return fakes;
}

it('disables buying until the price has loaded', async () => {
  await openPremium({ prepare: ({ billing }) => billing.priceGate.hold() });
  expect(screen.getByRole('button', { name: 'Loading the price' })).toBeDisabled();
});

it('loads the price on a retry after the store was unavailable', async () => {
  const fakes = await openPremium({ network: 'none' });
  expect(screen.getByText(/^Can't reach Google Play/)).toBeOnTheScreen();

  act(() => fakes.device.setNetwork('wifi'));
  await pressControl('Retry');
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});

it('disables both buttons during a purchase', async () => {
  await openPremium({ prepare: ({ billing }) => billing.buyGate.hold() });
  await pressControl(BUY_LABEL);
  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Restore purchase' })).toBeDisabled();
});

it.each([
  ['success', /^The roller is yours/],
  ['cancel', /^Pay once and keep it/],
  ['pending', /^The roller unlocks as soon as/],
  ['error', /^The purchase didn't finish/],
] as const)('explains the purchase outcome %s', async (outcome, expectedText) => {
  const fakes = await openPremium();
  fakes.billing.outcome = outcome;
  await pressControl(BUY_LABEL);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  await openPremium();
  await pressControl('Restore purchase');
  expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
});

it('leads an owner without the overlay permission to Onboarding', async () => {
  await openPremium({ isPremium: true, permissions: { overlay: false } });
  await pressControl('Show the roller');
  expect(screen.getByText('Lyrics over any player')).toBeOnTheScreen();
});

it('expands a minimized overlay to show the roller', async () => {
  await renderApp(await startWithLyrics({}, { isPremium: true }));
  await pressControl('Minimize');
  await pressControl(/^Premium/);
  await pressControl('Show the roller');
  expect(screen.getByRole('button', { name: 'Switch to list' })).toBeOnTheScreen();
});

it('offers the roller again when a refund arrives while the screen is open', async () => {
  const fakes = await openPremium({ isPremium: true });
  act(() => fakes.device.setState({ isActivityVisible: false }));
  fakes.billing.setOwnership('none');

  act(() => fakes.device.setState({ isActivityVisible: true }));
  await advanceTime();

  expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
});
