import { flushPromises, startWithOverlay } from '@test/playbackHelpers';
import { advanceTime, startTestApp } from '@test/startTestApp';

async function startAndRevoke(name) {
  const testApp = await startWithOverlay({}, { isActivityVisible: false });
  testApp.fakes.permissions.setStatus({ [name]: false });
  await flushPromises();
  return testApp;
}

it.each(['overlay', 'notificationAccess'])(
  'stops the overlay without a timer when %s is revoked',
  async (name) => {
    const { fakes } = await startAndRevoke(name);
    expect(fakes.overlayWindow.isShown()).toBe(false);
  },
);

it('posts one notification when both permissions are revoked', async () => {
  const { fakes } = await startAndRevoke('overlay');
  fakes.permissions.setStatus({ notificationAccess: false });
  expect(fakes.permissions.revocationNotificationCount).toBe(1);
});

it('requests Onboarding for the next time that the app opens', async () => {
  const { app } = await startAndRevoke('overlay');
  expect(app.stores.navigation.getState().requestedScreen).toEqual({ name: 'Onboarding' });
});

it('withdraws the notification and the request when the permission returns', async () => {
  const { app, fakes } = await startAndRevoke('overlay');
  fakes.permissions.setStatus({ overlay: true });
  expect([
    fakes.permissions.store.getState().isRevocationNotificationShown,
    app.stores.navigation.getState().requestedScreen,
  ]).toEqual([false, null]);
});

it('detects a revocation without an event at the next poll', async () => {
  const { fakes } = await startWithOverlay();
  fakes.permissions.store.setState({ status: { overlay: false, notificationAccess: true } });
  await advanceTime(1000);
  expect(fakes.overlayWindow.isShown()).toBe(false);
});

it('posts no notification while the overlay and auto-show are off', async () => {
  const { fakes } = await startTestApp();
  fakes.permissions.setStatus({ overlay: false });
  expect(fakes.permissions.revocationNotificationCount).toBe(0);
});
