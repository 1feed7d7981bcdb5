import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime } from '@test/startTestApp';

const getWindow = ({ fakes }) => fakes.overlayWindow.store.getState();

async function visitScreens(...screenNames) {
  const testApp = await startWithOverlay();
  for (const name of screenNames) testApp.app.controllers.navigation.setCurrentScreen(name);
  return testApp;
}

it.each([
  [['Home'], false],
  [['Home', 'Premium'], true],
  [['Home', 'Search'], true],
  [['Home', 'Library'], true],
  [['Home', 'Library', 'Home'], false],
  [['Home', 'Settings'], false],
  [['Home', 'Search', 'Settings'], true],
  [['Home', 'Settings', 'Language', 'Settings'], true],
])('after the screens %j, isDocked is %p', async (screenNames, expected) => {
  expect(getWindow(await visitScreens(...screenNames)).isDocked).toBe(expected);
});

it('undocks the overlay when the user switches to another app', async () => {
  const testApp = await visitScreens('Premium');
  testApp.fakes.device.setState({ isActivityVisible: false });
  expect(getWindow(testApp).isDocked).toBe(false);
});

it('docks the overlay again when the user returns to the screen', async () => {
  const testApp = await visitScreens('Premium');
  testApp.fakes.device.setState({ isActivityVisible: false });
  testApp.fakes.device.setState({ isActivityVisible: true });
  expect(getWindow(testApp).isDocked).toBe(true);
});

it('keeps the overlay docked over the file picker', async () => {
  const testApp = await visitScreens('Search');
  testApp.app.stores.navigation.setState({ isFilePickerOpen: true });
  testApp.fakes.device.setState({ isActivityVisible: false });
  expect(getWindow(testApp).isDocked).toBe(true);
});

it('docks an overlay that appears while a screen is open', async () => {
  const testApp = await visitScreens('Library');
  testApp.app.controllers.overlay.closeOverlay();
  testApp.app.controllers.overlay.showOverlay();
  await advanceTime();
  expect(getWindow(testApp).isDocked).toBe(true);
});

it('undocks the overlay when the user expands it', async () => {
  const testApp = await visitScreens('Library');
  testApp.app.controllers.overlay.expandOverlay();
  expect(getWindow(testApp).isDocked).toBe(false);
});

it('leaves a minimized overlay minimized after undocking', async () => {
  const testApp = await visitScreens('Home');
  testApp.app.controllers.overlay.minimizeOverlay();
  testApp.app.controllers.navigation.setCurrentScreen('Library');
  testApp.app.controllers.navigation.setCurrentScreen('Home');
  expect(getWindow(testApp)).toMatchObject({ isDocked: false, isMinimized: true });
});

it.each([
  ['requests the open screen', ({ navigation }) => navigation.openScreen({ name: 'Premium' })],
  ['minimizes it', ({ overlay }) => overlay.minimizeOverlay()],
])('docks an expanded overlay again when the user %s', async (_, runCommand) => {
  const testApp = await visitScreens('Premium');
  testApp.app.controllers.overlay.expandOverlay();
  runCommand(testApp.app.controllers);
  expect(getWindow(testApp).isDocked).toBe(true);
});

it('docks an overlay that was expanded over the file picker when the Activity returns', async () => {
  const testApp = await visitScreens('Search');
  testApp.app.stores.navigation.setState({ isFilePickerOpen: true });
  testApp.fakes.device.setState({ isActivityVisible: false });
  testApp.app.controllers.overlay.expandOverlay();
  testApp.fakes.device.setState({ isActivityVisible: true });
  expect(getWindow(testApp).isDocked).toBe(true);
});

it('unlocks the overlay to dock it', async () => {
  const testApp = await visitScreens('Home');
  testApp.app.controllers.overlay.lockOverlay();
  testApp.app.controllers.navigation.setCurrentScreen('Library');
  expect(getWindow(testApp)).toMatchObject({ isDocked: true, isLocked: false });
});
