import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { pressOverlayButton } from '@test/acceptance/overlayActions';
import { startWithLyrics, updateSession } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';
import { OverlayRoot } from './OverlayRoot';

async function renderOverlay(session = {}, options = {}) {
  const testApp = await startWithLyrics({ positionMs: 20_000, ...session }, options);
  render(<OverlayRoot app={testApp.app} />);
  return testApp;
}

describe('the header', () => {
  it('shows the track title', async () => {
    await renderOverlay();
    expect(screen.getByRole('heading')).toHaveTextContent('Song');
  });

  it('closes the window', async () => {
    const { fakes } = await renderOverlay();
    await pressOverlayButton('Close');
    expect(fakes.overlayWindow.isShown()).toBe(false);
  });

  it('switches an entitled user to the roller', async () => {
    await renderOverlay({}, { isPremium: true });
    await pressOverlayButton('Switch to roller');
    expect(screen.getByRole('button', { name: 'Switch to list' })).toBeOnTheScreen();
  });

  it('stays on the list when the saved mode is roller without the entitlement', async () => {
    await renderOverlay({}, { settings: { mode: 'roller' } });
    expect(screen.getByRole('button', { name: 'Switch to roller' })).toBeOnTheScreen();
  });
});

it.each([
  ['Home', 10, 1],
  ['Home', 60, 0.4],
  ['Settings', 10, 0.9],
] as const)(
  'over %s at %d%% transparency, the panel has alpha %d',
  async (name, transparency, alpha) => {
    const { app } = await renderOverlay({}, { settings: { transparency, theme: 'dark' } });
    act(() => app.controllers.navigation.setCurrentScreen(name));
    expect(screen.getByTestId('overlay')).toHaveStyle({
      backgroundColor: `rgba(20, 17, 14, ${alpha})`,
    });
  },
);

describe('the minimized pill', () => {
  it('follows the active line', async () => {
    await renderOverlay();
    await pressOverlayButton('Minimize');
    await advanceTime(10_000);
    expect(screen.getByTestId('overlay')).toHaveTextContent('Third line');
  });

  it('shows the title before the first line', async () => {
    await renderOverlay({ positionMs: 0 });
    await pressOverlayButton('Minimize');
    expect(screen.getByTestId('overlay')).toHaveTextContent('Song');
  });

  it('shows a toast in place of the line', async () => {
    const { app } = await renderOverlay();
    await pressOverlayButton('Minimize');
    act(() => app.controllers.toast.showToast('Something failed', 'overlay'));
    expect(screen.getByTestId('overlay')).toHaveTextContent('Something failed');
  });

  it('expands when pressed', async () => {
    await renderOverlay();
    await pressOverlayButton('Minimize');
    await pressOverlayButton(/^Expand/);
    expect(screen.getByTestId('lyrics-viewport')).toBeOnTheScreen();
  });
});

describe('the lock', () => {
  it('hides the controls', async () => {
    await renderOverlay();
    await pressOverlayButton('Lock');
    expect(screen.queryAllByRole('button', { name: /^(Close|Lock|Timing)$/ })).toEqual([]);
  });

  it('says how to unlock', async () => {
    await renderOverlay();
    await pressOverlayButton('Lock');
    expect(screen.getByRole('alert')).toHaveTextContent(/Unlock it in Cueline/);
  });
});

describe('the offset sheet', () => {
  async function renderWithOffset(stepLabel: string, pressCount = 1) {
    const testApp = await renderOverlay();
    await pressOverlayButton('Timing');
    for (let count = 0; count < pressCount; count++) await pressOverlayButton(stepLabel);
    return testApp;
  }

  it.each([
    ['−500 ms', '−0.5 s'],
    ['−100 ms', '−0.1 s'],
    ['+100 ms', '+0.1 s'],
    ['+500 ms', '+0.5 s'],
  ])('applies %s and shows %s on the chip', async (stepLabel, expectedText) => {
    await renderWithOffset(stepLabel);
    await pressOverlayButton('Done');
    expect(screen.getByRole('button', { name: /^Timing/ })).toHaveTextContent(expectedText);
  });

  it('resets the offset', async () => {
    await renderWithOffset('+500 ms');
    await pressOverlayButton('Reset');
    expect(screen.getByText('0.0 s')).toBeOnTheScreen();
  });

  it('disables a step beyond 5 s', async () => {
    await renderWithOffset('+500 ms', 10);
    expect(screen.getByRole('button', { name: '+100 ms' })).toBeDisabled();
  });

  it('stays closed after the track has changed and returned', async () => {
    const testApp = await renderWithOffset('+100 ms');
    await updateSession(testApp, { title: 'Another song', durationMs: 150_000, positionMs: 0 });
    await updateSession(testApp, { title: 'Song', durationMs: 201_000, positionMs: 0 });
    expect(screen.getByRole('button', { name: /^Timing/ })).toBeOnTheScreen();
  });
});

describe('the footer', () => {
  it.each([
    ['preparing', 'Preparing translation…'],
    ['waiting-for-wifi', 'Waiting for Wi-Fi'],
    ['same-language', 'Already in your language'],
    ['unsupported-language', "Can't translate this language"],
    ['unavailable', 'Translation unavailable'],
  ] as const)('describes the translation status %s', async (status, expectedText) => {
    const { app } = await renderOverlay();
    act(() => app.stores.translation.setState({ translation: { status } }));
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('marks cached lyrics while offline', async () => {
    await renderOverlay({}, { network: 'none' });
    expect(screen.getByText('Offline-cached')).toBeOnTheScreen();
  });
});

describe('after a rendering error', () => {
  const gradient = { isFailing: true };

  function FailingGradient() {
    if (gradient.isFailing) throw new Error('gradient.isFailing is true.');
    return null;
  }

  async function renderFailingOverlay() {
    gradient.isFailing = true;
    jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const testApp = await startWithLyrics({}, { isPremium: true, settings: { mode: 'roller' } });
    testApp.app.controllers.overlay.lockOverlay();
    render(<OverlayRoot app={{ ...testApp.app, LinearGradient: FailingGradient }} />);
    return testApp;
  }

  afterEach(() => jest.restoreAllMocks());

  it('unlocks the window', async () => {
    const { fakes } = await renderFailingOverlay();
    expect(fakes.overlayWindow.store.getState().isLocked).toBe(false);
  });

  it('shows the lyrics again on a retry', async () => {
    await renderFailingOverlay();
    gradient.isFailing = false;
    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
    expect(screen.getByText('First line')).toBeOnTheScreen();
  });

  it('can close the window', async () => {
    const { fakes } = await renderFailingOverlay();
    await pressOverlayButton('Close');
    expect(fakes.overlayWindow.isShown()).toBe(false);
  });
});
