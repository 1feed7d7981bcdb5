import { render, screen } from '@testing-library/react-native';
import { PixelRatio, StyleSheet } from 'react-native';
import { AppContext } from '@/hooks/useApp';
import { startTestApp } from '@test/startTestApp';
import { AppText } from './AppText';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['Morning', 1, 21],
  ['น้ำขึ้น', 1, 24],
  ['Morning', 2, undefined],
])('gives "%s" at font scale %d the line height %p', async (text, fontScale, expected) => {
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  const { app } = await startTestApp();

  render(
    <AppContext value={app}>
      <AppText>{text}</AppText>
    </AppContext>,
  );

  expect(StyleSheet.flatten(screen.getByText(text).props.style).lineHeight).toBe(expected);
});
