import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const getOverlayState = (app) => app.stores.overlay.getState().state;

/** Opens Premium from the overlay, through Home, as the navigator of a new Activity does. */
async function openPremium(prepare) {
  const testApp = await startWithOverlay({}, { isActivityVisible: false, prepare });
  const { navigation } = testApp.app.controllers;
  navigation.openScreen({ name: 'Premium' });
  await advanceTime();
  navigation.setCurrentScreen('Home');
  navigation.setCurrentScreen('Premium');
  return testApp;
}

it('starts the Activity when it is not visible', async () => {
  const { fakes } = await openPremium();
  expect(fakes.device.openActivityCount).toBe(1);
});

it('minimizes the overlay while the screen is open', async () => {
  const { app } = await openPremium();
  expect(getOverlayState(app)).toBe('minimized');
});

it('expands the overlay when the screen is left', async () => {
  const { app } = await openPremium();
  app.controllers.navigation.setCurrentScreen('Home');
  expect(getOverlayState(app)).toBe('expanded');
});

it('expands the overlay when the user switches to another app', async () => {
  const { app, fakes } = await openPremium();
  fakes.device.setState({ isActivityVisible: false });
  expect(getOverlayState(app)).toBe('expanded');
});

it('keeps the overlay minimized over the file picker', async () => {
  const { app, fakes } = await openPremium();
  app.stores.navigation.setState({ isFilePickerOpen: true });
  fakes.device.setState({ isActivityVisible: false });
  expect(getOverlayState(app)).toBe('minimized');
});

it('keeps an overlay minimized that the user minimized', async () => {
  const { app } = await openPremium();
  app.controllers.overlay.expandOverlay();
  app.controllers.overlay.minimizeOverlay();
  app.controllers.navigation.setCurrentScreen('Home');
  expect(getOverlayState(app)).toBe('minimized');
});

it('expands the overlay when the Activity cannot start', async () => {
  const { app } = await openPremium((fakes) => {
    fakes.device.canOpenActivity = false;
  });
  expect(getOverlayState(app)).toBe('expanded');
});
