import { act, screen } from '@testing-library/react-native';
import type { ScreenRequest } from '@/stores/navigationStore';
import { buildTrack } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressAndroidBack, pressControl } from '@test/screenActions';
import { advanceTime, startTestApp, type TestApp } from '@test/startTestApp';

async function requestScreen({ app }: TestApp, request: ScreenRequest) {
  act(() => app.controllers.navigation.openScreen(request));
  await advanceTime();
}

function expectTitle(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

it('starts on Home when both permissions are granted', async () => {
  await renderApp(await startTestApp());

  expectTitle('Cueline');
});

it('starts on Onboarding when one permission is missing', async () => {
  await renderApp(await startTestApp({ permissions: { overlay: false } }));

  expectTitle('Lyrics over any player');
});

it('follows a request that was made before it mounted', async () => {
  const testApp = await startTestApp();
  await requestScreen(testApp, { name: 'Premium' });

  await renderApp(testApp);

  expectTitle('Premium');
  expect(testApp.app.stores.navigation.getState().requestedScreen).toBeNull();
});

it('puts Home beneath a requested screen, in place of Onboarding', async () => {
  const testApp = await startTestApp({ permissions: { overlay: false } });
  await requestScreen(testApp, { name: 'Premium' });
  await renderApp(testApp);

  await pressAndroidBack();

  expectTitle('Cueline');
});

it.each<ScreenRequest>([{ name: 'Premium' }, { name: 'Search', params: { track: buildTrack() } }])(
  'does not stack $name twice',
  async (request) => {
    const testApp = await renderApp(await startTestApp());
    await requestScreen(testApp, request);
    await requestScreen(testApp, request);

    await pressControl('Back');

    expectTitle('Cueline');
  },
);

it('returns from a requested screen to the screen that was open', async () => {
  const testApp = await renderApp(await startTestApp());
  await pressControl(/^Settings/);
  await requestScreen(testApp, { name: 'Premium' });

  await pressAndroidBack();

  expectTitle('Settings');
});

it('opens Onboarding when a permission is revoked', async () => {
  const { fakes } = await renderApp(await startTestApp());

  act(() => fakes.permissions.setStatus({ notificationAccess: false }));
  await advanceTime();

  expectTitle('Lyrics over any player');
});

it('reports each screen, and none after it unmounts', async () => {
  const testApp = await startTestApp();
  const reportedScreens = [];
  testApp.app.stores.navigation.subscribe(({ currentScreen }, previousState) => {
    if (currentScreen !== previousState.currentScreen) reportedScreens.push(currentScreen);
  });

  await renderApp(testApp);
  await pressControl(/^Settings/);
  await pressControl('Back');
  screen.unmount();

  expect(reportedScreens).toEqual(['Home', 'Settings', 'Home', null]);
});
