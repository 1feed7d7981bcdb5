import { startWithOverlay } from '@test/playbackHelpers';
import { advanceTime, restartTestApp, startTestApp } from '@test/startTestApp';

const getState = (app) => app.stores.overlay.getState().state;

async function showOverlay(app) {
  app.controllers.overlay.showOverlay();
  await advanceTime();
}

it('opens centred at 360 by 360 dp, 66 dp from the top', async () => {
  const { fakes } = await startWithOverlay();
  const { bounds } = fakes.overlayWindow.store.getState();
  expect(bounds).toEqual({ x: null, y: 66, width: 360, height: 360 });
});

it('opens at the saved bounds after a restart', async () => {
  const bounds = { x: 12, y: 300, width: 320, height: 250 };
  const { fakes } = await startWithOverlay();
  fakes.overlayWindow.emitEvent({ kind: 'bounds-changed', bounds });
  await advanceTime();
  await showOverlay((await restartTestApp(fakes)).app);
  expect(fakes.overlayWindow.store.getState().bounds).toEqual(bounds);
});

it('stays hidden while a permission is missing', async () => {
  const { app } = await startWithOverlay({}, { permissions: { notificationAccess: false } });
  expect(getState(app)).toBe('hidden');
});

it('returns to hidden and says why when Android refuses the window', async () => {
  const { app, fakes } = await startTestApp();
  fakes.overlayWindow.isRefused = true;
  await showOverlay(app);
  expect([getState(app), app.stores.toast.getState().toast.text]).toEqual([
    'hidden',
    'Android blocked the floating lyrics. Check Permissions in Settings.',
  ]);
});

it('requests the notification permission at the first showing only', async () => {
  const { app, fakes } = await startWithOverlay();
  app.controllers.overlay.closeOverlay();
  await showOverlay(app);
  expect(fakes.permissions.notificationRequestCount).toBe(1);
});

it.each([
  ['hide-requested', 'hidden'],
  ['window-lost', 'hidden'],
  ['service-refused', 'expanded'],
])('after the event %s is %s', async (kind, expectedState) => {
  const { app, fakes } = await startWithOverlay();
  fakes.overlayWindow.emitEvent({ kind });
  await advanceTime();
  expect(getState(app)).toBe(expectedState);
});

describe('lock', () => {
  const isLocked = (fakes) => fakes.overlayWindow.store.getState().isLocked;

  async function startLocked() {
    const testApp = await startWithOverlay({}, { isActivityVisible: false });
    testApp.app.controllers.overlay.lockOverlay();
    return testApp;
  }

  it('locks the window and says how to unlock it', async () => {
    const { app, fakes } = await startLocked();
    expect([isLocked(fakes), app.stores.toast.getState().toast.text]).toEqual([
      true,
      'Locked. Unlock it in Cueline or from its notification.',
    ]);
  });

  it('ends when the app opens', async () => {
    const { fakes } = await startLocked();
    fakes.device.setState({ isActivityVisible: true });
    expect(isLocked(fakes)).toBe(false);
  });

  it("ends with the notification's Unlock action", async () => {
    const { fakes } = await startLocked();
    fakes.overlayWindow.emitEvent({ kind: 'unlock-requested' });
    expect(isLocked(fakes)).toBe(false);
  });

  it('is not kept after the overlay closes', async () => {
    const { app } = await startLocked();
    app.controllers.overlay.closeOverlay();
    await showOverlay(app);
    expect(getState(app)).toBe('expanded');
  });
});
