import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { advanceTime, restartTestApp, startTestApp } from '@test/startTestApp';
import { getActiveRow, pressOverlayButton, switchOverlayOn, withinOverlay } from './overlayActions';

/** Leaves the song at 0:18.5, before the line at 0:20. */
async function addOneSecond() {
  const sessions = [buildSession({ positionMs: 18_000 })];
  const testApp = await renderApp(await startTestApp({ sessions }));
  await switchOverlayOn();
  await advanceTime(500);
  await pressOverlayButton('Timing');
  await pressOverlayButton('+500 ms');
  await pressOverlayButton('+500 ms');
  return testApp;
}

it('acceptance 4: +500 ms twice moves the highlight 1 s earlier', async () => {
  await addOneSecond();

  await advanceTime(499);
  expect(getActiveRow()).toHaveTextContent('First line');
  await advanceTime(1);
  expect(getActiveRow()).toHaveTextContent('Second line');
});

it('acceptance 4: the track keeps its offset after a restart', async () => {
  const { fakes } = await addOneSecond();

  screen.unmount();
  await renderApp(await restartTestApp(fakes));
  await switchOverlayOn();

  expect(withinOverlay().getByRole('button', { name: 'Timing, +1.0 s' })).toBeOnTheScreen();
});
