import { screen } from '@testing-library/react-native';
import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { advanceTime, restartTestApp, startTestApp } from '@test/startTestApp';
import { getActiveRow, switchOverlayOn, withinActivity, withinOverlay } from './overlayActions';

it('acceptance 5: a song played once online shows offline as Offline-cached', async () => {
  const { fakes } = await renderApp(await startTestApp({ sessions: [buildSession()] }));
  await advanceTime(500);
  screen.unmount();

  const sessions = [buildSession({ positionMs: 12_000 })];
  await renderApp(await restartTestApp(fakes, { network: 'none', sessions }));
  await switchOverlayOn();

  expect(getActiveRow()).toHaveTextContent('First line');
  expect(withinActivity().getByText('Offline-cached')).toBeOnTheScreen();
});

it('acceptance 6: a new song offline shows that its lyrics are not cached', async () => {
  await renderApp(await startTestApp({ network: 'none', sessions: [buildSession()] }));

  await switchOverlayOn();

  expect(withinOverlay().getByText('Offline — lyrics not cached')).toBeOnTheScreen();
  expect(withinActivity().getByText('Offline — lyrics not cached')).toBeOnTheScreen();
});
