import { act, screen } from '@testing-library/react-native';
import { buildEntry, buildResult, buildSession, buildTrack } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, startTestApp, type TestAppOptions } from '@test/startTestApp';

const LOOKUP_DELAY_MS = 500;
const CACHED_SONG = { track: buildTrack(), entry: buildEntry() };

async function renderHome(options: TestAppOptions = {}) {
  const testApp = await renderApp(await startTestApp({ sessions: [buildSession()], ...options }));
  await advanceTime(LOOKUP_DELAY_MS);
  return testApp;
}

function getOverlaySwitch() {
  return screen.getByRole('switch', { name: /^Floating lyrics/ });
}

describe('the now-playing card', () => {
  it('does not follow the song while the Activity is hidden behind the overlay', async () => {
    const { app, fakes } = await renderHome({ sessions: [buildSession({ positionMs: 12_000 })] });
    await act(async () => {
      app.controllers.overlay.showOverlay();
      fakes.device.setState({ isActivityVisible: false });
    });

    await advanceTime(10_000);

    expect(screen.getByLabelText('Current line: First line')).toBeOnTheScreen();
  });

  it('shows the current line when the Activity returns', async () => {
    const { fakes } = await renderHome({ sessions: [buildSession({ positionMs: 12_000 })] });
    await act(async () => fakes.device.setState({ isActivityVisible: false }));
    await advanceTime(10_000);

    await act(async () => fakes.device.setState({ isActivityVisible: true }));

    expect(screen.getByLabelText('Current line: Second line')).toBeOnTheScreen();
  });

  it('invites the user to play music when nothing plays', async () => {
    await renderHome({ sessions: [] });

    expect(screen.getByText('Start playing music in any app.')).toBeOnTheScreen();
  });

  it.each([
    ['playing', 'Playing in Demo Player'],
    ['buffering', 'Buffering in Demo Player'],
    ['paused', 'Paused in Demo Player'],
  ] as const)('names the player and the state %s', async (state, expectedText) => {
    await renderHome({ sessions: [buildSession({ state })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each<[string, TestAppOptions]>([
    ['Found · synced', {}],
    ['Found · plain', { results: [buildResult({ plainText: 'Only line' })] }],
    ['Searching', { prepare: (fakes) => fakes.lyricsProvider.gate.hold() }],
    ['Not found', { results: [] }],
    ['Offline-cached', { network: 'none', library: [CACHED_SONG] }],
    ['Offline-missing', { network: 'none' }],
    ['No lyrics source', { settings: { lyricsBaseUrl: '' } }],
    ['An ad is playing', { sessions: [buildSession({ isAdvertisement: true })] }],
  ])('shows the status %s', async (expectedText, options) => {
    await renderHome(options);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('follows the active line', async () => {
    await renderHome({ sessions: [buildSession({ positionMs: 15_000 })] });
    expect(screen.getByLabelText('Current line: First line')).toBeOnTheScreen();

    await advanceTime(5000);

    expect(screen.getByLabelText('Current line: Second line')).toBeOnTheScreen();
  });

  it('advances the position with each poll', async () => {
    await renderHome({ sessions: [buildSession({ positionMs: 90_000 })] });

    await advanceTime(3000);

    expect(screen.getByText('1:33')).toBeOnTheScreen();
  });

  it('shows the opening lines as static text when the player reports no position', async () => {
    await renderHome({ sessions: [buildSession({ positionMs: null })] });

    expect(screen.getByText('Fourth line')).toBeOnTheScreen();
  });

  it('says so when the player reports no position', async () => {
    await renderHome({ sessions: [buildSession({ positionMs: null, durationMs: null })] });

    expect(screen.getByText("This player doesn't share its position")).toBeOnTheScreen();
  });

  it('says "Playing" while the player has not confirmed a seek', async () => {
    const { app, fakes } = await renderHome();
    fakes.mediaSessions.seekToPosition = () => Promise.resolve();

    act(() => app.controllers.sync.seekToLine(3));

    expect(screen.getByText('Playing in Demo Player')).toBeOnTheScreen();
  });

  it('docks the overlay to open the search', async () => {
    const { fakes } = await renderHome();
    await pressControl(/^Floating lyrics/, 'switch');

    await pressControl('Wrong lyrics?');

    expect(screen.getByRole('heading', { name: 'Find lyrics' })).toBeOnTheScreen();
    expect(fakes.overlayWindow.store.getState().isDocked).toBe(true);
  });
});

describe('the overlay switch', () => {
  it('shows the overlay', async () => {
    const { fakes } = await renderHome();

    await pressControl(/^Floating lyrics/, 'switch');

    expect(fakes.overlayWindow.isShown()).toBe(true);
  });

  it('closes the overlay', async () => {
    const { fakes } = await renderHome();
    await pressControl(/^Floating lyrics/, 'switch');

    await pressControl(/^Floating lyrics/, 'switch');

    expect(fakes.overlayWindow.isShown()).toBe(false);
  });

  it('stays off when Android refuses the window', async () => {
    const { fakes } = await renderHome();
    fakes.overlayWindow.isRefused = true;

    await pressControl(/^Floating lyrics/, 'switch');

    expect(getOverlaySwitch()).not.toBeChecked();
  });

  it('is disabled while a permission is missing', async () => {
    await renderHome({ permissions: { overlay: false } });

    await pressControl('Not now');

    expect(getOverlaySwitch()).toBeDisabled();
  });

  it('unlocks a locked overlay', async () => {
    const { app, fakes } = await renderHome();
    await pressControl(/^Floating lyrics/, 'switch');
    act(() => app.controllers.overlay.lockOverlay());

    await pressControl('Unlock floating lyrics');

    expect(fakes.overlayWindow.store.getState().isLocked).toBe(false);
  });
});

it('removes a banner when its permission is granted', async () => {
  const { fakes } = await renderHome({ permissions: { overlay: false } });
  await pressControl('Not now');
  await pressControl('Grant Display over other apps');

  act(() => fakes.permissions.returnFromSettings({ overlay: true }));
  await advanceTime();

  expect(screen.queryByText(/^Allow/)).toBeNull();
});

it('shows no restricted-settings help when a poll follows Grant', async () => {
  const { fakes } = await renderHome({ permissions: { overlay: false } });
  fakes.permissions.openSettingsPage = () => Promise.resolve();
  await pressControl('Not now');
  await pressControl('Grant Display over other apps');

  await advanceTime(2000);

  expect(screen.queryByText('Was the switch greyed out?')).toBeNull();
});

it('counts newly saved lyrics in the Library shortcut', async () => {
  const { fakes } = await renderHome({ sessions: [] });
  expect(screen.getByText('No saved lyrics yet')).toBeOnTheScreen();

  act(() => fakes.mediaSessions.putSession(buildSession()));
  await advanceTime(LOOKUP_DELAY_MS);

  expect(screen.getByText('1 song · 1 KB')).toBeOnTheScreen();
});
