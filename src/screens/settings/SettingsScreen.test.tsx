import { act, fireEvent, screen } from '@testing-library/react-native';
import { startWithLyrics } from '@test/playbackHelpers';
import { renderApp } from '@test/renderApp';
import { dragSlider, pressControl, releaseSlider, stepSlider } from '@test/screenActions';
import { restartTestApp, startTestApp, type TestAppOptions } from '@test/startTestApp';

async function renderSettings(options: TestAppOptions = {}) {
  const testApp = await renderApp(await startTestApp(options));
  await pressControl(/^Settings/);
  return testApp;
}

async function readSettingsAfterRestart(fakes) {
  screen.unmount();
  const { app } = await restartTestApp(fakes);
  return app.stores.settings.getState();
}

it('writes a dragged slider once, on release', async () => {
  const { fakes } = await renderSettings();
  const initialWriteCount = fakes.preferencesStorage.writeCount;

  await dragSlider('Font size', 20);
  await stepSlider('Font size', 24);
  await releaseSlider('Font size', 24);

  expect(fakes.preferencesStorage.writeCount - initialWriteCount).toBe(1);
});

it('saves a slider step made with a screen reader', async () => {
  const { fakes } = await renderSettings();

  await stepSlider('Transparency', 15);

  expect((await readSettingsAfterRestart(fakes)).transparency).toBe(15);
});

it.each([
  [300, '+300 ms · earlier'],
  [-5000, '−5000 ms · later'],
  [0, '0 ms'],
])('describes a global offset of %i ms', async (globalOffsetMs, expectedText) => {
  await renderSettings({ settings: { globalOffsetMs } });

  expect(screen.getByLabelText(`Global offset, ${expectedText}`)).toBeOnTheScreen();
});

it('resets the global offset', async () => {
  const { fakes } = await renderSettings({ settings: { globalOffsetMs: 300 } });

  await pressControl('Reset Global offset');

  expect((await readSettingsAfterRestart(fakes)).globalOffsetMs).toBe(0);
});

it('saves the theme', async () => {
  const { fakes } = await renderSettings();

  await pressControl('Dark', 'radio');

  expect((await readSettingsAfterRestart(fakes)).theme).toBe('dark');
});

it('saves auto-show', async () => {
  const { fakes } = await renderSettings();

  await pressControl(/^Show when music starts/, 'switch');

  expect((await readSettingsAfterRestart(fakes)).autoShow).toBe(true);
});

it('selects the roller after a purchase', async () => {
  await renderSettings({ isPremium: true });

  await pressControl('Roller', 'radio');

  expect(screen.getByRole('radio', { name: 'Roller' })).toBeChecked();
});

it('opens App info from the battery help', async () => {
  const { fakes } = await renderSettings();
  await pressControl(/^Lyrics keep closing/);

  await pressControl('Open App info');

  expect(fakes.permissions.store.getState().openPage).toBe('appInfo');
});

it('shows the version of the build', async () => {
  await renderSettings({ config: { version: '2.3.4' } });

  expect(screen.getByText('Cueline 2.3.4')).toBeOnTheScreen();
});

describe('with the overlay open', () => {
  async function renderSettingsWithOverlay(settings = {}) {
    const testApp = await renderApp(await startWithLyrics({}, { settings }));
    await pressControl(/^Settings/);
    return testApp;
  }

  it('shows no second preview', async () => {
    await renderSettingsWithOverlay();

    expect(screen.queryByTestId('overlay-preview', { includeHiddenElements: true })).toBeNull();
  });

  it('docks an overlay that leaves no height for the controls', async () => {
    const { fakes } = await renderSettingsWithOverlay({ overlayH: 2000 });

    expect(fakes.overlayWindow.store.getState().isDocked).toBe(true);
  });

  it('docks an overlay that appears later', async () => {
    const { app, fakes } = await renderSettings();

    await act(async () => app.controllers.overlay.showOverlay());

    expect(fakes.overlayWindow.store.getState().isDocked).toBe(true);
  });

  it('docks an expanded overlay when the address field gets the focus again', async () => {
    const { fakes } = await renderSettingsWithOverlay();
    fireEvent(screen.getByLabelText('Address'), 'focus');
    await pressControl(/^Expand/);

    fireEvent(screen.getByLabelText('Address'), 'focus');

    expect(fakes.overlayWindow.store.getState().isDocked).toBe(true);
  });

  it('docks the overlay when the address field gets the focus', async () => {
    const { fakes } = await renderSettingsWithOverlay();

    fireEvent(screen.getByLabelText('Address'), 'focus');

    expect(fakes.overlayWindow.store.getState().isDocked).toBe(true);
  });
});
