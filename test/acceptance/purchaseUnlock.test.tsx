import { act, screen, within } from '@testing-library/react-native';
import { startWithLyrics } from '@test/playbackHelpers';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, reinstallTestApp, type TestApp } from '@test/startTestApp';

async function buyFromOverlay() {
  const testApp = await renderApp(await startWithLyrics({ positionMs: 25_000 }));
  await pressControl('Switch to roller');
  await pressControl('Buy for $2.99');
  return testApp;
}

function switchToPlayer({ fakes }: TestApp) {
  act(() => fakes.device.setState({ isActivityVisible: false }));
}

function expectRoller() {
  const overlay = screen.getByTestId('overlay');
  const activeRow = within(overlay).getByRole('button', { name: 'Second line', selected: true });
  expect(within(activeRow).getByText('Second line')).toHaveStyle({
    textAlign: 'center',
    fontSize: 24,
  });

  // The last gradient is the scrim above the lyrics: dense at both edges and clear between them.
  const scrim = overlay.findAll((node) => Array.isArray(node.props.colors)).at(-1);
  const alphas = scrim?.props.colors.map((color: string) => parseFloat(color.split(',')[3] ?? ''));
  expect([alphas.at(0), alphas.at(alphas.length / 2), alphas.at(-1)]).toEqual([0.9, 0, 0.9]);
}

it('acceptance 9: a purchase shows the roller with a centred line and faded edges', async () => {
  const testApp = await buyFromOverlay();

  await pressControl('Done');
  switchToPlayer(testApp);

  expectRoller();
});

it('acceptance 9: Restore unlocks the roller after a reinstall', async () => {
  const { fakes } = await buyFromOverlay();
  screen.unmount();
  const testApp = await renderApp(await reinstallTestApp(fakes));
  await pressControl(/^Premium/);

  await pressControl('Restore purchase');
  await pressControl('Show the roller');
  await advanceTime(1000);
  switchToPlayer(testApp);

  expectRoller();
});
