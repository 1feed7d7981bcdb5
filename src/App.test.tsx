import { act, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { buildSession } from '@test/builders';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime, startTestApp } from '@test/startTestApp';
import { App } from './App';

afterEach(() => jest.restoreAllMocks());

it('shows no screen until the settings have loaded', async () => {
  await renderApp(await startTestApp({ prepare: (fakes) => fakes.preferencesStorage.gate.hold() }));

  expect(screen.queryByRole('heading')).toBeNull();
});

it.each([
  { root: 'app', expectedCount: 1 },
  { root: 'overlay', expectedCount: 0 },
] as const)('shows $expectedCount toast for the root $root', async ({ root, expectedCount }) => {
  const { app } = await renderApp(await startTestApp());

  act(() => app.controllers.toast.showToast('Saved', root));

  expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
});

it("applies the app's theme to the navigation bar", async () => {
  const { app, fakes } = await renderApp(await startTestApp({ settings: { theme: 'light' } }));

  await act(async () => app.controllers.settings.saveSettings({ theme: 'dark' }));

  expect(fakes.device.isNavigationBarDark).toBe(true);
});

it('recovers from a render error with Retry', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isFailing = true;
  function FailingGradient() {
    if (isFailing) throw new Error('Injected render failure.');
    return <View />;
  }
  const { app } = await startTestApp({ sessions: [buildSession()] });
  render(<App app={{ ...app, LinearGradient: FailingGradient }} />);
  await advanceTime();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isFailing = false;
  await pressControl('Retry');

  expect(screen.getByText('Playing in Demo Player')).toBeOnTheScreen();
});
