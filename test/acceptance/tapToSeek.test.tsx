import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { advanceTime, startTestApp } from '@test/startTestApp';
import { getActiveRow, pressOverlayButton, switchOverlayOn } from './overlayActions';

it('acceptance 3: tapping the line at 1:30 seeks the player and makes it active', async () => {
  const sessions = [buildSession({ positionMs: 12_000 })];
  const { fakes } = await renderApp(await startTestApp({ sessions }));
  await switchOverlayOn();
  await advanceTime(500);

  await pressOverlayButton('Fourth line');

  expect(fakes.mediaSessions.store.getState().sessions[0].positionMs).toBe(90_000);
  expect(getActiveRow()).toHaveTextContent('Fourth line');
});
