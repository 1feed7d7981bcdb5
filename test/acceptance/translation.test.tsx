import { act, within } from '@testing-library/react-native';
import { startWithLyrics } from '@test/playbackHelpers';
import { renderApp } from '@test/renderApp';
import { pressControl } from '@test/screenActions';
import { advanceTime } from '@test/startTestApp';
import { withinOverlay } from './overlayActions';

async function renderOverlay() {
  return renderApp(await startWithLyrics({}, { settings: { targetLang: 'es' } }));
}

function expectTranslationUnderEachLine() {
  const rowTexts = withinOverlay()
    .getAllByTestId('lyric-line')
    .map((row) =>
      within(row)
        .getAllByText(/line/)
        .map((text) => text.props.children),
    );
  expect(rowTexts).toEqual([
    ['First line', '[es] First line'],
    ['Second line', '[es] Second line'],
    ['Third line', '[es] Third line'],
    ['Fourth line', '[es] Fourth line'],
    ['Fifth line', '[es] Fifth line'],
  ]);
}

it('acceptance 7: "Preparing translation…" shows, then a translation under each line', async () => {
  const { fakes } = await renderOverlay();
  fakes.translator.downloadGate.hold();

  await pressControl('Translate');
  expect(withinOverlay().getByText('Preparing translation…')).toBeOnTheScreen();

  fakes.translator.downloadGate.release();
  await advanceTime();
  expectTranslationUnderEachLine();
  expect(withinOverlay().getByText('Translated by Google')).toBeOnTheScreen();
});

it('acceptance 7: translating a second time works offline', async () => {
  const { fakes } = await renderOverlay();
  await pressControl('Translate');
  await pressControl('Translate');
  expect(withinOverlay().queryByText('[es] First line')).toBeNull();

  act(() => fakes.device.setNetwork('none'));
  await pressControl('Translate');

  expectTranslationUnderEachLine();
});

it('acceptance 7: a failed download keeps the original lyrics and offers a retry', async () => {
  const { fakes } = await renderOverlay();
  fakes.translator.isDownloadFailing = true;
  await pressControl('Translate');
  expect(withinOverlay().getByText('First line')).toBeOnTheScreen();

  fakes.translator.isDownloadFailing = false;
  await pressControl('Translation unavailable. Retry');

  expectTranslationUnderEachLine();
});
