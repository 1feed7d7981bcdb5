import { act, render, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { getActiveRow, pressOverlayButton } from '@test/acceptance/overlayActions';
import { buildResult } from '@test/builders';
import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';
import { OverlayRoot } from './OverlayRoot';

const LOOKUP_DELAY_MS = 500;
const TRANSLATION_SETTINGS = { isTranslationEnabled: true, targetLang: 'es' };

async function renderOverlay(session = {}, options = {}) {
  const testApp = await startWithOverlay(session, { isPremium: true, ...options });
  render(<OverlayRoot app={testApp.app} />);
  await advanceTime(LOOKUP_DELAY_MS);
  return testApp;
}

function getDotOpacities() {
  const introDots = screen.getAllByTestId('gap-dot').slice(0, 3);
  return introDots.map((dot) => Number(getAnimatedStyle(dot).opacity.toFixed(1)));
}

describe.each(['list', 'roller'])('the %s', (mode) => {
  const settings = { mode };

  it('moves the highlight at the timestamp', async () => {
    await renderOverlay({ positionMs: 19_000 }, { settings });
    await advanceTime(500);
    expect(getActiveRow()).toHaveTextContent('Second line');
  });

  it('seeks to a pressed line', async () => {
    const { fakes } = await renderOverlay({ positionMs: 10_000 }, { settings });
    await pressOverlayButton('Third line');
    expect(fakes.mediaSessions.seeks).toMatchObject([{ positionMs: 30_000 }]);
  });

  it('shows a translation in the row of its line', async () => {
    await renderOverlay({ positionMs: 10_000 }, { settings: { mode, ...TRANSLATION_SETTINGS } });
    const row = screen.getByRole('button', { name: 'First line' });
    expect(row).toHaveTextContent('First line[es] First line');
  });

  it('shows both languages of a bilingual line in one row', async () => {
    const results = [buildResult({ lines: [{ timeMs: 0, text: 'Buenos días\nGood morning' }] })];
    await renderOverlay({}, { settings, results });
    expect(getActiveRow()).toHaveTextContent('Buenos díasGood morning');
  });

  it('fills the dots as the intro elapses', async () => {
    await renderOverlay({}, { settings });
    await advanceTime(4500);
    expect(getDotOpacities()).toEqual([1, 0.6, 0.3]);
  });

  it('stops filling the dots while paused', async () => {
    const { fakes } = await renderOverlay({ positionMs: 4500 }, { settings });
    act(() => fakes.mediaSessions.updateSession('session-1', { state: 'paused' }));
    await advanceTime(4000);
    expect(getDotOpacities()).toEqual([1, 0.6, 0.3]);
  });
});

describe('the roller', () => {
  async function renderDraggedRoller() {
    await renderOverlay({ positionMs: 20_000 }, { settings: { mode: 'roller' } });
    act(() => fireGestureHandler(getByGestureTestId('roller-drag')));
    await advanceTime(100);
  }

  it.each([40, 2000])('mounts 11 rows of %d lines', async (lineCount) => {
    const lines = Array.from({ length: lineCount }, (_, index) => ({
      timeMs: index * 100,
      text: `Line ${index}`,
    }));
    const options = { settings: { mode: 'roller' }, results: [buildResult({ lines })] };
    await renderOverlay({ positionMs: 1500 }, options);
    expect(screen.getAllByTestId('lyric-line')).toHaveLength(11);
  });

  it('shows the time of the centred line after a drag', async () => {
    await renderDraggedRoller();
    await advanceTime(2800);
    expect(screen.getByRole('button', { name: 'Play from 0:20' })).toBeOnTheScreen();
  });

  it('follows the song again 3 s after a drag', async () => {
    await renderDraggedRoller();
    await advanceTime(3000);
    expect(screen.queryByRole('button', { name: /^Play from/ })).toBeNull();
  });
});

describe('plain lyrics', () => {
  const results = [buildResult({ plainText: 'Rope and rain\n\nLights below' })];

  it('say that they are not timed', async () => {
    await renderOverlay({}, { results });
    expect(screen.getByText('These lyrics are not timed')).toBeOnTheScreen();
  });

  it('show a translation under each line', async () => {
    await renderOverlay({}, { results, settings: TRANSLATION_SETTINGS });
    expect(screen.getByTestId('lyrics-viewport')).toHaveTextContent(
      'Rope and rain[es] Rope and rainLights below[es] Lights below',
    );
  });

  it('replace synced lyrics when the player reports no position', async () => {
    await renderOverlay({ positionMs: null });
    expect(screen.getByText('First line')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'First line' })).toBeNull();
  });
});

describe('without lyrics', () => {
  it('shows a skeleton while searching', async () => {
    await renderOverlay({}, { prepare: (fakes) => fakes.lyricsProvider.gate.hold() });
    expect(screen.getByLabelText('Searching for lyrics')).toBeOnTheScreen();
  });

  it('offers a manual search when nothing matches', async () => {
    const { app } = await renderOverlay({}, { results: [] });
    await pressOverlayButton('Search manually');
    expect(app.stores.navigation.getState().requestedScreen?.name).toBe('Search');
  });

  it('offers no action while locked', async () => {
    await renderOverlay({}, { results: [] });
    await pressOverlayButton('Lock');
    expect(screen.queryAllByRole('button')).toEqual([]);
  });

  it('says when nothing is playing', async () => {
    await renderOverlay({}, { sessions: [] });
    expect(screen.getByText('Start playing music in any app.')).toBeOnTheScreen();
  });
});
