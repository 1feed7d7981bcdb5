import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '@test/renderApp';
import { advanceTime, startTestApp } from '@test/startTestApp';

async function renderFreshInstall() {
  await renderApp(
    await startTestApp({ permissions: { overlay: false, notificationAccess: false } }),
  );
}

it('acceptance 1: a fresh install opens Onboarding with two ungranted cards', async () => {
  await renderFreshInstall();

  expect(screen.getByRole('heading', { name: 'Display over other apps' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Notification access' })).toBeOnTheScreen();
  expect(screen.getAllByText('Not granted')).toHaveLength(2);
});

it('acceptance 1: Home shows two banners on a fresh install', async () => {
  await renderFreshInstall();

  fireEvent.press(screen.getByRole('button', { name: 'Not now' }));
  await advanceTime();

  expect(screen.getByText('Allow Display over other apps to float the lyrics.')).toBeOnTheScreen();
  expect(screen.getByText('Allow Notification access to see what is playing.')).toBeOnTheScreen();
});
