import { render } from '@testing-library/react-native';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { App } from '@/App';
import { OverlayRoot } from '@/overlay/OverlayRoot';
import { advanceTime, type TestApp } from './startTestApp';

function BothRoots({ app, fakes }: TestApp) {
  const isWindowShown = useStore(fakes.overlayWindow.store, ({ bounds }) => bounds !== null);
  return (
    <>
      <View testID="activity">
        <App app={app} />
      </View>
      {isWindowShown && <OverlayRoot app={app} />}
    </>
  );
}

/**
 * Renders the app and, while the fake window is shown, the overlay. Query one of them with
 * `within(screen.getByTestId('activity'))` or `within(screen.getByTestId('overlay'))`.
 */
export async function renderApp(testApp: TestApp): Promise<TestApp> {
  render(<BothRoots {...testApp} />);
  await advanceTime();
  return testApp;
}
