import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { advanceTime, startTestApp } from '@test/startTestApp';
import { getActiveRow, switchOverlayOn } from './overlayActions';

it('acceptance 2: synced lyrics appear within 3 s and follow the song', async () => {
  await renderApp(await startTestApp({ sessions: [buildSession({ positionMs: 16_000 })] }));

  await switchOverlayOn();
  await advanceTime(3000);
  expect(getActiveRow()).toHaveTextContent('First line');

  await advanceTime(999);
  expect(getActiveRow()).toHaveTextContent('First line');
  await advanceTime(1);
  expect(getActiveRow()).toHaveTextContent('Second line');
});
