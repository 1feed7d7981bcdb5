import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { AppContext } from '@/hooks/useApp';
import { colorsByScheme } from '@/theme/colors';
import { advanceTime, startTestApp } from '@test/startTestApp';
import { RollerPreview } from './RollerPreview';

const TEXTS = ['One', 'Two', 'Three'];
const LINE_DURATION_MS = 2400;

async function renderPreview(options = {}) {
  const { app } = await startTestApp({ settings: { theme: 'dark' }, ...options });
  render(
    <AppContext value={app}>
      <RollerPreview texts={TEXTS} />
    </AppContext>,
  );
}

function getHighlightedText() {
  return screen
    .getAllByText(/./, { includeHiddenElements: true })
    .find((text) => StyleSheet.flatten(text.props.style).color === colorsByScheme.dark.accentText);
}

it('starts on the middle line', async () => {
  await renderPreview();
  expect(getHighlightedText()).toHaveTextContent('Two');
});

it('continues from the last line to the first', async () => {
  await renderPreview();
  await advanceTime(2 * LINE_DURATION_MS);
  expect(getHighlightedText()).toHaveTextContent('One');
});

it('stands still while the Activity is not visible', async () => {
  await renderPreview({ isActivityVisible: false });
  await advanceTime(LINE_DURATION_MS);
  expect(getHighlightedText()).toHaveTextContent('Two');
});

it('leaves no timer after it unmounts', async () => {
  await renderPreview();
  screen.unmount();
  await advanceTime(LINE_DURATION_MS);
  expect(jest.getTimerCount()).toBe(0);
});
