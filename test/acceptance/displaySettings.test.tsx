import { screen, within } from '@testing-library/react-native';
import { buildEntry, buildSession, buildTrack } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { dragSlider, pressControl, releaseSlider } from '@test/screenActions';
import { restartTestApp, startTestApp, type TestApp } from '@test/startTestApp';

async function openSettingsWithOverlay(testApp: TestApp) {
  await renderApp(testApp);
  await pressControl(/^Floating lyrics/, 'switch');
  await pressControl(/^Settings/);
}

function startWithCachedSong() {
  return startTestApp({
    settings: { theme: 'dark' },
    sessions: [buildSession({ positionMs: 15_000 })],
    library: [{ track: buildTrack(), entry: buildEntry() }],
  });
}

function expectOverlayAppearance() {
  const overlay = screen.getByTestId('overlay');
  expect(within(overlay).getByText('First line')).toHaveStyle({ fontSize: 28 });
  expect(overlay).toHaveStyle({ backgroundColor: 'rgba(20, 17, 14, 0.4)' });
}

it('acceptance 11: the overlay follows both sliders before they are released', async () => {
  await openSettingsWithOverlay(await startWithCachedSong());

  await dragSlider('Font size', 28);
  await dragSlider('Transparency', 60);

  expectOverlayAppearance();
});

it('acceptance 11: font size and transparency persist after a restart', async () => {
  const testApp = await startWithCachedSong();
  await openSettingsWithOverlay(testApp);
  await dragSlider('Font size', 28);
  await releaseSlider('Font size', 28);
  await dragSlider('Transparency', 60);
  await releaseSlider('Transparency', 60);

  screen.unmount();
  await openSettingsWithOverlay(await restartTestApp(testApp.fakes));

  expect(screen.getByLabelText('Font size, 28 sp')).toBeOnTheScreen();
  expect(screen.getByLabelText('Transparency, 60%')).toBeOnTheScreen();
  expectOverlayAppearance();
});
